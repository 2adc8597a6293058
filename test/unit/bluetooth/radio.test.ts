import { ANDROID, createBleFixture, IOS, PLATFORMS } from '../../fakes/bleFixture';

function createRadioFixture(platform) {
  const fixture = createBleFixture(platform);
  const states = [];
  fixture.bluetoothRadio.subscribeToState((state) => states.push(state));
  return { ...fixture, states, requestAccess: () => fixture.settlePromise(fixture.bluetoothRadio.requestAccess()) };
}

test.each([
  [{ os: 'android', apiLevel: 24 }, [['android.permission.ACCESS_FINE_LOCATION']]],
  [{ os: 'android', apiLevel: 30 }, [['android.permission.ACCESS_FINE_LOCATION']]],
  [{ os: 'android', apiLevel: 31 }, [['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']]],
  [IOS, []],
])('%j requests %j', async (platform, expectedRequests) => {
  const { requestAccess, permissions, states } = createRadioFixture(platform);
  await requestAccess();
  expect(permissions.requests).toEqual(expectedRequests);
  expect(states.at(-1)).toBe('on');
});

test.each(PLATFORMS)('%s: concurrent and repeated requests start the manager once', async (_name, platform) => {
  const { bluetoothRadio, requestAccess, manager, states } = createRadioFixture(platform);
  void bluetoothRadio.requestAccess();
  await requestAccess();
  states.length = 0;
  await requestAccess();
  manager.setState('off');
  manager.setState('on');
  expect(states).toEqual(['on', 'off', 'on']);
  expect(manager.violations).toEqual([]);
});

test('a denied permission blocks scans without another prompt, until a repeated request is granted', async () => {
  const { requestAccess, permissions, states, manager, addTeGauge, collectGauges } = createRadioFixture(ANDROID);
  addTeGauge();
  permissions.isGranted = false;
  await requestAccess();
  expect(await collectGauges()).toEqual([]);
  expect(permissions.requests).toHaveLength(1);
  expect(manager.isStarted).toBe(false);

  permissions.isGranted = true;
  await requestAccess();
  expect([states[0], states.at(-1)]).toEqual(['unauthorized', 'on']);
  expect(await collectGauges()).toHaveLength(1);
});

test('an adapter state change does not hide a denied permission', async () => {
  const { requestAccess, permissions, states, manager } = createRadioFixture(ANDROID);
  await requestAccess();
  permissions.isGranted = false;
  await requestAccess();
  manager.setState('off');
  manager.setState('on');
  expect([states[0], states.at(-1)]).toEqual(['on', 'unauthorized']);
});

test.each([
  [ANDROID, 'unsupported'],
  [ANDROID, 'off'],
  [IOS, 'unauthorized'],
  [IOS, 'off'],
  [IOS, 'unknown'],
])('%j in state %s: requestAccess resolves and reports that state', async (platform, state) => {
  const { requestAccess, states, manager } = createRadioFixture(platform);
  manager.state = state;
  await requestAccess();
  expect(states.at(-1)).toBe(state);
});
