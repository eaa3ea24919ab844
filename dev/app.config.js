const path = require('node:path');

const { expo: productionConfig } = require('../app.json');

// The root config's relative paths start at the repository root. They become absolute, because
// prebuild resolves some against the project root and others against the working directory.
const rebasedConfig = JSON.parse(JSON.stringify(productionConfig), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? path.join(__dirname, '..', value) : value,
);

module.exports = {
  ...rebasedConfig,
  platforms: [...rebasedConfig.platforms, 'web'],
  ios: { ...rebasedConfig.ios, bundleIdentifier: `${rebasedConfig.ios.bundleIdentifier}.dev` },
  android: { ...rebasedConfig.android, package: `${rebasedConfig.android.package}.dev` },
  web: { output: 'single', favicon: rebasedConfig.icon },
  // Route types are generated from the root project, which contains app/.
  experiments: { typedRoutes: false },
};
