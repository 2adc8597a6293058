import { createMemoryDependencies } from '../../dev/fakes/createMemoryDependencies';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { AppError } from '../../src/domain/AppError';
import type { Services } from '../../src/services/Services';
import { expectNoOrphanedFiles, expectStorageInvariants } from './storageInvariants';
import { createTestApp, type TestApp } from './testApp';

export const FAULT_MODES = ['error', 'crash'] as const;

type FaultedRun<Fixture> = {
  fixture: Fixture;
  /** How `runAction` ended. `resolved` means that the user was told of success. */
  ending: 'resolved' | 'rejected' | 'crashed';
  /** The services that ran the action. After a crash their stores show what was last on screen. */
  faultedServices: Services;
};

type FaultScenario<Fixture> = {
  /** Runs once, without faults. Every run starts a new app on a copy of the resulting database and files. */
  prepareData(app: TestApp): Promise<Fixture>;
  /** The user's action. It may reject only with an AppError. */
  runAction(app: TestApp, fixture: Fixture): Promise<unknown>;
  /** Must not change data. Runs after the restart and, unless the app crashed, also before it. */
  verifyState(app: TestApp, run: FaultedRun<Fixture>): Promise<void>;
  /** Runs last, without faults, to show that the user can carry on. */
  verifyRetry?(app: TestApp, run: FaultedRun<Fixture>): Promise<void>;
};

/**
 * Fails the Nth database or file operation of `scenario.runAction` for N = 1, 2, … until a run ends without a fault.
 * Each run is followed by a restart and by the storage invariants. Returns the names of the operations that failed.
 */
export async function injectEveryFault<Fixture>(mode: (typeof FAULT_MODES)[number], scenario: FaultScenario<Fixture>) {
  const templateApp = await createTestApp();
  const fixture = await scenario.prepareData(templateApp);
  await templateApp.advanceTime(0);
  const template = templateApp.dependencies;
  const databaseBytes = template.sqlDatabase.export();
  const failedOperationNames: string[] = [];

  async function runWithFault(app: TestApp, faultNumber: number) {
    let operationCount = 0;
    const crash = new Promise<'crashed'>((resolve) => {
      app.beforeOperation = (operationName) => {
        if (++operationCount !== faultNumber) return;
        failedOperationNames.push(operationName);
        if (mode === 'error') throw new Error('disk I/O error');
        app.crashApp();
        resolve('crashed');
      };
    });
    const action = scenario.runAction(app, fixture).then(
      () => 'resolved' as const,
      (error) => (error instanceof AppError ? ('rejected' as const) : Promise.reject(error)),
    );
    const run = { fixture, ending: await Promise.race([action, crash]), faultedServices: app.services };
    // Background writes that the action left behind are exposed to the fault too.
    const hasCrashed = (await Promise.race([app.dependencies.clock.advanceTime(0), crash])) === 'crashed';
    app.beforeOperation = null;

    if (!hasCrashed) {
      await expectStorageInvariants(app);
      await scenario.verifyState(app, run);
    }
    await app.restartApp();
    await app.advanceTime(1_000);
    await expectStorageInvariants(app);
    await expectNoOrphanedFiles(app);
    await scenario.verifyState(app, run);
    await scenario.verifyRetry?.(app, run);
  }

  for (let faultNumber = 1; faultNumber === failedOperationNames.length + 1; faultNumber++) {
    const clock = new FakeClock({ wallTimeMs: template.clock.getWallTimeMs() });
    const dependencies = await createMemoryDependencies({ clock, databaseBytes: databaseBytes.slice() });
    template.fileStore.files.forEach((bytes, path) => dependencies.fileStore.files.set(path, bytes));
    try {
      await runWithFault(await createTestApp(dependencies), faultNumber);
    } catch (cause) {
      const operationName = failedOperationNames[faultNumber - 1] ?? 'none';
      throw new Error(`mode=${mode} faultNumber=${faultNumber} operationName=${operationName}\n${cause}`, { cause });
    } finally {
      dependencies.sqlDatabase.close();
    }
  }
  return failedOperationNames;
}
