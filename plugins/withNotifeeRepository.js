const path = require('node:path');

const { withBuildProperties } = require('expo-build-properties');

const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

/**
 * Notifee ships its Android core as a Maven repository inside its package. The path is absolute,
 * because the root project and dev/ are at different depths.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withNotifeeRepository = (config) =>
  withBuildProperties(config, {
    android: { extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')] },
  });

module.exports = withNotifeeRepository;
