const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidResource = require('./withAndroidResource');

/** From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer. These rules exclude both. */
module.exports = function withoutDataExtraction(config) {
  return withAndroidManifest(withAndroidResource(config, 'xml/data_extraction_rules.xml'), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
