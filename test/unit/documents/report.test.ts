import * as fc from 'fast-check';
import { renderReportHtml } from '../../../src/documents/report';
import { buildDetail, buildEdit, buildFivePointDetail, userTextArbitrary } from './fixtures';

const OPTIONS = { unit: 'kPa', photoSources: [] } as const;

test('user text in any field adds no markup', () => {
  const listMarkupCharacters = (suffix: string) => {
    const text = `x${suffix}`;
    const letterhead = { companyName: text, contactLine: text, technicianName: text };
    const detail = buildDetail(
      { ...letterhead, site: text, meterNumber: text, presetName: text, notes: text },
      { label: text, meterNumber: text, gaugeSerial: text, recordNumber: text, samples: [] },
    );
    detail.edits = [buildEdit({ oldValue: text, newValue: text })];
    return renderReportHtml(detail, OPTIONS).replace(/[^<>"']/g, '');
  };
  const expectedCharacters = listMarkupCharacters('');
  fc.assert(
    fc.property(userTextArbitrary, (text) => listMarkupCharacters(text) === expectedCharacters),
    { seed: 4, numRuns: 50, examples: [['</style></title><script>"\'{{{site}}}']] },
  );
});

test('a test without optional data has no empty section', () => {
  const html = renderReportHtml(buildDetail({ notes: '', presetName: null, location: null }), OPTIONS);
  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual(['Results', 'Pressure over time', 'Signatures']);
  expect(html).toContain('No location');
  expect(html).not.toMatch(/Preset|Shading|null|undefined|NaN/);
});

test('each hold has a curve with a limit line, and a gap breaks its curve', () => {
  const curves = renderReportHtml(buildFivePointDetail(), OPTIONS).match(/<svg[^]*?<\/svg>/g)!;
  const countMatches = (pattern: RegExp) => curves.map((svg) => svg.match(pattern)?.length ?? 0);
  expect(countMatches(/class="limit"/g)).toEqual([1, 1, 1, 1, 0]);
  expect(countMatches(/class="gap"/g)).toEqual([0, 0, 1, 0, 0]);
  expect(countMatches(/M(?<=class="pressure" d="[^"]*)/g)).toEqual([1, 1, 2, 1, 0]);
  expect(curves[4]).toContain('the hold did not start');
});

test('a missing photo is stated in its position', () => {
  const photoSources = ['a.jpg', null, 'c.jpg', 'd.jpg', 'e.jpg'];
  const html = renderReportHtml(buildFivePointDetail(), { unit: 'kPa', photoSources });
  expect(html.match(/\w\.jpg|file is missing/g)).toEqual(['a.jpg', 'file is missing', 'c.jpg', 'd.jpg', 'e.jpg']);
});

test('a report discloses that points of its test were deleted', () => {
  const html = renderReportHtml(buildDetail({ pointCount: 3 }), OPTIONS);
  expect(html).toContain('1 of 3 points');
  expect(html).toContain('This report lacks 2 of the 3 points tested');
  expect(renderReportHtml(buildFivePointDetail(), OPTIONS)).not.toContain('lacks');
});
