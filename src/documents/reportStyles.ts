/** Figures are inline blocks, so that a page can break only between their rows. */
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #fff; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: #10181F; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
  font: 9.5pt/1.35 -apple-system, Roboto, "Segoe UI", "Helvetica Neue", Arial, sans-serif;
}
@media screen { body { max-width: 200mm; margin: 0 auto; padding: 10mm; } }
.pass { color: #0B6B3A; }
.fail { color: #B3261E; }
.incomplete { color: #7A4B00; }
.secondary, dt, th { color: #4A5560; font-size: 8pt; font-weight: 400; }
.verdict { font-weight: 700; white-space: nowrap; }

header { display: flex; justify-content: space-between; align-items: flex-end; gap: 10mm; }
header { padding-bottom: 3mm; border-bottom: 2pt solid; }
h1 { font-size: 20pt; line-height: 1.1; letter-spacing: -0.02em; white-space: nowrap; }
.letterhead { text-align: right; }
.letterhead b { font-size: 11pt; }
.subject { display: flex; justify-content: space-between; align-items: center; gap: 8mm; margin: 5mm 0 1mm; }
.site { font-size: 15pt; font-weight: 700; line-height: 1.25; }
.totals { display: flex; gap: 2mm; }
.totals p { padding: 1.5mm 3mm; border: 1.2pt solid; text-align: center; white-space: nowrap; }
.totals .verdict { display: block; font-size: 12pt; }
dl { display: grid; grid-template-columns: 53mm 38mm 38mm 1fr; margin-top: 3mm; }
dl div:not(:last-child) { padding-right: 3mm; }
dd { font-weight: 600; }

section { margin-top: 5mm; }
h2 { margin-bottom: 2mm; padding-bottom: 1mm; border-bottom: 0.8pt solid; font-size: 11pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 1.2mm 0 0 4mm; text-align: left; vertical-align: top; }
th { padding-top: 0; padding-bottom: 1mm; white-space: nowrap; }
th:first-child, td:first-child { padding-left: 0; }
tbody tr:last-child td { padding-bottom: 1.5mm; }
thead, tbody { border-bottom: 0.5pt solid #C5CCD2; }
tbody, figure, .unbroken { break-inside: avoid; }
.compact, .number { width: 1%; white-space: nowrap; }
.number { padding-left: 6mm; text-align: right; }
.number + :last-child { padding-left: 7mm; }
.details td { padding-top: 0.4mm; }
.details span { display: inline-block; margin-right: 4mm; }
.details bdi { color: #10181F; }
.remarks { font-size: 8.5pt; font-weight: 600; }
.method { margin-top: 2mm; break-before: avoid; }
.multiline { white-space: pre-wrap; unicode-bidi: plaintext; }
.edits { font-size: 8.5pt; table-layout: fixed; }
.edits th:nth-child(1) { width: 45mm; }
.edits th:nth-child(2) { width: 34mm; }

.figures { margin: 0 -2mm; font-size: 0; orphans: 1; widows: 1; }
figure { display: inline-block; padding: 2mm 2mm 0; font-size: 9pt; vertical-align: bottom; }
.curve { width: 50%; }
.curve:only-child { width: 100%; }
.curve figcaption { display: flex; justify-content: space-between; gap: 3mm; padding: 1mm 2mm; background: #F0F2F4; }
.curve svg { display: block; width: 100%; height: auto; margin-top: 1mm; fill: #4A5560; }
.photo { width: 33.33%; vertical-align: top; }
.photo img, .missing { display: block; width: 100%; aspect-ratio: 4 / 3; margin-bottom: 1mm; background: #F0F2F4; }
.photo img { object-fit: contain; }
.missing { padding: 17mm 4mm 0; text-align: center; }

.signatures { break-before: avoid; }
.signatures div { display: flex; gap: 12mm; padding-top: 15mm; }
.signatures p { flex: 1; padding-top: 1mm; border-top: 0.6pt solid; }
.signatures .secondary { display: block; }
`;
