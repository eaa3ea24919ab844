// Fails if the production app's permissions differ from the expected ones.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import configPlugins, { type AndroidConfig } from 'expo/config-plugins';

import { listNativePackages } from './listNativePackages.mts';
import { runExpoTool } from './runExpoTool.mts';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-launcher, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_BACKGROUND_MODES = ['fetch', 'processing'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
];

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type ModResults = {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: AndroidManifest };
};

/** Merges the app's manifest with its packages' manifests. Those of Maven artifacts are not read. */
async function listAndroidPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const packageManifests = await Promise.all(
    listNativePackages('android')
      .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = [appManifest, ...packageManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

const { ios, android } = runExpoTool<{ _internal: { modResults: ModResults } }>([
  'expo',
  'config',
  '--type',
  'introspect',
])._internal.modResults;

const usageDescriptions = Object.keys(ios.infoPlist).filter((key) =>
  key.endsWith('UsageDescription'),
);
assert.deepEqual(usageDescriptions.sort(), EXPECTED_USAGE_DESCRIPTIONS);
assert.deepEqual(ios.infoPlist.UIBackgroundModes, EXPECTED_BACKGROUND_MODES);
assert.deepEqual(await listAndroidPermissions(android.manifest), EXPECTED_ANDROID_PERMISSIONS);
console.log('The declared permissions equal the expected ones');
