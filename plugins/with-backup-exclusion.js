const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesResource(config) {
  const { platformProjectRoot } = config.modRequest;
  await fs.cp(
    path.join(__dirname, 'data-extraction-rules.xml'),
    path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
  );
  return config;
}

function referenceRulesResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** Excludes app data from device transfer, which ignores `allowBackup` from Android 12. */
module.exports = function withBackupExclusion(appConfig) {
  const config = withDangerousMod(appConfig, ['android', copyRulesResource]);
  return withAndroidManifest(config, referenceRulesResource);
};
