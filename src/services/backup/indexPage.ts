import Mustache from 'mustache';
import type { PressureUnit, RecordSummary } from '../../domain/model';
import { getMeterNumber } from '../../domain/recordQuery';
import { formatCount, VERDICT_LABELS } from '../../formatting/labels';
import { formatOutcomePressures } from '../../formatting/pressure';
import { formatDateTime } from '../../formatting/time';
import { CSV_ENTRY_NAME } from '../../storage/backup/archiveFormat';

const TEMPLATE = String.raw`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Pressure test records</title>
<style>
body { font: 16px/1.4 system-ui, sans-serif; color: #111; max-width: 75rem; margin: 2rem auto; padding: 0 1rem; }
h1 { margin-bottom: 0; }
label { display: block; font-weight: 600; margin: 1.5rem 0; }
input { display: block; font: inherit; font-weight: 400; padding: 0.5rem; width: min(32rem, 100%); }
table { border-collapse: collapse; width: 100%; font-variant-numeric: tabular-nums; }
th, td { text-align: left; vertical-align: top; padding: 0.5rem; border-bottom: 1px solid #ccc; white-space: nowrap; }
th { border-bottom: 2px solid #111; }
td[dir] { white-space: normal; overflow-wrap: anywhere; }
.number { text-align: right; }
.fail { color: #b00020; font-weight: 700; }
@media print { label { display: none; } }
</style>
</head>
<body>
<main>
<h1>Pressure test records</h1>
<p>{{recordCount}}, saved on {{createdAt}}. Open a record number to see and print its report.
<a href="{{csvUrl}}">{{csvUrl}}</a> lists the same records for a spreadsheet.<br>
If a link does not open, extract the whole ZIP file first. The app restores only a complete, unedited backup.</p>
<label>Find a record <input type="search" placeholder="Record number, date, site or meter number"></label>
<table>
<thead><tr><th>Record no.</th><th>Date</th><th>Site</th><th>Point</th><th>Meter no.</th><th>Gauge</th><th class="number">Drop</th><th>Verdict</th></tr></thead>
<tbody>
{{#rows}}
<tr><td><a href="{{reportUrl}}">{{recordNumber}}</a></td> <td>{{date}}</td> <td dir="auto">{{site}}</td> <td dir="auto">{{label}}</td> <td dir="auto">{{meterNumber}}</td> <td>{{gaugeSerial}}</td> <td class="number">{{drop}}</td> <td class="{{verdict}}">{{verdictLabel}}</td></tr>
{{/rows}}
</tbody>
</table>
<p role="status"></p>
</main>
<script>
const foldText = (text) => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toLowerCase();
const rows = [...document.querySelectorAll('tbody tr')];
document.querySelector('input').addEventListener('input', (event) => {
  const query = foldText(event.target.value).trim();
  for (const row of rows) row.hidden = !foldText(row.textContent).includes(query);
  document.querySelector('[role=status]').textContent = rows.every((row) => row.hidden) ? 'No record matches.' : '';
});
</script>
</body>
</html>
`;

/** `reportName` is the archive entry that holds the record's report. */
export type IndexRow = RecordSummary & { reportName: string };

/** Renders the page by which a clerk finds a record in an unzipped backup. */
export function renderIndexPage(
  rows: readonly IndexRow[],
  { unit, createdAt, utcOffsetMinutes }: { unit: PressureUnit; createdAt: number; utcOffsetMinutes: number },
): string {
  return Mustache.render(TEMPLATE, {
    recordCount: formatCount(rows.length, 'record'),
    createdAt: formatDateTime(createdAt, utcOffsetMinutes),
    csvUrl: CSV_ENTRY_NAME,
    rows: rows.map(({ session, measurement, reportName }) => ({
      reportUrl: reportName.split('/').map(encodeURIComponent).join('/'),
      recordNumber: measurement.recordNumber,
      date: formatDateTime(measurement.measuredAt, session.utcOffsetMinutes),
      site: session.site,
      label: measurement.label,
      meterNumber: getMeterNumber(session, measurement),
      gaugeSerial: measurement.gaugeSerial,
      drop: formatOutcomePressures(measurement, session.allowedDropPa, unit).drop,
      verdict: measurement.verdict,
      verdictLabel: VERDICT_LABELS[measurement.verdict],
    })),
  });
}
