import {
  findAndroidViolations,
  findBundleViolations,
  findInfoPlistViolations,
  findLinkingViolations,
} from '../../../scripts/checkNative/rules';

describe('bundle', () => {
  const modulePaths = ['__prelude__', '/index.ts', '/src/app/App.tsx', '/node_modules/library/dev/index.js'];

  test('production modules pass, including a dev directory of a library', () => {
    expect(findBundleViolations(modulePaths)).toEqual([]);
  });

  test.each([
    ['/dev/fakes/FakeClock.ts', 'dev/fakes/FakeClock.ts'],
    ['/test/support/testApp.ts', 'test/support/testApp.ts'],
    ['\\dev\\index.tsx', 'dev/index.tsx'],
  ])('%s fails', (modulePath, expectedPath) => {
    expect(findBundleViolations([...modulePaths, modulePath])).toEqual([`unexpected module: ${expectedPath}`]);
  });

  test('paths in an unrecognized form fail', () => {
    expect(findBundleViolations(['/project/index.ts', '/project/dev/index.tsx'])).toEqual(['missing module: index.ts']);
  });
});

describe('Android manifest', () => {
  const buildPermission = (name, attributes = {}) => ({
    $: { 'android:name': `android.permission.${name}`, ...attributes },
  });

  function buildProject() {
    const service = {
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'connectedDevice',
      },
    };
    const application = {
      $: { 'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules' },
      service: [service],
    };
    const names = `ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION ACCESS_NETWORK_STATE BLUETOOTH_CONNECT CAMERA VIBRATE
      FOREGROUND_SERVICE FOREGROUND_SERVICE_CONNECTED_DEVICE MODIFY_AUDIO_SETTINGS POST_NOTIFICATIONS WAKE_LOCK`;
    const appPermissions = [
      buildPermission('INTERNET', { 'tools:node': 'remove' }),
      ...names.split(/\s+/).map((name) => buildPermission(name)),
    ];
    const library = {
      'uses-permission': [
        buildPermission('INTERNET'),
        buildPermission('BLUETOOTH', { 'android:maxSdkVersion': '30' }),
        buildPermission('BLUETOOTH_ADMIN', { 'android:maxSdkVersion': '30' }),
        buildPermission('BLUETOOTH_SCAN', { 'android:usesPermissionFlags': 'neverForLocation' }),
      ],
    };
    const manifest = { 'uses-permission': appPermissions, application: [application] };
    const resourceNames = ['data_extraction_rules', 'notification_icon'];
    return { manifest, resourceNames, application, service, appPermissions, library };
  }
  const findViolations = (variant, project) => findAndroidViolations(variant, project, [project.library]);

  test('only the development variant has INTERNET, also where a library declares it', () => {
    const project = buildProject();
    expect(findViolations('release', project)).toEqual([]);
    expect(findViolations('development', project)).toEqual(['missing permission: INTERNET']);
    project.appPermissions.shift();
    expect(findViolations('release', project)).toEqual(['unexpected permission: INTERNET']);
    expect(findViolations('development', project)).toEqual([]);
  });

  test.each([
    [
      'unexpected permission: RECORD_AUDIO',
      ({ appPermissions }) => appPermissions.push(buildPermission('RECORD_AUDIO')),
    ],
    ['unexpected permission: NFC', ({ library }) => (library['uses-permission-sdk-23'] = [buildPermission('NFC')])],
    ['missing permission: WAKE_LOCK', ({ appPermissions }) => appPermissions.pop()],
    [
      'unexpected permission: ACCESS_FINE_LOCATION maxSdkVersion=30',
      ({ library }) =>
        library['uses-permission'].push(buildPermission('ACCESS_FINE_LOCATION', { 'android:maxSdkVersion': '30' })),
    ],
    [
      'missing attribute: android:allowBackup=false',
      ({ application }) => (application.$['android:allowBackup'] = 'true'),
    ],
    [
      'missing attribute: android:dataExtractionRules=@xml/data_extraction_rules',
      ({ application }) => delete application.$['android:dataExtractionRules'],
    ],
    [
      'missing attribute: android:foregroundServiceType=connectedDevice',
      ({ service }) => (service.$['android:name'] = 'OtherService'),
    ],
    ['missing resource: notification_icon', ({ resourceNames }) => resourceNames.pop()],
  ])('reports "%s"', (expectedViolation, changeProject) => {
    const project = buildProject();
    changeProject(project);
    expect(findViolations('release', project)).toContain(expectedViolation);
  });
});

describe('Info.plist', () => {
  const infoPlist = {
    CFBundleName: 'Recorder',
    NSBluetoothAlwaysUsageDescription: 'Gauges',
    NSCameraUsageDescription: 'Photos',
    NSLocationWhenInUseUsageDescription: 'Site',
    UIBackgroundModes: ['audio', 'bluetooth-central'],
  };

  test('only the development variant has the local network keys', () => {
    const developmentPlist = {
      ...infoPlist,
      NSBonjourServices: ['_expo._tcp'],
      NSLocalNetworkUsageDescription: 'Metro',
    };
    expect(findInfoPlistViolations('release', infoPlist)).toEqual([]);
    expect(findInfoPlistViolations('development', developmentPlist)).toEqual([]);
    expect(findInfoPlistViolations('release', developmentPlist)).toContain('unexpected key: NSBonjourServices');
    expect(findInfoPlistViolations('development', infoPlist)).toContain('missing key: NSBonjourServices');
  });

  test.each([
    ['unexpected key: NSMicrophoneUsageDescription', { NSMicrophoneUsageDescription: 'Audio' }],
    ['unexpected key: UIFileSharingEnabled', { UIFileSharingEnabled: true }],
    ['missing key: NSCameraUsageDescription', { NSCameraUsageDescription: '' }],
    ['missing background mode: bluetooth-central', { UIBackgroundModes: ['audio'] }],
    ['unexpected background mode: location', { UIBackgroundModes: ['audio', 'bluetooth-central', 'location'] }],
  ])('reports "%s"', (expectedViolation, changes) => {
    expect(findInfoPlistViolations('release', { ...infoPlist, ...changes })).toEqual([expectedViolation]);
  });
});

describe('autolinking', () => {
  const ML_KIT = '@react-native-ml-kit/text-recognition';
  const APPLE_VISION = 'expo-text-extractor';

  test.each([
    ['android', [ML_KIT], []],
    ['ios', [APPLE_VISION], []],
    ['android', [APPLE_VISION], [`missing package: ${ML_KIT}`, `unexpected package: ${APPLE_VISION}`]],
    ['ios', [ML_KIT], [`missing package: ${APPLE_VISION}`, `unexpected package: ${ML_KIT}`]],
    ['ios', [APPLE_VISION, 'expo-insights'], ['unexpected package: expo-insights']],
  ])('%s with %j reports %j', (platform, packageNames, expectedViolations) => {
    expect(findLinkingViolations(platform, ['expo', 'recorder-platform', ...packageNames])).toEqual(expectedViolations);
  });

  test('a build without the local module fails', () => {
    expect(findLinkingViolations('android', [ML_KIT])).toEqual(['missing package: recorder-platform']);
  });
});
