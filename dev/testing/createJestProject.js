const path = require('node:path');

/** Name prefixes of the packages that ship JSX or ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify/flash-list',
  'fast-check',
  'immer',
  'nanoid',
  'pure-rand',
  'react-redux',
  'standard-navigation',
];

/** @param {'ios' | 'android'} platform */
function createJestProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/benchmarks'],
    // renderRouter reinstalls the fake timers, which would drop the store's pending notification.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev)/(.*)$': '<rootDir>/$1/$2',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  };
}

module.exports = { createJestProject };
