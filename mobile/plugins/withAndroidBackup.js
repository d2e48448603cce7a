const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// The keystore's keys never leave the phone, so a restored copy of this file could not be read.
const EXCLUDE = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

const RULES = {
  'android:fullBackupContent': [
    'backup_rules',
    `<full-backup-content>${EXCLUDE}</full-backup-content>`,
  ],
  'android:dataExtractionRules': [
    'extraction_rules',
    `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup><device-transfer>${EXCLUDE}</device-transfer></data-extraction-rules>`,
  ],
};

/** Backs up all but secure storage. The rules of expo-secure-store would leave bookmarks out. */
module.exports = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.values(RULES))
        writeFileSync(join(folder, `${name}.xml`), xml);
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES))
      application.$[attribute] = `@xml/${name}`;
    return mod;
  });
};
