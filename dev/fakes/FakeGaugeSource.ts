import type { GaugeDescriptor } from '../../src/domain/model';
import type { GaugeEvent, GaugeSource } from '../../src/ports/GaugeSource';
import { FakeGauge, RESOLUTION_PA, type FakeGaugeState, type TraceReading } from './FakeGauge';
import { simulateScan, type FakeRadioDependencies } from './simulateScan';

/** At the default 5 kPa in 1 minute, the third and the fifth gauge fail and the others pass. */
const GAUGE_PROFILES = [
  { leakPaPerMinute: 0, batteryPercent: 82, temperatureCelsius: null },
  { leakPaPerMinute: 1_200, batteryPercent: 96, temperatureCelsius: 18.5 },
  { leakPaPerMinute: 12_000, batteryPercent: 64, temperatureCelsius: null },
  { leakPaPerMinute: 0, batteryPercent: 71, temperatureCelsius: 21 },
  { leakPaPerMinute: 7_800, batteryPercent: 48, temperatureCelsius: null },
  { leakPaPerMinute: 0, batteryPercent: 100, temperatureCelsius: null },
].map((state, index) => ({
  state: { ...state, pressurePa: 500_000, isSilent: false, isSignalWeak: false },
  descriptor: {
    id: `C4:7F:51:0A:22:${10 + index}`,
    modelName: 'Simulated gauge',
    serial: `WM00${12345 + index}`,
    isSerialReported: true,
    resolutionPa: RESOLUTION_PA,
  },
}));

export const FAKE_GAUGE_DESCRIPTORS: readonly GaugeDescriptor[] = GAUGE_PROFILES.map(({ descriptor }) => descriptor);

/** Six gauges at 500 kPa. A connection opens at once, and its first reading follows after one second. */
export class FakeGaugeSource implements GaugeSource {
  readonly descriptors = FAKE_GAUGE_DESCRIPTORS;
  private readonly dependencies: FakeRadioDependencies;
  private readonly gauges = new Map<string, FakeGauge>();
  private readonly listeners = new Set<(event: GaugeEvent) => void>();

  constructor(dependencies: FakeRadioDependencies) {
    this.dependencies = dependencies;
    for (const { descriptor, state } of GAUGE_PROFILES) {
      this.gauges.set(descriptor.id, new FakeGauge(descriptor.id, dependencies.clock, state));
    }
    dependencies.radio.subscribeToState((state) => {
      if (state !== 'on') this.gauges.forEach((gauge) => gauge.dropConnection());
    });
  }

  getGaugeState(gaugeId: string): FakeGaugeState {
    return this.getGauge(gaugeId).getState();
  }

  /** The changes show in the next reading. */
  updateGauge(gaugeId: string, changes: Partial<FakeGaugeState>): void {
    this.getGauge(gaugeId).updateState(changes);
  }

  playTrace(gaugeId: string, readings: readonly TraceReading[]): void {
    this.getGauge(gaugeId).playTrace(readings);
  }

  scanGauges(onFound: (gauge: GaugeDescriptor, rssiDbm: number) => void, signal: AbortSignal): Promise<void> {
    return simulateScan(this.dependencies, signal, () => {
      for (const descriptor of this.descriptors) onFound(descriptor, this.getGauge(descriptor.id).getRssiDbm());
    });
  }

  async connectGauge({ id }: GaugeDescriptor): Promise<void> {
    const radioState = this.dependencies.radio.getState();
    if (radioState !== 'on') throw new Error(`Cannot connect gaugeId=${id} while radioState=${radioState}`);
    this.getGauge(id).openConnection((event) => this.listeners.forEach((listener) => listener(event)));
  }

  async disconnectGauge(gaugeId: string): Promise<void> {
    this.gauges.get(gaugeId)?.closeConnection();
  }

  subscribeToEvents(listener: (event: GaugeEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private getGauge(gaugeId: string): FakeGauge {
    const gauge = this.gauges.get(gaugeId);
    if (!gauge) throw new Error(`Unknown gaugeId=${gaugeId}`);
    return gauge;
  }
}
