const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} = require('expo/config-plugins');

// With an <include>, Android omits everything else: the clips, which would exceed its 25 MB quota
// and cancel the whole backup, and SecureStore's entries, whose key does not leave the device.
// expo-sqlite uses files/SQLite, and AsyncStorage uses the database domain.
const DATA_RULES = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';
// A direct transfer to a new phone has no such quota.
const MEDIA_RULE = '<include domain="file" path="media"/>';

const RULE_RESOURCES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${DATA_RULES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${DATA_RULES}</cloud-backup>
  <device-transfer>${DATA_RULES}${MEDIA_RULE}</device-transfer>
</data-extraction-rules>`,
  },
];

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleResources = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      for (const { name, xml } of RULE_RESOURCES) {
        await fs.writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleAttributes = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAsyncStorageInBackup = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });

/**
 * Includes the database and the settings in the phone's own backup, and on Android excludes the
 * clips. On iOS, modules/media-backup-exclusion excludes them at launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withDeviceBackupRules = (config) =>
  withAsyncStorageInBackup(withRuleAttributes(withRuleResources(config)));

module.exports = withDeviceBackupRules;
