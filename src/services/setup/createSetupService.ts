import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { findMeterNumberCandidates } from '../../domain/meterNumbers';
import type { GeoLocation, Point, Session, Settings } from '../../domain/model';
import type { SetupDraft } from '../../domain/setupDraft';
import { convertDraftUnit } from '../../domain/setupValidation';
import type { Dependencies } from '../../ports/Dependencies';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import { createBackgroundWriter } from '../../storage/backgroundWriter';
import type { Database } from '../../storage/database';
import { readSetup, writeSetup } from '../../storage/setupRepository';
import type { SettingsService } from '../settings/SettingsService';
import { buildNewDraft, buildRepeatedDraft, buildRetestDraft, formatParameterFields } from './drafts';
import { fetchLocation } from './fetchLocation';
import type { SetupService, SetupState } from './SetupService';

const PARAMETER_FIELDS = ['target', 'holdMinutes', 'allowedDrop'] as const;

type SetupDependencies = Pick<Dependencies, 'clock' | 'locationProvider' | 'textRecognizer'> & {
  database: Database;
  settings: SettingsService;
};

/** What the session service calls in addition to the screens' methods. */
export interface InternalSetupService extends SetupService {
  /** Makes the draft the `lastDraft`. A retest leaves `lastDraft` its slots. */
  markDraftStarted(): void;
  /** The result of the latest location request, which may still be pending. */
  waitForLocation(): Promise<GeoLocation | null>;
  /** Deletes the stored draft in the transaction that ends its test. Call `discardDraft` after the commit. */
  deleteStoredDraft(transaction: SqlExecutor): Promise<void>;
  prepareRetest(session: Session, points: readonly Point[]): void;
}

export async function createSetupService(dependencies: SetupDependencies): Promise<InternalSetupService> {
  const { clock, database, locationProvider, settings, textRecognizer } = dependencies;
  const getSettings = (): Settings => settings.store.getState().settings;
  const storedSetup = await database.runRead(readSetup);
  const store = createStore<SetupState>(() => {
    const lastDraft = storedSetup.lastDraft && convertToSettingsUnit(storedSetup.lastDraft);
    return {
      draft: convertToSettingsUnit(storedSetup.editedDraft ?? buildNewDraft(getSettings(), lastDraft)),
      isDraftEdited: storedSetup.editedDraft !== null,
      locationStatus: { type: 'unavailable' },
      lastDraft,
    };
  });
  let { isRetest } = storedSetup;
  let locationRequest: Promise<GeoLocation | null> = Promise.resolve(null);

  const writer = createBackgroundWriter({
    clock,
    writeState: () =>
      database.runTransaction((transaction) => {
        const { draft, isDraftEdited, lastDraft } = store.getState();
        return writeSetup(transaction, { editedDraft: isDraftEdited ? draft : null, isRetest, lastDraft });
      }),
  });

  function convertToSettingsUnit(draft: SetupDraft): SetupDraft {
    const { unit } = getSettings();
    return draft.unit === unit ? draft : convertDraftUnit(draft, unit);
  }

  function editDraft(changes: Partial<SetupDraft>): void {
    store.setState(({ draft }) => ({ draft: { ...draft, ...changes }, isDraftEdited: true }));
    void writer.requestWrite();
  }

  function resetDraft(draft = buildNewDraft(getSettings(), store.getState().lastDraft)): void {
    const wasDraftEdited = store.getState().isDraftEdited;
    isRetest = false;
    store.setState({ draft, isDraftEdited: false });
    if (wasDraftEdited) void writer.requestWrite();
  }

  function requestLocation(): void {
    const request = fetchLocation(locationProvider, clock);
    locationRequest = request;
    store.setState({ locationStatus: { type: 'searching' } });
    void request.then((location) => {
      if (request !== locationRequest) return;
      store.setState({ locationStatus: location ? { type: 'found', location } : { type: 'unavailable' } });
    });
  }

  settings.store.subscribe(() => {
    const { draft, lastDraft } = store.getState();
    store.setState({ draft: convertToSettingsUnit(draft), lastDraft: lastDraft && convertToSettingsUnit(lastDraft) });
  });

  return {
    store,
    requestLocation,
    waitForLocation: () => locationRequest,
    discardDraft: () => resetDraft(),

    prepareNewTest() {
      if (!store.getState().isDraftEdited) resetDraft();
      requestLocation();
    },

    prepareRepeatedTest() {
      const { lastDraft } = store.getState();
      resetDraft(lastDraft ? buildRepeatedDraft(lastDraft) : undefined);
      requestLocation();
    },

    prepareRetest(session, points) {
      isRetest = true;
      editDraft(buildRetestDraft(session, points, getSettings().unit));
      requestLocation();
    },

    updateDraft(changes) {
      const { draft } = store.getState();
      const isParameterChanged = PARAMETER_FIELDS.some((field) => field in changes && changes[field] !== draft[field]);
      editDraft(isParameterChanged ? { ...changes, presetName: null } : changes);
    },

    updatePoint(slot, changes) {
      const { points } = store.getState().draft;
      editDraft({
        points: points.map((point, slotIndex) => (slotIndex === slot - 1 ? { ...point, ...changes } : point)),
      });
    },

    applyPreset(preset) {
      editDraft({ ...formatParameterFields(preset, getSettings().unit), presetName: preset.name });
    },

    markDraftStarted() {
      const { draft, lastDraft } = store.getState();
      store.setState({ lastDraft: isRetest && lastDraft ? { ...draft, points: lastDraft.points } : draft });
      void writer.requestWrite();
    },

    deleteStoredDraft: (transaction) =>
      writeSetup(transaction, { editedDraft: null, isRetest: false, lastDraft: store.getState().lastDraft }),

    async recognizeMeterNumbers(image, region) {
      try {
        return findMeterNumberCandidates(await textRecognizer.recognizeLines(image, region));
      } catch (cause) {
        throw new AppError({
          code: 'recognitionFailed',
          message: `recognizeLines failed: ${String(cause)}`,
          userMessage: 'The picture could not be read. Retry, or type the number.',
          cause,
        });
      }
    },
  };
}
