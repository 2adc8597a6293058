import type { ExpoConfig } from 'expo/config';

const GRAPHITE = '#10181F';

const variant = process.env.APP_VARIANT || 'release';
if (variant !== 'release' && variant !== 'development') {
  throw new Error(`APP_VARIANT=${variant} is neither "release" nor "development"`);
}
const isDevelopment = variant === 'development';
/** A separate identifier keeps a build that has network access away from the real records. */
const applicationId = isDevelopment ? 'app.pressuretestrecorder.development' : 'app.pressuretestrecorder';

const qualifyPermissions = (names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: isDevelopment ? 'Pressure Test Recorder (dev)' : 'Pressure Test Recorder',
  slug: 'pressure-test-recorder',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GRAPHITE,
    },
    softwareKeyboardLayoutMode: 'resize',
    allowBackup: false,
    // The libraries' own manifests add Bluetooth, camera and location. docs/tablet-build.md lists the merged result.
    permissions: qualifyPermissions([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]),
    blockedPermissions: qualifyPermissions([
      'READ_EXTERNAL_STORAGE',
      'READ_PHONE_STATE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      ...(isDevelopment ? [] : ['INTERNET']),
    ]),
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      // Set here, because the react-native-ble-manager plugin also repeats the library's Android permissions.
      NSBluetoothAlwaysUsageDescription: 'Bluetooth connects the pressure gauges and the printer.',
      UIBackgroundModes: ['audio', 'bluetooth-central'],
    },
  },
  plugins: [
    // The first plugin's modifications run last, after those of expo-dev-client.
    ...(isDevelopment ? [] : ['./plugins/withoutMetroAccess.js']),
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads meter numbers and takes photos of the site.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'The location of a test is stored with its record, on this device only.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: GRAPHITE }],
    './plugins/withForegroundService.js',
    './plugins/withoutDataExtraction.js',
  ],
};

export default config;
