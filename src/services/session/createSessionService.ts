import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { assertRecordCapacity } from '../../domain/capacity';
import { getLocalDate } from '../../domain/localDate';
import { getSamples } from '../../domain/measurement/progress';
import type { Measurement, Session } from '../../domain/model';
import { validateSetup } from '../../domain/setupValidation';
import type { Dependencies } from '../../ports/Dependencies';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import type { Database } from '../../storage/database';
import { deleteFiles } from '../../storage/fileCleanup';
import { readJournalEntries, readJournalHeader } from '../../storage/journalRepository';
import { assignRecordNumbers } from '../../storage/recordNumbers';
import { insertSessionDetail } from '../../storage/recordRepository';
import { getConnectedGauges } from '../gauges/connectedGauges';
import type { GaugesState } from '../gauges/GaugeService';
import type { InternalRecordService } from '../records/createRecordService';
import { requireText } from '../../domain/input';
import type { SettingsService } from '../settings/SettingsService';
import type { InternalSetupService } from '../setup/createSetupService';
import { createJournalWriter } from './journalWriter';
import { createSessionPhotos } from './sessionPhotos';
import { createSessionRecorder } from './sessionRecorder';
import type { SessionService } from './SessionService';
import { assertIdle, IDLE_STATE, replayJournal, requireFinishedSession } from './sessionState';

type SessionDependencies = Pick<
  Dependencies,
  'clock' | 'createUuid' | 'fileStore' | 'gaugeSource' | 'photoSource' | 'wakeLock'
> & {
  database: Database;
  getGaugesState: () => GaugesState;
  records: InternalRecordService;
  settings: SettingsService;
  setup: InternalSetupService;
};

type SavedTest = { session: Session; measurements: Measurement[] };

function formatStorageWarning(error: AppError): string {
  return error.code === 'diskFull'
    ? 'The tablet has no free space left. Keep the app open, and free some space before you save this test.'
    : 'The tablet cannot write to its storage. Keep the app open until this test is saved.';
}

export async function createSessionService(dependencies: SessionDependencies): Promise<SessionService> {
  const { clock, createUuid, database, fileStore, getGaugesState, records, settings, setup } = dependencies;
  const store = createStore(() => IDLE_STATE);
  await database.runRead(async (executor) => {
    const header = await readJournalHeader(executor);
    if (header) store.setState(replayJournal(header, await readJournalEntries(executor)));
  });
  const journal = createJournalWriter({
    clock,
    database,
    onWriteSettled(error) {
      const storageWarning = error && formatStorageWarning(error);
      if (storageWarning !== store.getState().storageWarning) store.setState({ storageWarning });
    },
  });
  const recorder = createSessionRecorder(dependencies, store, journal);
  let pendingSave: Promise<SavedTest> | undefined;

  store.subscribe(({ session, points, photos }, previousState) => {
    if (!session || (session === previousState.session && photos === previousState.photos)) return;
    void journal.flushJournal({ session, points: points.map(({ point }) => point), photos });
  });

  async function startSession(): Promise<void> {
    assertIdle(store.getState());
    const startedAt = Math.round(clock.getWallTimeMs());
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    const today = getLocalDate(startedAt, utcOffsetMinutes);
    const validation = validateSetup(setup.store.getState().draft, getConnectedGauges(getGaugesState()), today);
    if (!validation.setup) {
      const { errors, pointErrors } = validation;
      const userMessage = Object.values(errors).find(Boolean) ?? 'Correct the marked fields, then tap Start.';
      throw new AppError({
        code: 'invalidSetup',
        message: `Invalid setup: ${JSON.stringify({ errors, pointErrors })}`,
        userMessage,
      });
    }
    const { points, ...setupFields } = validation.setup;
    assertRecordCapacity(records.store.getState().recordCount, points.length);

    const { companyName, contactLine, technicianName } = settings.store.getState().settings;
    const id = createUuid();
    const initialFields = { id, startedAt, utcOffsetMinutes, endedAt: null, location: null, notes: '' };
    const letterhead = { companyName, contactLine, technicianName };
    recorder.startRecording({ ...setupFields, ...initialFields, ...letterhead, pointCount: points.length }, points);
    setup.markDraftStarted();
    // A repeated test starts before the fix arrives.
    void setup.waitForLocation().then((location) => {
      const { session } = store.getState();
      if (location && session?.id === id) store.setState({ session: { ...session, location } });
    });
  }

  async function insertTest(transaction: SqlExecutor): Promise<SavedTest> {
    const { points, photos } = store.getState();
    const typedSession = requireFinishedSession(store.getState());
    const session = { ...typedSession, notes: requireText('notes', typedSession.notes) };
    const numberedPoints = await assignRecordNumbers(transaction, points, createUuid);
    const measurements = numberedPoints.map(({ point, progress, recordNumber }) => ({
      ...point,
      ...progress.outcome!,
      id: createUuid(),
      sessionId: session.id,
      recordNumber,
      measuredAt: session.startedAt + progress.finishedAtMs!,
      samples: getSamples(progress),
    }));
    await insertSessionDetail(transaction, { session, measurements, photos: [...photos], edits: [] });
    await setup.deleteStoredDraft(transaction);
    return { session, measurements: measurements.map(({ samples, ...measurement }) => measurement) };
  }

  function resetState(): void {
    setup.discardDraft();
    store.setState(IDLE_STATE);
  }

  function publishSavedTest({ session, measurements }: SavedTest): void {
    records.publishSavedRecords(measurements.map((measurement) => ({ session, measurement })));
    resetState();
  }

  function saveTest(): Promise<SavedTest> {
    pendingSave ??= journal.closeJournal(insertTest, publishSavedTest).finally(() => (pendingSave = undefined));
    return pendingSave;
  }

  return {
    store,
    startSession,
    acceptPressure: (slot) => recorder.sendCommand('acceptPressure', slot),
    stopPoint: (slot) => recorder.sendCommand('stop', slot),
    stopAllPoints: () => recorder.sendCommand('stop'),
    ...createSessionPhotos(dependencies, store, journal),

    updateNotes(notes) {
      const { session } = store.getState();
      if (session) store.setState({ session: { ...session, notes } });
    },

    saveSession: async () => (await saveTest()).measurements.map(({ id }) => id),

    async saveAndPrepareRetest() {
      const { session, measurements } = await saveTest();
      const retestPoints = measurements.filter(({ verdict }) => verdict !== 'pass');
      setup.prepareRetest(session, retestPoints);
      return measurements.map(({ id }) => id);
    },

    async discardSession() {
      const photoPaths = await journal.closeJournal(async (transaction) => {
        requireFinishedSession(store.getState());
        await setup.deleteStoredDraft(transaction);
        return store.getState().photos.map((photo) => photo.path);
      }, resetState);
      await deleteFiles(fileStore, photoPaths);
    },
  };
}
