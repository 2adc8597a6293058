export const PLATFORMS = ['android', 'ios'] as const;
export const APP_VARIANTS = ['release', 'development'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];
export type AppVariant = (typeof APP_VARIANTS)[number];

type XmlElement = { $: Record<string, string | undefined> };
export type Manifest = {
  'uses-permission'?: XmlElement[];
  'uses-permission-sdk-23'?: XmlElement[];
  application?: (XmlElement & { service?: XmlElement[] })[];
};
export type AndroidProject = { manifest: Manifest; resourceNames: string[] };
export type InfoPlist = { UIBackgroundModes?: string[]; [key: string]: unknown };

/** docs/tablet-build.md gives the reason for each entry of these two lists. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH maxSdkVersion=30',
  'BLUETOOTH_ADMIN maxSdkVersion=30',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
];
const IOS_PERMISSION_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const IOS_PERMISSION_KEY_PATTERN = /UsageDescription$|^NSBonjourServices$|^UIFileSharingEnabled$/;
const VARIANT_PERMISSIONS: Record<AppVariant, Record<NativePlatform, string[]>> = {
  release: { android: [], ios: [] },
  development: { android: ['INTERNET'], ios: ['NSBonjourServices', 'NSLocalNetworkUsageDescription'] },
};

const FOREGROUND_SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const TEXT_RECOGNIZERS = { android: '@react-native-ml-kit/text-recognition', ios: 'expo-text-extractor' };

/** No iOS permission blocks the network. Add a package here only after checking that it reports no usage. */
const ALLOWED_IOS_PACKAGES = `
  @expo/dom-webview @expo/log-box @op-engineering/op-sqlite expo expo-asset expo-audio expo-camera expo-constants
  expo-crypto expo-dev-client expo-dev-launcher expo-dev-menu expo-dev-menu-interface expo-file-system expo-font
  expo-image-manipulator expo-json-utils expo-keep-awake expo-location expo-manifests expo-modules-core
  expo-modules-jsi expo-print expo-sharing expo-splash-screen expo-system-ui expo-text-extractor
  expo-updates-interface react-native-background-actions react-native-ble-manager react-native-image-picker
  react-native-safe-area-context react-native-screens react-native-svg recorder-platform`
  .trim()
  .split(/\s+/);

function findMissing(subject: string, actual: string[], expected: string[]): string[] {
  return expected.filter((item) => !actual.includes(item)).map((item) => `missing ${subject}: ${item}`);
}

function findUnexpected(subject: string, actual: string[], expected: string[]): string[] {
  return actual.filter((item) => !expected.includes(item)).map((item) => `unexpected ${subject}: ${item}`);
}

function findDifferences(subject: string, actual: string[], expected: string[]): string[] {
  return [...findMissing(subject, actual, expected), ...findUnexpected(subject, actual, expected)];
}

export function findBundleViolations(modulePaths: string[]): string[] {
  const relativePaths = modulePaths.map((modulePath) => modulePath.replaceAll('\\', '/').replace(/^\//, ''));
  const toolingPaths = relativePaths.filter((modulePath) => /^(dev|test|bench|scripts)\//.test(modulePath));
  // Requiring the entry keeps this check from passing on paths in a form that it does not recognize.
  return [...findMissing('module', relativePaths, ['index.ts']), ...findUnexpected('module', toolingPaths, [])];
}

/** Follows Gradle's manifest merger: attributes accumulate, and the app's `tools:node="remove"` drops a permission. */
function mergePermissions(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const attributesByName = new Map<string, XmlElement['$']>();
  for (const manifest of [...libraryManifests, appManifest]) {
    const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
    for (const { $: attributes } of elements) {
      const name = String(attributes['android:name']).replace(/^android\.permission\./, '');
      if (attributes['tools:node'] !== 'remove')
        attributesByName.set(name, { ...attributesByName.get(name), ...attributes });
      else if (manifest === appManifest) attributesByName.delete(name);
    }
  }
  return [...attributesByName].map(([name, attributes]) => {
    const restrictions = ['maxSdkVersion', 'usesPermissionFlags']
      .filter((key) => attributes[`android:${key}`])
      .map((key) => `${key}=${attributes[`android:${key}`]}`);
    return [name, ...restrictions].join(' ');
  });
}

export function findAndroidViolations(
  variant: AppVariant,
  { manifest, resourceNames }: AndroidProject,
  libraryManifests: Manifest[],
): string[] {
  const application = manifest.application?.[0];
  const service = application?.service?.find((element) => element.$['android:name'] === FOREGROUND_SERVICE_NAME);
  const attributes = Object.entries({ ...application?.$, ...service?.$ }).map(([key, value]) => `${key}=${value}`);
  const expectedPermissions = [...ANDROID_PERMISSIONS, ...VARIANT_PERMISSIONS[variant].android];
  return [
    ...findDifferences('permission', mergePermissions(manifest, libraryManifests), expectedPermissions),
    ...findMissing('attribute', attributes, [
      'android:allowBackup=false',
      'android:dataExtractionRules=@xml/data_extraction_rules',
      'android:foregroundServiceType=connectedDevice',
    ]),
    ...findMissing('resource', resourceNames, ['data_extraction_rules', 'notification_icon']),
  ];
}

export function findInfoPlistViolations(variant: AppVariant, infoPlist: InfoPlist): string[] {
  const permissionKeys = Object.keys(infoPlist).filter((key) => IOS_PERMISSION_KEY_PATTERN.test(key) && infoPlist[key]);
  return [
    ...findDifferences('key', permissionKeys, [...IOS_PERMISSION_KEYS, ...VARIANT_PERMISSIONS[variant].ios]),
    ...findDifferences('background mode', infoPlist.UIBackgroundModes ?? [], ['audio', 'bluetooth-central']),
  ];
}

export function findLinkingViolations(platform: NativePlatform, packageNames: string[]): string[] {
  const allowedNames =
    platform === 'ios' ? ALLOWED_IOS_PACKAGES : packageNames.filter((name) => name !== TEXT_RECOGNIZERS.ios);
  return [
    ...findMissing('package', packageNames, [TEXT_RECOGNIZERS[platform], 'recorder-platform']),
    ...findUnexpected('package', packageNames, allowedNames),
  ];
}
