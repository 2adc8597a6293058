import { expect, type Page, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { renderReportHtml } from '../../src/documents/report';
import { MAX_TEXT_LENGTHS, type TextFieldName } from '../../src/domain/limits';
import type { SessionDetail } from '../../src/domain/model';
import { buildDetail, buildEdit, buildFivePointDetail } from '../unit/documents/fixtures';

/** The width of A4 within the report's margins. */
const CONTENT_WIDTH_PX = 680;

/** Landscape and portrait alternate. */
function drawPhoto(page: Page, photoIndex: number) {
  return page.evaluate((index) => {
    const [width, height] = index % 2 === 0 ? [1600, 1200] : [1200, 1600];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = `hsl(${index * 70} 25% 55%)`;
    context.fillRect(0, 0, width, height);
    context.lineWidth = 40;
    context.arc(width / 2, height / 2, 400, 0, 2 * Math.PI);
    context.stroke();
    return canvas.toDataURL('image/jpeg');
  }, photoIndex);
}

/** PDF text has arbitrary line breaks, and a CJK font may map an ideograph to its compatibility radical. */
const normalizeText = (text: string) => text.normalize('NFKC').replace(/\s+/g, '');

async function printReport(page: Page, detail: SessionDetail) {
  const photoSources = await Promise.all(detail.photos.map((_, index) => drawPhoto(page, index)));
  await page.setContent(renderReportHtml(detail, { unit: 'kPa', photoSources }));
  const bytes = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('report.pdf') });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return { bytes, pdf, pageTexts: (await extractText(pdf)).text };
}

function expectTexts(actualText: string, expectedTexts: string[]) {
  for (const expectedText of expectedTexts) expect(normalizeText(actualText)).toContain(normalizeText(expectedText));
}

test('a one-point report is one A4 page on which markup, formulas and accents stay text', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const userFields = {
    site: 'Café Größe, Žižkov <script>alert(1)</script>',
    meterNumber: '=1+1',
    companyName: 'Chauffage & Plomberie "Été"',
    notes: '<img src="http://localhost/x.png">\nSoupape changée {{site}}',
  };
  const { pdf, pageTexts } = await printReport(page, buildDetail(userFields, { label: '</svg><b>Küche' }));

  expect(pageTexts).toHaveLength(1);
  const [, , widthPoints, heightPoints] = (await pdf.getPage(1)).view;
  expect([widthPoints, heightPoints].map((points) => Math.round((points / 72) * 25.4))).toEqual([210, 297]);
  expectTexts(pageTexts[0], [
    ...Object.values(userFields),
    'office@example.com',
    'Started 2027-01-07 14:05 UTC+01:00',
    'Location -33.86882, 151.20929 ±8 m',
    'Target 500 kPa Hold time 10 min Allowed drop 5 kPa Preset Water, 10 min',
    'KTRW-0041 </svg><b>Küche 500.0 kPa 497.0 kPa 3.0 kPa ✓ Pass',
    'Gauge WM0012345 Calibration due 2027-06-30 Temperature 21.5 °C to 21.0 °C',
    'Pressure (kPa)',
    'Technician Crew 2 Date and signature',
    'Customer or inspector',
  ]);
  expect(await page.locator('script, img').count()).toBe(0);
  expect(requestedUrls).toEqual([]);
});

test('a five-point report holds a Japanese site name, remarks, five photos and the edit history', async ({ page }) => {
  const site = '東京都港区 さくらマンション';
  const { bytes, pageTexts } = await printReport(page, buildFivePointDetail({ site }));

  // A PDF holds Japanese text only where a CJK font is installed, which the tests do not require.
  await expect(page.locator('.site')).toHaveText(site);
  const [signedText, appendedText] = pageTexts.join('\n').split('Pressure over time');
  expectTexts(signedText, [
    '✓ Pass 3 of 5 points ✕ Fail 1 of 5 points ! Incomplete 1 of 5 points',
    'KTRW-0042 Flat 2, cold water 500.0 kPa 487.6 kPa 12.4 kPa ✕ Fail Meter no. 1EBZ0100507409',
    '2026-12-31 (overdue at test)',
    'Gaps in readings: 60 s',
    'Below target · Pressure rose',
    'KTRW-0045 Point 5 - 12.0 kPa - ! Incomplete',
    '2027-07-01 10:00 UTC+02:00 Site Mil Road',
    'Point meter number KTRW-0042 (empty) 1EBZ0100507409',
    'Customer or inspector',
  ]);
  expect(appendedText.match(/Limit/g)).toHaveLength(4);
  const imageWidths = bytes.toString('latin1').match(/(?<=\/Subtype \/Image\s+\/Width )\d+/g);
  expect(imageWidths?.map(Number)).toEqual([1600, 1200, 1600, 1200, 1600]);
});

test('the longest texts without spaces stay within the page', async ({ page }) => {
  const fillField = (field: TextFieldName) => 'W'.repeat(MAX_TEXT_LENGTHS[field]);
  const fields = [
    'site',
    'notes',
    'meterNumber',
    'presetName',
    'companyName',
    'contactLine',
    'technicianName',
  ] as const;
  const detail = buildFivePointDetail(Object.fromEntries(fields.map((field) => [field, fillField(field)])));
  for (const measurement of detail.measurements) {
    Object.assign(measurement, { label: fillField('label'), meterNumber: fillField('meterNumber') });
  }
  detail.edits.push(buildEdit({ field: 'notes', oldValue: fillField('notes'), newValue: fillField('notes') }));
  await page.setViewportSize({ width: CONTENT_WIDTH_PX, height: 1000 });
  await page.emulateMedia({ media: 'print' });
  await printReport(page, detail);

  const overflowingTexts = await page
    .locator('h1, p, dd, td, figcaption')
    .evaluateAll(
      (elements, maxRight) =>
        elements
          .filter(
            (element) =>
              element.scrollWidth > element.clientWidth + 1 || element.getBoundingClientRect().right > maxRight,
          )
          .map((element) => element.textContent),
      CONTENT_WIDTH_PX + 1,
    );
  expect(overflowingTexts).toEqual([]);
});
