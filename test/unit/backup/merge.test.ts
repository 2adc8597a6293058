import * as fc from 'fast-check';
import type { Edit, Gauge, Measurement, Session } from '../../../src/domain/model';
import { mergeGauges, mergeSession } from '../../../src/storage/backup/merge';

const INITIAL_VERSION = {
  session: { id: 'session', site: 'Site', notes: '' } as Session,
  measurements: [{ id: 'point', label: 'Label', dropPa: 9_000 } as Measurement],
  edits: [] as Edit[],
};
type Version = typeof INITIAL_VERSION;

/** The new text is also the id of the Edit. */
function applyEdit(version: Version, field: 'site' | 'notes' | 'label', text: string, editedAt: number): Version {
  const measurementId = field === 'label' ? 'point' : null;
  const edits = [...version.edits, { id: text, measurementId, field, newValue: text, editedAt } as Edit];
  return field === 'label'
    ? { ...version, edits, measurements: [{ ...version.measurements[0]!, label: text }] }
    : { ...version, edits, session: { ...version.session, [field]: text } };
}

function applyMerge(local: Version, incoming: Version): Version {
  const { session, updatedMeasurements, addedEdits } = mergeSession(local, incoming);
  return {
    session,
    measurements: [updatedMeasurements[0] ?? local.measurements[0]!],
    edits: [...local.edits, ...addedEdits],
  };
}

test('after any sequence of edits and restores on three tablets, each field shows the latest edit in its history', () => {
  const step = fc.record({
    tabletIndex: fc.nat(2),
    action: fc.constantFrom('site', 'notes', 'label', 'restore', 'restore'),
    backupIndex: fc.nat(),
  });
  const property = fc.property(fc.array(step, { minLength: 20, maxLength: 40 }), (steps) => {
    const tablets = [INITIAL_VERSION, INITIAL_VERSION, INITIAL_VERSION];
    const backups = [INITIAL_VERSION];
    steps.forEach(({ tabletIndex, action, backupIndex }, time) => {
      const local = tablets[tabletIndex]!;
      const version =
        action === 'restore'
          ? applyMerge(local, backups[backupIndex % backups.length]!)
          : applyEdit(local, action, `Text ${time}`, time);
      backups.push((tablets[tabletIndex] = version));
    });
    const unitedVersion = tablets.reduce(applyMerge);
    expect(unitedVersion.edits).toHaveLength(steps.filter(({ action }) => action !== 'restore').length);
    for (const { session, measurements, edits } of [...tablets, unitedVersion]) {
      const latestTexts = [...edits]
        .sort((left, right) => left.editedAt - right.editedAt)
        .map((edit) => [edit.field, edit.newValue]);
      expect({ site: session.site, notes: session.notes, label: measurements[0]!.label }).toEqual({
        site: 'Site',
        notes: '',
        label: 'Label',
        ...Object.fromEntries(latestTexts),
      });
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('an edit made on top of another wins although its clock was behind', () => {
  const earlierVersion = applyEdit(INITIAL_VERSION, 'site', 'First', 2_000);
  const laterVersion = applyEdit(earlierVersion, 'site', 'Second', 1_000);
  expect(applyMerge(earlierVersion, laterVersion).session.site).toBe('Second');
  expect(applyMerge(laterVersion, earlierVersion).session.site).toBe('Second');
});

test('a measured value in the backup never replaces the local one', () => {
  const incoming = applyEdit(INITIAL_VERSION, 'label', 'Flat 2', 1);
  incoming.measurements[0]!.dropPa = 0;
  expect(applyMerge(INITIAL_VERSION, incoming).measurements).toEqual([{ id: 'point', label: 'Flat 2', dropPa: 9_000 }]);
});

describe('gauge details', () => {
  const localGauge = {
    id: 'a',
    modelName: 'Model',
    serial: 'WM1',
    isSerialReported: true,
    slot: 3,
    labelSerial: null,
    fullScalePa: 1_000_000,
    calibrationDueDate: null,
  } as Gauge;
  const details = { labelSerial: 'L1', fullScalePa: 2_000_000, calibrationDueDate: '2027-06-30' };

  test('entered on this tablet stay', () => {
    const enteredGauge = { ...localGauge, labelSerial: 'L2', fullScalePa: 700_000, calibrationDueDate: '2028-01-01' };
    expect(mergeGauges([enteredGauge], [{ ...localGauge, ...details }])).toEqual([enteredGauge]);
  });

  test.each([true, false])(
    'follow the serial to another peripheral id only if isSerialReported (%s)',
    (isSerialReported) => {
      const gauge = { ...localGauge, isSerialReported };
      expect(mergeGauges([gauge], [{ ...gauge, ...details, id: 'b' }])).toMatchObject([
        { id: 'b', slot: null, ...details },
        ...(isSerialReported ? [{ ...gauge, ...details }] : []),
      ]);
    },
  );
});
