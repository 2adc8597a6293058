import type { GaugeDescriptor } from '../../src/domain/model';
import type { FakeGaugeState } from '../fakes/FakeGauge';
import type { FakeGaugeSource } from '../fakes/FakeGaugeSource';
import type { GaugeTrace, SimulatorStore } from './simulatorStore';

type PressureSource = 'manual' | GaugeTrace | undefined;

export type GaugeControls = {
  readonly descriptors: readonly GaugeDescriptor[];
  getGaugeState(gaugeId: string): FakeGaugeState;
  /** A change of `pressurePa` or `leakPaPerMinute` makes the gauge's pressure source `manual`. */
  updateGauge(gaugeId: string, changes: Partial<FakeGaugeState>): void;
  /** A trace shows its first pressure until a test starts. Without a source the gauge is refilled at Start. */
  setPressureSource(gaugeId: string, source: PressureSource): void;
  /** Refills each gauge without a pressure source to `targetPa`, and starts each trace from its beginning. */
  prepareTest(targetPa: number): void;
};

export function createGaugeControls(gaugeSource: FakeGaugeSource, store: SimulatorStore): GaugeControls {
  function setPressureSource(gaugeId: string, source: PressureSource): void {
    const firstReading = typeof source === 'object' ? source.readings[0] : undefined;
    const { pressurePa } = gaugeSource.getGaugeState(gaugeId);
    // Setting the pressure also ends a trace that is playing.
    gaugeSource.updateGauge(
      gaugeId,
      firstReading ? { pressurePa: firstReading[1], leakPaPerMinute: 0 } : { pressurePa },
    );
    store.setState(({ pressureSources }) => ({ pressureSources: { ...pressureSources, [gaugeId]: source } }));
  }

  return {
    descriptors: gaugeSource.descriptors,
    getGaugeState: (gaugeId) => gaugeSource.getGaugeState(gaugeId),
    setPressureSource,
    updateGauge(gaugeId, changes) {
      gaugeSource.updateGauge(gaugeId, changes);
      if ('pressurePa' in changes || 'leakPaPerMinute' in changes) setPressureSource(gaugeId, 'manual');
    },
    prepareTest(targetPa) {
      for (const { id } of gaugeSource.descriptors) {
        const source = store.getState().pressureSources[id];
        if (!source) gaugeSource.updateGauge(id, { pressurePa: targetPa });
        else if (source !== 'manual') gaugeSource.playTrace(id, source.readings);
      }
    },
  };
}
