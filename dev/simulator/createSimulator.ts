import { createServices } from '../../src/app/createServices';
import { MAX_RECORD_COUNT } from '../../src/domain/limits';
import type { FileStore } from '../../src/ports/FileStore';
import type { Services } from '../../src/services/Services';
import { createDatabase } from '../../src/storage/database';
import { encodePhoto } from '../browser/images';
import { shareConnection } from '../browser/sharedConnection';
import type { FakePrinterSink } from '../fakes/FakePrinterSink';
import { insertSampleRecords, type SampleOptions } from '../sampleRecords';
import { createGaugeControls, type GaugeControls } from './gaugeControls';
import { assignDevicesOnFirstLoad, openInstallation } from './installation';
import { createSimulatedDevices } from './simulatedDevices';
import { createSimulatorStore, type SimulatorStore } from './simulatorStore';

export type Simulator = {
  services: Promise<Services>;
  store: SimulatorStore;
  gauges: GaugeControls;
  printerSink: FakePrinterSink;
  fileStore: FileStore;
  /** Stops at the record cap, leaving room for an unsaved test. Resolves to the number of records added. */
  addSampleRecords(options: SampleOptions): Promise<number>;
};

/** Starts the app's services on the fakes and browser adapters. */
export function createSimulator(): Simulator {
  const store = createSimulatorStore();
  const devices = createSimulatedDevices(store);
  const { clock, fileStore, gaugeSource, printerSink } = devices;
  const gauges = createGaugeControls(gaugeSource, store);
  const connectionFactory = openInstallation(fileStore).then(shareConnection);
  const openDatabase = () => connectionFactory.then((createConnection) => createConnection());

  const services = createServices({ ...devices, openDatabase }).then(async (createdServices) => {
    await assignDevicesOnFirstLoad(createdServices, gauges.descriptors, printerSink.printer);
    createdServices.session.store.subscribe(({ phase, session }, previousState) => {
      if (session && phase === 'running' && previousState.phase !== 'running') gauges.prepareTest(session.targetPa);
    });
    // The read-back prompt is not modal, so the app's Cancel button has to end it too.
    function cancelTask(): void {
      createdServices.tasks.cancelTask();
      store.getState().readBackRequest?.submitFile(null);
    }
    return { ...createdServices, tasks: { ...createdServices.tasks, cancelTask } };
  });

  async function addSampleRecords(options: SampleOptions): Promise<number> {
    const { records, session, tasks } = await services;
    const initialCount = records.store.getState().recordCount;
    const freeCount = MAX_RECORD_COUNT - initialCount - session.store.getState().points.length;
    const recordCount = Math.max(0, Math.min(options.recordCount, freeCount));
    const photo = await encodePhoto(store.getState().cameraScene.picture);
    const photoBytes = new Uint8Array(await photo.arrayBuffer());
    // Ids derive from the seed, so each call needs its own.
    const seed = Math.floor(Math.random() * 2 ** 31);
    const database = createDatabase(await openDatabase());
    const label = 'Adding sample records';
    // A task waits for the start-up cleanup, which would delete photos that no record refers to yet.
    await tasks.runTask(label, ({ reportProgress }) => {
      const onProgress = (fraction: number): Promise<void> => reportProgress({ label, fraction });
      const dependencies = { clock, database, fileStore, onProgress };
      return insertSampleRecords(dependencies, { seed, photoBytes, ...options, recordCount }).finally(() =>
        records.reloadRecords(),
      );
    });
    return records.store.getState().recordCount - initialCount;
  }

  return { services, store, gauges, printerSink, fileStore, addSampleRecords };
}
