const { expo: productionConfig } = require('../app.json');

// The root config's relative paths start at the repository root, one directory up.
const rebasedConfig = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../'));

module.exports = {
  ...rebasedConfig,
  platforms: [...rebasedConfig.platforms, 'web'],
  ios: { ...rebasedConfig.ios, bundleIdentifier: `${rebasedConfig.ios.bundleIdentifier}.dev` },
  android: { ...rebasedConfig.android, package: `${rebasedConfig.android.package}.dev` },
  web: { output: 'single', favicon: rebasedConfig.icon },
  // Route types are generated from the root project, which contains app/.
  experiments: { typedRoutes: false },
};
