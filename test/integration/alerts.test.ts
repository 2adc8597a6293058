import { createTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
const getAlerts = () => app.dependencies.alertPlayer.playedAlerts;

/** Applies each change to the gauge for 7 s. */
async function playChanges(...changes: Parameters<TestApp['updateGauge']>[1][]) {
  for (const change of changes) {
    app.updateGauge(1, change);
    await app.advanceTime(7_000);
  }
}

beforeEach(async () => {
  app = await createTestApp();
  await app.connectGauges(1);
  await app.startTest();
  await app.advanceTime(10_000);
});

test('an exceeded drop alerts once per hold, even if the pressure hovers at the limit', async () => {
  await playChanges({ pressurePa: 494_900 }, { pressurePa: 495_100 }, { pressurePa: 494_900 });
  expect(getAlerts()).toEqual(['dropExceeded']);
  await playChanges({ pressurePa: 510_000 }, { pressurePa: 500_000 });
  await app.finishTest();
  expect(getAlerts()).toEqual(['dropExceeded', 'holdDisturbed', 'dropExceeded', 'pointFinished']);
});

test('each link loss alerts once', async () => {
  await playChanges({ isSilent: true }, { isSilent: true }, { isSilent: false }, { isSilent: true });
  expect(getAlerts()).toEqual(['holdDisturbed', 'holdDisturbed']);
});

test('what happens while alerts are muted stays silent after unmuting', async () => {
  await app.services.settings.updateSettings({ areAlertsMuted: true });
  await playChanges({ pressurePa: 490_000 });
  await app.services.settings.updateSettings({ areAlertsMuted: false });
  await app.finishTest();
  expect(getAlerts()).toEqual(['pointFinished']);
});

test('Stop and the recovery of a test are silent', async () => {
  app.services.session.stopAllPoints();
  await app.restartApp();
  await app.advanceTime(2_000);
  expect(app.getSessionState().isRecovered).toBe(true);
  expect(getAlerts()).toEqual([]);
});
