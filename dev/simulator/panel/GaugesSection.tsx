import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { GaugeDescriptor } from '../../../src/domain/model';
import { formatCount } from '../../../src/formatting/labels';
import { chooseFile } from '../../browser/chooseFile';
import type { FakeGaugeState } from '../../fakes/FakeGauge';
import type { Simulator } from '../createSimulator';
import { readGaugeTraces } from '../gaugeTraces';
import { NumberInput, Section, TaskButton, Toggle } from './controls';

const REFRESH_INTERVAL_MS = 1_000;

function GaugeFields({ simulator, gauge }: { simulator: Simulator; gauge: GaugeDescriptor }): ReactNode {
  const { gauges, store } = simulator;
  const traces = useStore(store, (state) => state.traces);
  const source = useStore(store, (state) => state.pressureSources[gauge.id]);
  const [state, setState] = useState(() => gauges.getGaugeState(gauge.id));
  const sourceOptions = [
    { label: 'Refill', source: undefined },
    { label: 'No refill', source: 'manual' as const },
    ...traces.map((trace) => ({ label: `Play ${trace.name}`, source: trace })),
  ];

  useEffect(() => {
    const timerId = setInterval(() => setState(gauges.getGaugeState(gauge.id)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [gauges, gauge.id]);

  function updateGauge(changes: Partial<FakeGaugeState>): void {
    gauges.updateGauge(gauge.id, changes);
    setState(gauges.getGaugeState(gauge.id));
  }

  return (
    <fieldset>
      <legend>{gauge.serial}</legend>
      <div className="row">
        <NumberInput
          label="Pressure (kPa)"
          value={Math.round(state.pressurePa / 100) / 10}
          min={0}
          max={100_000}
          step="any"
          onCommit={(kilopascals) => updateGauge({ pressurePa: Math.round(kilopascals * 1000) })}
        />
        <NumberInput
          label="Leak (kPa/min)"
          value={state.leakPaPerMinute / 1000}
          min={-10_000}
          max={10_000}
          step="any"
          onCommit={(kilopascals) => updateGauge({ leakPaPerMinute: Math.round(kilopascals * 1000) })}
        />
        <NumberInput
          label="Battery (%)"
          value={state.batteryPercent}
          min={0}
          max={100}
          onCommit={(batteryPercent) => updateGauge({ batteryPercent })}
        />
      </div>
      <div className="row bottom-aligned">
        <label className="field">
          At Start
          <select
            value={sourceOptions.findIndex((option) => option.source === source)}
            onChange={(event) => gauges.setPressureSource(gauge.id, sourceOptions[event.target.selectedIndex]?.source)}
          >
            {sourceOptions.map(({ label }, index) => (
              <option key={index} value={index}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <Toggle label="Silent" isChecked={state.isSilent} onChange={(isSilent) => updateGauge({ isSilent })} />
        <Toggle
          label="Weak signal"
          isChecked={state.isSignalWeak}
          onChange={(isSignalWeak) => updateGauge({ isSignalWeak })}
        />
      </div>
      {typeof source === 'object' && <p>{source.description}</p>}
    </fieldset>
  );
}

export function GaugesSection({ simulator }: { simulator: Simulator }): ReactNode {
  async function loadTraces(): Promise<string | void> {
    const file = await chooseFile();
    if (!file) return;
    const newTraces = await readGaugeTraces(file);
    simulator.store.setState(({ traces }) => ({ traces: [...traces, ...newTraces] }));
    return `Loaded ${formatCount(newTraces.length, 'trace')}. Choose one under a gauge's "At Start".`;
  }

  return (
    <Section title="Simulated gauges">
      <div className="row">
        <TaskButton label="Load trace file" onRun={loadTraces} />
      </div>
      {simulator.gauges.descriptors.map((gauge) => (
        <GaugeFields key={gauge.id} simulator={simulator} gauge={gauge} />
      ))}
    </Section>
  );
}
