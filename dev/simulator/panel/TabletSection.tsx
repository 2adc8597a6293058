import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaultName, SimulatorStore } from '../simulatorStore';
import { Section, Toggle } from './controls';

const TIME_SCALES = [1, 5, 10, 60];

const FAULT_LABELS: Record<FaultName, string> = {
  isBluetoothOff: 'Bluetooth off',
  isBluetoothDenied: 'Deny Bluetooth',
  isLocationFixMissing: 'No GPS fix',
  isLocationDenied: 'Deny location',
  isPrinterOff: 'Printer off',
  isCameraDenied: 'Deny camera',
  isPaperOut: 'Paper out',
  isGalleryDenied: 'Deny gallery',
};

export function TabletSection({ store }: { store: SimulatorStore }): ReactNode {
  const state = useStore(store);
  return (
    <Section title="Time and faults">
      <div className="row" role="group" aria-label="Time speed">
        Time speed
        {TIME_SCALES.map((timeScale) => (
          <button
            key={timeScale}
            aria-pressed={timeScale === state.timeScale}
            onClick={() => store.setState({ timeScale })}
          >
            {timeScale}×
          </button>
        ))}
      </div>
      <div className="columns">
        {(Object.keys(FAULT_LABELS) as FaultName[]).map((name) => (
          <Toggle
            key={name}
            label={FAULT_LABELS[name]}
            isChecked={state[name]}
            onChange={(isChecked) => store.setState({ [name]: isChecked })}
          />
        ))}
      </div>
    </Section>
  );
}
