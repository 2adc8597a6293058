import { createMemoryDependencies, type MemoryDependencies } from '../../dev/fakes/createMemoryDependencies';
import type { FakeGaugeState } from '../../dev/fakes/FakeGauge';
import { createServices } from '../../src/app/createServices';
import { SLOTS } from '../../src/domain/limits';
import { getSamples } from '../../src/domain/measurement/progress';
import type { SetupDraft } from '../../src/domain/setupDraft';
import type { Dependencies } from '../../src/ports/Dependencies';
import type { Services } from '../../src/services/Services';
import { createAppProcess, waitForever, type OperationHook } from './appProcess';

/** Setup fields as typed, and the slots to select (all by default). */
type TestInput = Partial<Pick<SetupDraft, 'site' | 'meterNumber' | 'target' | 'holdMinutes' | 'allowedDrop'>> & {
  slots?: number[];
};

/** The real services on sql.js and the memory fakes. Time moves only in the helpers. */
class TestApp {
  /** The fakes. They outlive `restartApp`. */
  readonly dependencies: MemoryDependencies;
  /** `restartApp` replaces this object. */
  services!: Services;
  /** The name of a database operation is its SQL; that of a file operation is the port's method name. */
  beforeOperation: OperationHook | null = null;
  private appProcess!: ReturnType<typeof createAppProcess>;
  private pendingAdvance = Promise.resolve();

  constructor(dependencies: MemoryDependencies) {
    this.dependencies = dependencies;
  }

  async launchApp() {
    this.appProcess = createAppProcess(this.dependencies, (operationName) => this.beforeOperation?.(operationName));
    this.services = await createServices(this.appProcess.dependencies);
  }

  /** Stops the app as a crash does. Its stores keep their last state. */
  crashApp() {
    this.appProcess.killProcess();
  }

  /** Crashes the app and starts it on the same data. The gauges deliver readings again after one second. */
  async restartApp() {
    this.crashApp();
    await this.pendingAdvance;
    const { gaugeSource, openDatabase, wakeLock } = this.dependencies;
    const connection = await openDatabase();
    // What the end of the process does to the connection. ROLLBACK fails if no transaction is open.
    await connection.executeSql('ROLLBACK').catch(() => {});
    await connection.executeSql('PRAGMA foreign_keys = OFF');
    await wakeLock.releaseLock();
    for (const status of this.services.gauges.store.getState().slots) {
      if (status) void gaugeSource.disconnectGauge(status.gauge.id);
    }
    await this.launchApp();
  }

  /** Never resolves if the app crashes meanwhile, so that the calling scenario ends with it. */
  async advanceTime(durationMs: number) {
    const { isAlive } = this.appProcess;
    if (isAlive()) await (this.pendingAdvance = this.dependencies.clock.advanceTime(durationMs));
    if (!isAlive()) await waitForever();
  }

  /** Assigns the first fake gauges to slots 1 to `gaugeCount`, each tight at 500 kPa, and waits for their readings. */
  async connectGauges(gaugeCount = 5) {
    for (const descriptor of this.dependencies.gaugeSource.descriptors.slice(0, gaugeCount)) {
      this.dependencies.gaugeSource.updateGauge(descriptor.id, { pressurePa: 500_000, leakPaPerMinute: 0 });
      await this.services.gauges.assignGauge(descriptor);
    }
    await this.advanceTime(1_000);
  }

  getGaugeId(slot: number) {
    return this.services.gauges.store.getState().slots[slot - 1]!.gauge.id;
  }

  updateGauge(slot: number, changes: Partial<FakeGaugeState>) {
    this.dependencies.gaugeSource.updateGauge(this.getGaugeId(slot), changes);
  }

  getSessionState() {
    return this.services.session.store.getState();
  }

  /** The running or unsaved test, in the shape of a saved one. */
  getUnsavedTest() {
    const { session, photos, points } = this.getSessionState();
    const measurements = points.map(({ point, progress }) => ({
      ...point,
      ...progress.outcome,
      samples: getSamples(progress),
    }));
    return { session, photos, measurements };
  }

  async startTest({ slots, ...fields }: TestInput = {}) {
    const { session, setup } = this.services;
    setup.prepareNewTest();
    setup.updateDraft({ site: 'Mill Road 4', ...fields });
    if (slots) for (const slot of SLOTS) setup.updatePoint(slot, { isSelected: slots.includes(slot) });
    await session.startSession();
  }

  /** Advances time until every point has a verdict. */
  async finishTest() {
    const timeoutMs = (this.getSessionState().session!.holdMinutes + 3) * 60_000;
    for (let elapsedMs = 0; this.getSessionState().phase === 'running'; elapsedMs += 1_000) {
      if (elapsedMs > timeoutMs) throw new Error(`The test is still running after timeoutMs=${timeoutMs}`);
      await this.advanceTime(1_000);
    }
  }

  /** Runs a test up to Result. */
  async runTest(input?: TestInput) {
    await this.startTest(input);
    await this.finishTest();
  }

  /** Runs and saves a test, and returns it as stored. */
  async runAndSaveTest({
    photoCount = 0,
    notes = '',
    ...input
  }: TestInput & { photoCount?: number; notes?: string } = {}) {
    await this.runTest(input);
    const { records, session } = this.services;
    const sessionId = this.getSessionState().session!.id;
    for (let index = 0; index < photoCount; index++) await session.addPhoto('camera');
    session.updateNotes(notes);
    await session.saveSession();
    return (await records.getSessionDetail(sessionId))!;
  }

  /** Every saved test, newest first. */
  async readSavedTests() {
    const { records } = this.services;
    await records.loadRecords();
    const sessionIds = new Set(records.store.getState().records.map(({ session }) => session.id));
    return Promise.all([...sessionIds].map(async (sessionId) => (await records.getSessionDetail(sessionId))!));
  }

  /** Runs a statement directly, bypassing the services and `beforeOperation`. */
  async executeSql(sql: string) {
    return (await this.dependencies.openDatabase()).executeSql(sql);
  }
}

export type { TestApp };

/** `overrides` replaces ports. To start on existing data, pass a prepared result of `createMemoryDependencies`. */
export async function createTestApp(overrides: Partial<Dependencies> = {}) {
  const defaults = 'sqlDatabase' in overrides ? {} : await createMemoryDependencies();
  const app = new TestApp({ ...defaults, ...overrides } as MemoryDependencies);
  await app.launchApp();
  return app;
}
