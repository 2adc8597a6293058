import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { createAlertPlayer } from './src/adapters/alertPlayer';
import { requestAndroidPermissions } from './src/adapters/androidPermissions';
import { CameraPreview } from './src/adapters/CameraPreview';
import { createFileStore } from './src/adapters/fileStore';
import { createFileTransfer } from './src/adapters/fileTransfer';
import { createLocationProvider } from './src/adapters/locationProvider';
import { createPhotoSource } from './src/adapters/photoSource';
import { createReportRenderer } from './src/adapters/reportRenderer';
import { openDatabase } from './src/adapters/sqlExecutor';
import { createSystemClock } from './src/adapters/systemClock';
import { createSystemSettings } from './src/adapters/systemSettings';
import { createTextRasterizer } from './src/adapters/textRasterizer';
import { createTextRecognizer } from './src/adapters/textRecognizer';
import { createWakeLock } from './src/adapters/wakeLock';
import { App } from './src/app/App';
import { createServices } from './src/app/createServices';
import { createBluetooth } from './src/bluetooth/createBluetooth';

const clock = createSystemClock();

// The services live outside the component tree, so a test continues when Android destroys the activity.
const services = createServices({
  ...createBluetooth({
    manager: BleManager,
    clock,
    platform: Platform.OS === 'android' ? { os: 'android', apiLevel: Platform.Version } : { os: 'ios' },
    requestPermissions: requestAndroidPermissions,
  }),
  alertPlayer: createAlertPlayer(),
  clock,
  createUuid: randomUUID,
  fileStore: createFileStore(),
  fileTransfer: createFileTransfer({ clock }),
  locationProvider: createLocationProvider(),
  openDatabase,
  photoSource: createPhotoSource(),
  reportRenderer: createReportRenderer(),
  systemSettings: createSystemSettings(),
  textRasterizer: createTextRasterizer(),
  textRecognizer: createTextRecognizer(),
  wakeLock: createWakeLock(),
});

registerRootComponent(() => createElement(App, { services, CameraPreview }));
