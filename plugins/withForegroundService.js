const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidResource = require('./withAndroidResource');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Gives the service of react-native-background-actions the type that Android 14 requires, and a status bar icon. */
module.exports = function withForegroundService(config) {
  return withAndroidManifest(withAndroidResource(config, 'drawable/notification_icon.xml'), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'connectedDevice',
        },
      },
    ];
    return modConfig;
  });
};
