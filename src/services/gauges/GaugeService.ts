import type { StoreApi } from 'zustand/vanilla';
import type { Gauge, GaugeDescriptor, GaugeDetails } from '../../domain/model';
import type { BluetoothState } from '../../ports/BluetoothRadio';
import type { ScanState } from '../scanRunner';

/** `connecting` lasts from assignment, start-up or Reconnect until the first reading or the link timeout. */
export type LinkState = 'connecting' | 'connected' | 'weak' | 'lost';

export type SlotStatus = {
  gauge: Gauge;
  linkState: LinkState;
  rssiDbm: number | null;
  /** The latest reading. Null unless `linkState` is `connected` or `weak`. */
  pressurePa: number | null;
};

/** A gauge without a slot, with `serial` replaced by a known `labelSerial`. */
export type GaugeScanResult = { gauge: GaugeDescriptor; rssiDbm: number };

export type GaugesState = ScanState<GaugeScanResult> & {
  bluetoothState: BluetoothState;
  /** Five entries, by slot index. An entry keeps its identity until one of its values changes. */
  slots: readonly (SlotStatus | null)[];
};

export interface GaugeService {
  readonly store: StoreApi<GaugesState>;
  requestBluetoothAccess(): Promise<void>;
  scanGauges(): Promise<void>;
  /** Ends a scan and clears its results. */
  closeScan(): void;
  /** Takes the lowest free slot and connects in the background. Rejects with code `slotsFull`. */
  assignGauge(gauge: GaugeDescriptor): Promise<void>;
  /** Rejects with code `gaugeInUse` while the gauge is part of a running test. */
  forgetGauge(gaugeId: string): Promise<void>;
  reconnectGauge(gaugeId: string): void;
  updateGaugeDetails(gaugeId: string, details: GaugeDetails): Promise<void>;
  /** Reads the gauges' details from the database again, after a restore. */
  reloadGauges(): Promise<void>;
}
