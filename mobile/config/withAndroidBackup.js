// A config plugin that keeps the diary in Android's backups.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// The key of these values does not leave the phone, so a copy could not be decrypted.
const EXCLUDE_SECURE_STORE = '<exclude domain="sharedpref" path="SecureStore.xml"/>';
// Android skips an app's whole cloud backup above 25 MB, which the full-size photos soon exceed.
const EXCLUDE_PHOTOS = '<exclude domain="file" path="photos"/>';

const XML_BY_RESOURCE_NAME = {
  // Android 11 and older.
  backup_rules: `<full-backup-content>${EXCLUDE_SECURE_STORE}${EXCLUDE_PHOTOS}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_SECURE_STORE}${EXCLUDE_PHOTOS}</cloud-backup>
  <device-transfer>${EXCLUDE_SECURE_STORE}</device-transfer>
</data-extraction-rules>`,
};

function writeRuleFiles(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  for (const [name, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
    writeFileSync(path.join(directory, `${name}.xml`), xml);
  }
  return modConfig;
}

function referenceRuleFiles(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

module.exports = function withAndroidBackup(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
