import { randomUUID } from 'node:crypto';
import initSqlJs, { type Database } from 'sql.js';
import type { AlertKind } from '../../src/ports/AlertPlayer';
import type { Dependencies } from '../../src/ports/Dependencies';
import { RASTER_LINE_HEIGHT_DOTS } from '../../src/ports/TextRasterizer';
import { createSqlJsExecutor } from '../sqlJsExecutor';
import { FakeBluetoothRadio } from './FakeBluetoothRadio';
import { FakeClock } from './FakeClock';
import { FakeGaugeSource } from './FakeGaugeSource';
import { FakePrinterSink } from './FakePrinterSink';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryFileTransfer } from './MemoryFileTransfer';

export type MemoryDependencies = Dependencies & {
  bluetoothRadio: FakeBluetoothRadio;
  clock: FakeClock;
  fileStore: MemoryFileStore;
  fileTransfer: MemoryFileTransfer;
  gaugeSource: FakeGaugeSource;
  printerSink: FakePrinterSink;
  alertPlayer: { playedAlerts: AlertKind[] };
  wakeLock: { isHeld: boolean };
  /** The database behind `openDatabase`. */
  sqlDatabase: Database;
};

/** Every port in memory, for Node. `databaseBytes` is the contents of an existing database file. */
export async function createMemoryDependencies({
  clock = new FakeClock(),
  databaseBytes,
}: { clock?: FakeClock; databaseBytes?: Uint8Array } = {}): Promise<MemoryDependencies> {
  const sqlDatabase = new (await initSqlJs()).Database(databaseBytes);
  const radio = new FakeBluetoothRadio();
  const fileStore = new MemoryFileStore();
  const playedAlerts: AlertKind[] = [];
  const wakeLock = {
    isHeld: false,
    acquireLock: async (): Promise<void> => void (wakeLock.isHeld = true),
    releaseLock: async (): Promise<void> => void (wakeLock.isHeld = false),
  };
  return {
    alertPlayer: { playedAlerts, playAlert: (kind) => void playedAlerts.push(kind) },
    bluetoothRadio: radio,
    clock,
    createUuid: () => randomUUID(),
    fileStore,
    fileTransfer: new MemoryFileTransfer(fileStore),
    gaugeSource: new FakeGaugeSource({ clock, radio }),
    locationProvider: {
      requestPermission: async () => true,
      getCurrentLocation: async () => ({ latitude: 52.52, longitude: 13.405, accuracyMeters: 8 }),
    },
    openDatabase: async () => createSqlJsExecutor(sqlDatabase),
    photoSource: {
      async acquirePhoto(_origin, path) {
        // The JPEG start and end markers around a payload that differs for every photo.
        await fileStore.writeFile(path, Uint8Array.of(0xff, 0xd8, 0xff, ...new TextEncoder().encode(path), 0xff, 0xd9));
        return 'stored';
      },
    },
    printerSink: new FakePrinterSink({ clock, radio }),
    reportRenderer: {
      async renderReport(html, path) {
        await fileStore.writeFile(path, new TextEncoder().encode(html));
        return { extension: 'html', mimeType: 'text/html' };
      },
    },
    sqlDatabase,
    systemSettings: { openBluetoothSettings: async () => {}, openAppSettings: async () => {} },
    textRasterizer: {
      rasterizeText: async (_text, width) => ({
        width,
        height: RASTER_LINE_HEIGHT_DOTS,
        data: new Uint8Array(4 * width * RASTER_LINE_HEIGHT_DOTS).fill(0xff),
      }),
    },
    textRecognizer: { recognizeLines: async () => ['A1234567'] },
    wakeLock,
  };
}
