import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { createWakeLock } from '../../../src/adapters/wakeLock';

// These mocks test the adapter's call order, not the libraries' behaviour on a device.
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  isRunning: jest.fn(),
  updateNotification: jest.fn(),
}));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
  PermissionsAndroid: {
    PERMISSIONS: { POST_NOTIFICATIONS: 'notifications' },
    RESULTS: { GRANTED: 'granted' },
    requestMultiple: jest.fn(),
  },
  Platform: {},
}));

const flushMicrotasks = () => new Promise(setImmediate);
let pendingTaskCount;
let answerPrompt;

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 34 });
  pendingTaskCount = 0;
  BackgroundService.isRunning.mockImplementation(() => pendingTaskCount > 0);
  BackgroundService.start.mockImplementation(async (runTask) => {
    pendingTaskCount++;
    runTask().then(() => pendingTaskCount--);
  });
  PermissionsAndroid.requestMultiple.mockReturnValue(new Promise((resolve) => (answerPrompt = resolve)));
});

test('one service runs from acquisition to release, while the notification prompt is unanswered', async () => {
  const wakeLock = createWakeLock();
  await wakeLock.acquireLock();
  await wakeLock.acquireLock();
  expect(pendingTaskCount).toBe(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await wakeLock.releaseLock();
  await wakeLock.releaseLock();
  expect(pendingTaskCount).toBe(0);
  await wakeLock.acquireLock();
  expect(pendingTaskCount).toBe(1);
});

test.each([
  ['during the test', 1, false],
  ['after the test', 0, true],
])('a permission granted %s posts %i notifications', async (_timing, expectedCount, isReleased) => {
  const wakeLock = createWakeLock();
  await wakeLock.acquireLock();
  if (isReleased) await wakeLock.releaseLock();
  answerPrompt({ notifications: 'granted' });
  await flushMicrotasks();
  expect(BackgroundService.updateNotification).toHaveBeenCalledTimes(expectedCount);
});

test.each([{ OS: 'android', Version: 32 }, { OS: 'ios' }])('%j shows no notification prompt', async (platform) => {
  Object.assign(Platform, platform);
  await createWakeLock().acquireLock();
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test('the service ends even if the activity has been destroyed', async () => {
  const wakeLock = createWakeLock();
  await wakeLock.acquireLock();
  deactivateKeepAwake.mockRejectedValue(new Error('The current activity is no longer available'));
  await expect(wakeLock.releaseLock()).rejects.toThrow('activity');
  expect(pendingTaskCount).toBe(0);
});

test('returning to the app keeps the screen on again only during a test', async () => {
  const wakeLock = createWakeLock();
  const [[, emitAppState]] = AppState.addEventListener.mock.calls;
  await wakeLock.acquireLock();
  emitAppState('active');
  await flushMicrotasks();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  await wakeLock.releaseLock();
  emitAppState('active');
  await flushMicrotasks();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});
