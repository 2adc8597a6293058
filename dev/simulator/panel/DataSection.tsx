import { useState, type ReactNode } from 'react';
import { MAX_HOLD_MINUTES, MAX_PHOTO_COUNT, MAX_RECORD_COUNT } from '../../../src/domain/limits';
import { formatCount } from '../../../src/formatting/labels';
import type { Simulator } from '../createSimulator';
import { requestFreshInstall } from '../installation';
import { NumberInput, Section, TaskButton } from './controls';

const SAMPLE_FIELDS = [
  { name: 'recordCount', label: 'Record count', min: 1, max: MAX_RECORD_COUNT },
  { name: 'holdMinutes', label: 'Minutes each', min: 1, max: MAX_HOLD_MINUTES },
  { name: 'photosPerTest', label: 'Photos per test', min: 0, max: MAX_PHOTO_COUNT },
] as const;

export function DataSection({ simulator }: { simulator: Simulator }): ReactNode {
  const [options, setOptions] = useState({ recordCount: 10, holdMinutes: 1, photosPerTest: 0 });
  const [isConfirming, setIsConfirming] = useState(false);

  async function addRecords(): Promise<string> {
    const addedCount = await simulator.addSampleRecords(options);
    return `Added ${addedCount} of ${formatCount(options.recordCount, 'record')}. The app stores at most ${MAX_RECORD_COUNT}.`;
  }

  return (
    <Section title="Stored data">
      <div className="row">
        {SAMPLE_FIELDS.map(({ name, ...field }) => (
          <NumberInput
            key={name}
            {...field}
            value={options[name]}
            onCommit={(value) => setOptions({ ...options, [name]: value })}
          />
        ))}
      </div>
      <div className="row">
        <TaskButton label="Add sample records" onRun={addRecords} />
        <button aria-expanded={isConfirming} onClick={() => setIsConfirming(true)}>
          Fresh install
        </button>
      </div>
      {isConfirming && (
        <>
          <p role="alert">This erases all records, photos, settings and paired devices in this browser.</p>
          <div className="row">
            <button onClick={requestFreshInstall}>Erase everything</button>
            <button autoFocus onClick={() => setIsConfirming(false)}>
              Keep the data
            </button>
          </div>
        </>
      )}
    </Section>
  );
}
