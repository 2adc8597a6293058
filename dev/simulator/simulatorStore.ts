import { createStore, type StoreApi } from 'zustand/vanilla';
import { createCameraScene, drawMeterLabel, type CameraScene } from '../camera/cameraScene';
import type { TraceReading } from '../fakes/FakeGauge';

const NO_FAULTS = {
  isBluetoothOff: false,
  isPrinterOff: false,
  isPaperOut: false,
  isLocationFixMissing: false,
  isBluetoothDenied: false,
  isLocationDenied: false,
  isCameraDenied: false,
  isGalleryDenied: false,
};
export type FaultName = keyof typeof NO_FAULTS;

export type GaugeTrace = { name: string; description: string; readings: readonly TraceReading[] };

type SimulatorState = Record<FaultName, boolean> & {
  isPanelExpanded: boolean;
  timeScale: number;
  cameraScene: CameraScene;
  traces: readonly GaugeTrace[];
  /** By gauge id: what sets the pressure instead of the refill at Start. */
  pressureSources: Readonly<Record<string, 'manual' | GaugeTrace | undefined>>;
  /** The print jobs in the preview, newest first. `jobNumber` starts at 1. */
  slips: readonly { jobNumber: number; jobBytes: Uint8Array }[];
  reportHtml: string | null;
  readBackRequest: { fileName: string; submitFile: (file: File | null) => void } | null;
};

/** The panel and tests write to this store; the fakes and browser adapters follow it. */
export type SimulatorStore = StoreApi<SimulatorState>;

export function createSimulatorStore(): SimulatorStore {
  return createStore<SimulatorState>(() => ({
    ...NO_FAULTS,
    isPanelExpanded: false,
    timeScale: 1,
    cameraScene: createCameraScene(drawMeterLabel()),
    traces: [],
    pressureSources: {},
    slips: [],
    reportHtml: null,
    readBackRequest: null,
  }));
}
