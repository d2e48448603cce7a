const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// AsyncStorage is a database. The rest stays out: a copy of secure storage could not be read, and
// cached map tiles could pass 25 MB, above which Android backs up nothing at all.
const DATABASES = '<include domain="database" path="."/>';

const RULES = {
  'android:fullBackupContent': [
    'backup_rules',
    `<full-backup-content>${DATABASES}</full-backup-content>`,
  ],
  'android:dataExtractionRules': [
    'extraction_rules',
    `<data-extraction-rules><cloud-backup>${DATABASES}</cloud-backup><device-transfer>${DATABASES}</device-transfer></data-extraction-rules>`,
  ],
};

/** Backs up what the app stores. The rules of expo-secure-store would leave bookmarks out. */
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
