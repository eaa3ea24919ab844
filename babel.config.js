module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are .sql files, imported as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
