import type { AlertPlayer } from './AlertPlayer';
import type { BluetoothRadio } from './BluetoothRadio';
import type { Clock } from './Clock';
import type { FileStore } from './FileStore';
import type { FileTransfer } from './FileTransfer';
import type { GaugeSource } from './GaugeSource';
import type { LocationProvider } from './LocationProvider';
import type { PhotoSource } from './PhotoSource';
import type { PrinterSink } from './PrinterSink';
import type { ReportRenderer } from './ReportRenderer';
import type { SqlExecutor } from './SqlExecutor';
import type { SystemSettings } from './SystemSettings';
import type { TextRasterizer } from './TextRasterizer';
import type { TextRecognizer } from './TextRecognizer';
import type { WakeLock } from './WakeLock';

/** Everything that an entry point or a test hands to `createServices`. */
export type Dependencies = {
  alertPlayer: AlertPlayer;
  bluetoothRadio: BluetoothRadio;
  clock: Clock;
  createUuid: () => string;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  gaugeSource: GaugeSource;
  locationProvider: LocationProvider;
  /** May reject with an AppError, whose `userMessage` the start-up screen then shows. */
  openDatabase: () => Promise<SqlExecutor>;
  photoSource: PhotoSource;
  printerSink: PrinterSink;
  reportRenderer: ReportRenderer;
  systemSettings: SystemSettings;
  textRasterizer: TextRasterizer;
  textRecognizer: TextRecognizer;
  wakeLock: WakeLock;
};
