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
    return createdServices;
  });

  async function addSampleRecords(options: SampleOptions): Promise<number> {
    const { records, session } = await services;
    const freeCount = MAX_RECORD_COUNT - records.store.getState().recordCount - session.store.getState().points.length;
    const recordCount = Math.max(0, Math.min(options.recordCount, freeCount));
    const photo = await encodePhoto(store.getState().cameraScene.picture);
    const photoBytes = new Uint8Array(await photo.arrayBuffer());
    // Ids derive from the seed, so each call needs its own.
    const seed = Math.floor(Math.random() * 2 ** 31);
    const database = createDatabase(await openDatabase());
    try {
      await insertSampleRecords({ clock, database, fileStore }, { seed, photoBytes, ...options, recordCount });
    } finally {
      await records.reloadRecords();
    }
    return recordCount;
  }

  return { services, store, gauges, printerSink, fileStore, addSampleRecords };
}
