import * as fc from 'fast-check';
import { AppError } from '../../src/domain/AppError';
import { getSamples } from '../../src/domain/measurement/progress';
import { expectNoOrphanedFiles, expectStorageInvariants } from '../support/storageInvariants';
import { createTestApp, type TestApp } from '../support/testApp';

const GAUGE_COUNT = 3;

type ExpectedRecord = {
  sessionId: string;
  site: string;
  notes: string;
  verdict: string;
  sampleCount: number;
  photoPaths: string[];
};

/** What the user has been told, derived from the results of the actions and never from the database. */
type Model = {
  recordsById: Map<string, ExpectedRecord>;
  /** Includes deleted records. */
  idsByRecordNumber: Map<string, string>;
  openSessionId: string | null;
};

type Action = (app: TestApp, model: Model, choice: number) => unknown;

const chooseSlot = (choice: number) => (choice % GAUGE_COUNT) + 1;
const chooseRecord = ({ recordsById }: Model, choice: number) => [...recordsById][choice % recordsById.size];

async function saveTest(app: TestApp, model: Model, choice: number) {
  const { session, points, photos } = app.getSessionState();
  const ids = await (choice % 3 ? app.services.session.saveSession() : app.services.session.saveAndPrepareRetest());
  points.forEach(({ progress }, index) =>
    model.recordsById.set(ids[index]!, {
      sessionId: session!.id,
      site: session!.site,
      notes: session!.notes,
      verdict: progress.outcome!.verdict,
      sampleCount: getSamples(progress).length,
      photoPaths: photos.map(({ path }) => path),
    }),
  );
  model.openSessionId = null;
}

async function restartApp(app: TestApp, model: Model) {
  const shownState = app.getSessionState();
  app.beforeOperation = null;
  await app.restartApp();
  await app.advanceTime(1_000);
  await expectNoOrphanedFiles(app);
  const { session, points, photos } = app.getSessionState();
  if (shownState.storageWarning) {
    // The user was warned that the open test is not on disk.
    if (!session) model.openSessionId = null;
    return;
  }
  expect({ notes: session?.notes, photos }).toEqual({ notes: shownState.session?.notes, photos: shownState.photos });
  shownState.points.forEach(({ progress: shownProgress }, index) => {
    const { progress } = points[index]!;
    expect(progress.outcome).toMatchObject(shownProgress.outcome ?? { verdict: 'incomplete' });
    expect(getSamples(shownProgress).length - getSamples(progress).length).toBeLessThanOrEqual(5);
  });
}

/** Each action with its relative frequency. Any action may be tried in any state. */
const ACTIONS: Record<string, [weight: number, action: Action]> = {
  startTest: [
    6,
    async (app, model, choice) => {
      await app.startTest({ site: `Site ${choice}`, slots: choice % 2 ? [1, 2, 3] : [chooseSlot(choice)] });
      expect(model.openSessionId).toBeNull();
      model.openSessionId = app.getSessionState().session!.id;
    },
  ],
  advanceTime: [5, (app, _model, choice) => app.advanceTime([700, 6_000, 70_000][choice % 3]!)],
  stopPoint: [1, (app, _model, choice) => app.services.session.stopPoint(chooseSlot(choice))],
  stopAllPoints: [1, (app) => app.services.session.stopAllPoints()],
  acceptPressure: [1, (app, _model, choice) => app.services.session.acceptPressure(chooseSlot(choice))],
  addPhoto: [5, (app) => app.services.session.addPhoto('camera')],
  removePhoto: [1, (app) => app.services.session.removePhoto(app.getSessionState().photos[0]?.id ?? 'unknown')],
  updateNotes: [1, (app, _model, choice) => app.services.session.updateNotes(`Notes ${choice}`)],
  saveTest: [4, saveTest],
  discardTest: [
    1,
    async (app, model) => {
      await app.services.session.discardSession();
      model.openSessionId = null;
    },
  ],
  editRecord: [
    2,
    async (app, model, choice) => {
      const [id = 'unknown', editedRecord] = chooseRecord(model, choice) ?? [];
      const changes = { site: `Edited ${choice}`, notes: '' };
      await app.services.records.editRecord(id, { ...changes, meterNumber: '', label: '', pointMeterNumber: '' });
      for (const record of model.recordsById.values()) {
        if (record.sessionId === editedRecord!.sessionId) Object.assign(record, changes);
      }
    },
  ],
  deleteRecords: [
    1,
    async (app, model, choice) => {
      const ids = [choice, choice + 1].map((index) => chooseRecord(model, index)?.[0] ?? 'unknown');
      await app.services.records.deleteRecords(ids);
      ids.forEach((id) => model.recordsById.delete(id));
    },
  ],
  changePressure: [
    2,
    (app, _model, choice) =>
      app.updateGauge(chooseSlot(choice), { pressurePa: [500_000, 490_000, 480_000, 300_000][choice % 4]! }),
  ],
  setSilence: [2, (app, _model, choice) => app.updateGauge(chooseSlot(choice), { isSilent: choice % 5 < 2 })],
  setBluetoothState: [2, (app, _model, choice) => app.dependencies.bluetoothRadio.setState(choice % 5 ? 'on' : 'off')],
  scheduleStorageFault: [
    3,
    (app, _model, choice) => {
      let remainingOperationCount = choice % 15;
      app.beforeOperation = (operationName) => {
        if (remainingOperationCount-- === 0) throw new Error(`disk I/O error in operationName=${operationName}`);
      };
    },
  ],
  restartApp: [2, restartApp],
};

async function expectAppToMatchModel(app: TestApp, model: Model) {
  const { beforeOperation } = app;
  app.beforeOperation = null;
  const recordsById = new Map<string, ExpectedRecord>();
  for (const { session, measurements, photos } of await app.readSavedTests()) {
    const sessionFields = { site: session.site, notes: session.notes, photoPaths: photos.map(({ path }) => path) };
    for (const { id, sessionId, verdict, samples, recordNumber } of measurements) {
      recordsById.set(id, { ...sessionFields, sessionId, verdict, sampleCount: samples.length });
      expect(model.idsByRecordNumber.get(recordNumber) ?? id).toBe(id);
      model.idsByRecordNumber.set(recordNumber, id);
    }
  }
  expect(recordsById).toEqual(model.recordsById);
  expect(app.getSessionState().session?.id ?? null).toBe(model.openSessionId);
  expect(app.dependencies.wakeLock.isHeld).toBe(app.getSessionState().phase === 'running');
  await expectStorageInvariants(app);
  app.beforeOperation = beforeOperation;
}

test('random user actions, link faults, storage faults and restarts lose nothing that was confirmed', async () => {
  const actionName = fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
  );
  const steps = fc.array(fc.tuple(actionName, fc.nat(999)), { maxLength: 120, size: 'max' });
  const succeededActionNames = new Set<string>();
  const savedVerdicts = new Set<string>();

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const app = await createTestApp();
      await app.connectGauges(GAUGE_COUNT);
      app.updateGauge(2, { leakPaPerMinute: 6_000 });
      const model: Model = { recordsById: new Map(), idsByRecordNumber: new Map(), openSessionId: null };
      for (const [name, choice] of sequence) {
        try {
          await ACTIONS[name]![1](app, model, choice);
          succeededActionNames.add(name);
        } catch (error) {
          if (!(error instanceof AppError)) throw error;
        }
        await app.advanceTime(0);
        await expectAppToMatchModel(app, model);
        model.recordsById.forEach(({ verdict }) => savedVerdicts.add(verdict));
      }
      app.dependencies.sqlDatabase.close();
    }),
    { seed: 4, numRuns: 25, unbiased: true },
  );
  // The sequences must reach the states that the invariants are about.
  expect(succeededActionNames).toEqual(new Set(Object.keys(ACTIONS)));
  expect(savedVerdicts).toEqual(new Set(['pass', 'fail', 'incomplete']));
}, 60_000);
