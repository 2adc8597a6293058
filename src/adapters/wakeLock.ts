import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { WakeLock } from '../ports/WakeLock';
import { requestAndroidPermissions } from './androidPermissions';

const LOCK_NAME = 'pressureTest';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/**
 * Runs the Android foreground service until `released` resolves. React Native keeps timers running and holds a CPU wake
 * lock for as long as the service's task is pending. Ending the task, instead of calling `stop`, cannot overtake
 * `startForeground`, which would crash the app.
 */
function startForegroundService(released: Promise<void>): Promise<void> {
  return BackgroundService.start(() => released, {
    taskName: LOCK_NAME,
    taskTitle: 'Pressure test running',
    taskDesc: 'Recording continues. Tap to see the gauges.',
    // plugins/withForegroundService.js installs this drawable and declares the same service type.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: '#FFC400',
    foregroundServiceType: ['connectedDevice'],
  });
}

/** The service runs without the permission, but its notification stays hidden until it is posted again. */
async function showNotification(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return;
  const isGranted = await requestAndroidPermissions([PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS]);
  if (isGranted && BackgroundService.isRunning()) await BackgroundService.updateNotification({});
}

export function createWakeLock(): WakeLock {
  let endService: (() => void) | null = null;

  async function updateScreenLock(): Promise<void> {
    // Activation has no effect while the tag is registered, even if Android has since replaced the window.
    await deactivateKeepAwake(LOCK_NAME);
    if (endService) await activateKeepAwakeAsync(LOCK_NAME);
  }

  AppState.addEventListener('change', (state) => {
    if (state === 'active') updateScreenLock().catch(console.warn);
  });

  return {
    async acquireLock() {
      if (endService) return;
      const released = new Promise<void>((resolve) => (endService = resolve));
      await Promise.all([startForegroundService(released), updateScreenLock()]);
      // The prompt pauses the activity, so it follows the service's start, and the test does not wait for the answer.
      showNotification().catch(console.warn);
    },
    async releaseLock() {
      if (!endService) return;
      endService();
      endService = null;
      await updateScreenLock();
    },
  };
}
