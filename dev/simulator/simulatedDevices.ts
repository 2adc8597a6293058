import { createAlertPlayer } from '../../src/adapters/alertPlayer';
import { createSystemClock } from '../../src/adapters/systemClock';
import type { Dependencies } from '../../src/ports/Dependencies';
import { createCanvasTextRasterizer } from '../browser/canvasTextRasterizer';
import { createDownloadTransfer } from '../browser/downloadTransfer';
import { chooseImage, encodePhoto } from '../browser/images';
import { createOpfsFileStore, type BlobFileStore } from '../browser/opfsFileStore';
import { createTesseractRecognizer } from '../browser/tesseractRecognizer';
import { FakeBluetoothRadio } from '../fakes/FakeBluetoothRadio';
import { FakeGaugeSource } from '../fakes/FakeGaugeSource';
import { FakePrinterSink } from '../fakes/FakePrinterSink';
import { ScaledClock } from '../ScaledClock';
import type { SimulatorStore } from './simulatorStore';

type SimulatedDevices = Omit<Dependencies, 'openDatabase'> & {
  fileStore: BlobFileStore;
  gaugeSource: FakeGaugeSource;
  printerSink: FakePrinterSink;
};

const SIMULATED_LOCATION = { latitude: 52.011577, longitude: 4.357068, accuracyMeters: 8 };
const MAX_PREVIEWED_SLIP_COUNT = 20;

/** Creates every port except the database, each following the switches in `store`. */
export function createSimulatedDevices(store: SimulatorStore): SimulatedDevices {
  const clock = new ScaledClock(createSystemClock());
  const radio = new FakeBluetoothRadio();
  const fileStore = createOpfsFileStore();
  const printerSink = new FakePrinterSink({ clock, radio, onJob: previewSlip });

  function previewSlip(jobBytes: Uint8Array): void {
    const slip = { jobNumber: printerSink.jobs.length, jobBytes };
    store.setState(({ slips }) => ({ slips: [slip, ...slips].slice(0, MAX_PREVIEWED_SLIP_COUNT), reportHtml: null }));
  }

  async function requestDownloadedFile(fileName: string): Promise<File | null> {
    const file = await new Promise<File | null>((submitFile) =>
      store.setState({ readBackRequest: { fileName, submitFile } }),
    );
    store.setState({ readBackRequest: null });
    return file;
  }

  const expandPanel = async (): Promise<void> => store.setState({ isPanelExpanded: true });

  store.subscribe((state) => {
    const radioState = state.isBluetoothDenied ? 'unauthorized' : state.isBluetoothOff ? 'off' : 'on';
    if (radioState !== radio.getState()) radio.setState(radioState);
    printerSink.setPowered(!state.isPrinterOff);
    printerSink.setPaperLoaded(!state.isPaperOut);
    clock.setSpeed(state.timeScale);
  });

  return {
    alertPlayer: createAlertPlayer(),
    bluetoothRadio: radio,
    clock,
    createUuid: () => crypto.randomUUID(),
    fileStore,
    fileTransfer: createDownloadTransfer({ fileStore, requestDownloadedFile }),
    gaugeSource: new FakeGaugeSource({ clock, radio }),
    locationProvider: {
      requestPermission: async () => !store.getState().isLocationDenied,
      getCurrentLocation: () =>
        new Promise((resolve) => {
          if (!store.getState().isLocationFixMissing) resolve(SIMULATED_LOCATION);
        }),
    },
    photoSource: {
      async acquirePhoto(origin, path) {
        const { isCameraDenied, isGalleryDenied, cameraScene } = store.getState();
        if (origin === 'camera' ? isCameraDenied : isGalleryDenied) return 'permissionDenied';
        const image = origin === 'camera' ? cameraScene.picture : await chooseImage();
        if (!image) return 'cancelled';
        await fileStore.writeBlob(path, await encodePhoto(image));
        return 'stored';
      },
    },
    printerSink,
    reportRenderer: {
      // A page cannot obtain a PDF from the browser; the panel's preview leads to the print dialog instead.
      async renderReport(html, path) {
        await fileStore.writeBlob(path, new Blob([html]));
        store.setState({ reportHtml: html, slips: [] });
        return { extension: 'html', mimeType: 'text/html' };
      },
    },
    systemSettings: { openBluetoothSettings: expandPanel, openAppSettings: expandPanel },
    textRasterizer: createCanvasTextRasterizer(),
    textRecognizer: createTesseractRecognizer(),
    // ScaledClock catches up after the tab was throttled, so there is nothing to keep awake.
    wakeLock: { acquireLock: async () => {}, releaseLock: async () => {} },
  };
}
