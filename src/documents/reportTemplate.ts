/** Mustache templates. Every value uses the escaping `{{name}}` form. */
import { FIELD_LABELS } from './fields';
import { REPORT_STYLES } from './reportStyles';

const FIELD = '<div><dt>{{label}}</dt><dd><bdi>{{value}}</bdi></dd></div>';
const VERDICT = '{{#verdict}}<span class="verdict {{name}}">{{symbol}} {{word}}</span>{{/verdict}}';

const SUMMARY = `
<header>
  <h1>Pressure test report</h1>
  <div class="letterhead"><b dir="auto">{{companyName}}</b><p class="secondary" dir="auto">{{contactLine}}</p></div>
</header>
<div class="subject">
  <div><p class="secondary">${FIELD_LABELS.site}</p><p class="site" dir="auto">{{site}}</p></div>
  <div class="totals">
    {{#totals}}<p class="{{verdict.name}}">${VERDICT}<span class="secondary">{{share}}</span></p>{{/totals}}
  </div>
</div>
<dl>{{#testFields}}${FIELD}{{/testFields}}</dl>
<dl>{{#parameterFields}}${FIELD}{{/parameterFields}}</dl>`;

const RESULTS = `
<section>
  <h2>Results</h2>
  <table>
    <thead><tr>
      <th>${FIELD_LABELS.recordNumber}</th><th>${FIELD_LABELS.point}</th>
      <th class="number">${FIELD_LABELS.start}</th><th class="number">${FIELD_LABELS.end}</th>
      <th class="number">${FIELD_LABELS.drop}</th><th>${FIELD_LABELS.verdict}</th>
    </tr></thead>
    {{#points}}
    <tbody>
      <tr>
        <td class="compact">{{recordNumber}}</td><td><b dir="auto">{{title}}</b></td>
        <td class="number">{{start}}</td><td class="number">{{end}}</td><td class="number"><b>{{drop}}</b></td>
        <td class="compact">${VERDICT}</td>
      </tr>
      <tr class="details"><td></td><td colspan="5">
        <p class="secondary">{{#fields}}<span>{{label}} <bdi>{{value}}</bdi></span> {{/fields}}</p>
        {{#remarks}}<p class="remarks">{{.}}</p>{{/remarks}}
      </td></tr>
    </tbody>
    {{/points}}
  </table>
  {{#missingPointCount}}
  <p class="remarks method">This report lacks {{.}} of the {{pointCount}} points tested: archived or deleted.</p>
  {{/missingPointCount}}
  <p class="secondary method">The drop is the start pressure minus the end pressure. A point passes only if its hold
    ran to the end and its drop is no more than the allowed drop. Pressures are not corrected for temperature.</p>
</section>`;

const CURVE = `
<svg viewBox="0 0 {{width}} {{height}}" font-size="{{fontSize}}" role="img" aria-label="Pressure curve of {{title}}">
  {{#curve}}
  {{#gaps}}<path class="gap" d="M{{x}} {{plot.top}}h{{width}}V{{plot.bottom}}H{{x}}z" fill="#F1E2C4"/>{{/gaps}}
  {{#yTicks}}
  <path d="M{{plot.left}} {{y}}H{{plot.right}}" stroke="#DDE2E6" stroke-width="0.6"/>
  <text x="{{plot.left}}" y="{{y}}" dx="-0.5em" dy="0.35em" text-anchor="end">{{label}}</text>
  {{/yTicks}}
  {{#xTicks}}
  <path d="M{{x}} {{plot.bottom}}v3" stroke="#4A5560" stroke-width="0.8"/>
  <text x="{{x}}" y="{{plot.bottom}}" dy="1.3em" text-anchor="middle">{{label}}</text>
  {{/xTicks}}
  <path d="M{{plot.left}} {{plot.top}}V{{plot.bottom}}H{{plot.right}}" fill="none" stroke="#4A5560" stroke-width="0.8"/>
  <path class="limit" d="M{{plot.left}} {{limitY}}H{{plot.right}}" stroke="#B3261E" stroke-dasharray="5 3"/>
  <text x="{{plot.left}}" y="{{limitY}}" dx="0.4em" dy="-0.35em" fill="#B3261E">Limit</text>
  <path class="pressure" d="{{path}}" fill="none" stroke="#10181F" stroke-width="1.3" stroke-linejoin="round"
    stroke-linecap="round"/>
  <text y="1em">{{yAxisLabel}}</text>
  <text x="{{plot.right}}" y="{{height}}" dy="-0.3em" text-anchor="end">{{xAxisLabel}}</text>
  {{/curve}}
  {{^curve}}<text x="50%" y="50%" text-anchor="middle">No curve: the hold did not start.</text>{{/curve}}
</svg>`;

const CURVES = `
<section class="unbroken">
  <h2>Pressure over time</h2>
  <p class="secondary">The dashed limit is the start pressure minus the allowed drop.
    {{#hasGaps}}Shading marks a time without readings from the gauge.{{/hasGaps}}</p>
  <div class="figures">
    {{#points}}
    <figure class="curve">
      <figcaption><span>{{recordNumber}} &ensp;<b dir="auto">{{title}}</b></span>${VERDICT}</figcaption>
      {{#curveSize}}${CURVE}{{/curveSize}}
    </figure>
    {{/points}}
  </div>
</section>`;

const NOTES = `
{{#notes}}<section class="unbroken"><h2>${FIELD_LABELS.notes}</h2><p class="multiline">{{.}}</p></section>{{/notes}}`;

const PHOTOS = `
{{#photos.length}}
<section>
  <h2>Photos</h2>
  <div class="figures">
    {{#photos}}
    <figure class="photo">
      {{#source}}<img src="{{.}}" alt="{{title}}">{{/source}}
      {{^source}}<p class="missing">The photo file is missing or cannot be read.</p>{{/source}}
      <figcaption class="secondary">{{title}} · {{time}}</figcaption>
    </figure>
    {{/photos}}
  </div>
</section>
{{/photos.length}}`;

const EDITS = `
{{#edits.length}}
<section>
  <h2>Edit history</h2>
  <table class="edits">
    <thead><tr><th>Changed on</th><th>Field</th><th>Before</th><th>After</th></tr></thead>
    {{#edits}}
    <tbody><tr>
      <td>{{time}}</td><td>{{field}}<p class="secondary">{{recordNumber}}</p></td>
      <td class="multiline">{{oldValue}}</td><td class="multiline">{{newValue}}</td>
    </tr></tbody>
    {{/edits}}
  </table>
  <p class="secondary method">Measured values and verdicts cannot be edited.</p>
</section>
{{/edits.length}}`;

const SIGNATURES = `
<section class="signatures unbroken">
  <h2>Signatures</h2>
  <div>
    <p><b>${FIELD_LABELS.technician}</b> <bdi>{{technicianName}}</bdi><span class="secondary">Date and signature</span></p>
    <p><b>Customer or inspector</b><span class="secondary">Name, date and signature</span></p>
  </div>
</section>`;

export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self' data: file:; style-src 'unsafe-inline'">
<title>Pressure test report {{recordNumbers}}: {{site}}</title>
<style>
@page {
  size: A4; margin: 14mm 15mm 17mm;
  @bottom-left { content: "Pressure test report {{cssRecordNumbers}}"; font: 7.5pt Arial, sans-serif; color: #4A5560; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt Arial, sans-serif; color: #4A5560; }
}
${REPORT_STYLES}
</style>
</head>
<body>${SUMMARY}${RESULTS}${NOTES}
{{^areCurvesAppended}}${CURVES}{{/areCurvesAppended}}
${EDITS}${SIGNATURES}
{{#areCurvesAppended}}${CURVES}{{/areCurvesAppended}}
${PHOTOS}
</body>
</html>
`;
