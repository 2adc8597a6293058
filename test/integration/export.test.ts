import { Buffer } from 'node:buffer';
import { AppError } from '../../src/domain/AppError';
import { TEMPORARY_DIRECTORY } from '../../src/ports/FileStore';
import { createTestApp } from '../support/testApp';

/** Two saved tests of two points each. The first has two photos. */
async function createFixture() {
  const app = await createTestApp();
  await app.connectGauges(2);
  const details = [await app.runAndSaveTest({ photoCount: 2 }), await app.runAndSaveTest({ site: '東京 1/2' })];
  const measurements = details.flatMap((detail) => detail.measurements);
  const { fileStore, fileTransfer } = app.dependencies;
  return {
    app,
    fileStore,
    fileTransfer,
    exporter: app.services.export,
    photos: details[0].photos,
    ids: measurements.map(({ id }) => id),
    recordNumbers: measurements.map(({ recordNumber }) => recordNumber),
    readSentText: (index: number) => new TextDecoder().decode(fileTransfer.sentFiles[index].bytes),
  };
}

test('each test gives one report with all its points, and one file exists at a time', async () => {
  const { app, exporter, ids, recordNumbers, readSentText } = await createFixture();
  const operationNames: string[] = [];
  app.beforeOperation = (name) => void operationNames.push(name);
  expect(await exporter.exportReports(ids.slice(1), 'directory')).toEqual([
    `2027-01-07_Mill-Road-4_${recordNumbers[0]}.html`,
    `2027-01-07_東京-1-2_${recordNumbers[2]}.html`,
  ]);
  expect(recordNumbers.filter((number) => readSentText(0).includes(number))).toEqual(recordNumbers.slice(0, 2));
  expect(operationNames.filter((name) => !name.includes('SELECT'))).toEqual([
    'pickDestination',
    ...['readFile', 'readFile', 'renderReport', 'sendFile', 'deleteFile'],
    ...['renderReport', 'sendFile', 'deleteFile'],
  ]);
});

test('a report embeds the photo that exists and states the one that is missing', async () => {
  const { exporter, fileStore, photos, ids, readSentText } = await createFixture();
  await fileStore.deleteFile(photos[0].path);
  await exporter.exportReports([ids[0]], 'share');
  const html = readSentText(0).replaceAll('&#x2F;', '/').replaceAll('&#x3D;', '=');
  const expectedBase64 = Buffer.from(await fileStore.readFile(photos[1].path)).toString('base64');
  expect(html.match(/(?<=src=")[^"]+/g)).toEqual([`data:image/jpeg;base64,${expectedBase64}`]);
  expect(html).toContain('The photo file is missing');
});

test('both CSVs hold the chosen records in the unit of Settings', async () => {
  const { app, exporter, fileTransfer, ids, recordNumbers, readSentText } = await createFixture();
  await app.services.settings.updateSettings({ unit: 'bar' });
  await exporter.exportRecordsCsv([ids[3], ids[0]], 'directory');
  await exporter.exportSamplesCsv(ids[1], 'directory');
  expect(fileTransfer.sentFiles).toMatchObject([
    { fileName: 'pressure-records_2027-01-07.csv', mimeType: 'text/csv' },
    { fileName: `2027-01-07_Mill-Road-4_${recordNumbers[1]}_samples.csv`, mimeType: 'text/csv' },
  ]);
  expect(readSentText(0).match(/^[^,\n]+/gm)).toEqual(['Record no.', recordNumbers[3], recordNumbers[0]]);
  expect(readSentText(0)).toContain('Drop (bar)');
  expect(readSentText(1).match(/,Sample,/g)).toHaveLength(59);
  expect(readSentText(1)).toContain(`${recordNumbers[1]},End,60,5,0`);
});

test('a cancelled picker exports nothing', async () => {
  const { exporter, fileTransfer, ids } = await createFixture();
  fileTransfer.isPickerCancelled = true;
  expect(await exporter.exportReports(ids, 'directory')).toBeNull();
  expect(fileTransfer.sentFiles).toEqual([]);
});

test('a report that is cancelled while it renders is neither sent nor left behind', async () => {
  const { app, exporter, fileStore, fileTransfer, ids } = await createFixture();
  app.beforeOperation = (name) => (name === 'renderReport' ? app.services.tasks.cancelTask() : undefined);
  expect(await exporter.exportReports(ids, 'directory')).toBeNull();
  expect(fileTransfer.sentFiles).toEqual([]);
  expect(await fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test.each([
  ['exportRecordsCsv', 'pickDestination', 'EACCES', 'destinationFailed'],
  ['exportRecordsCsv', 'writeFile', 'ENOSPC', 'diskFull'],
  ['exportRecordsCsv', 'writeFile', 'EIO', 'storageFailed'],
  ['exportRecordsCsv', 'sendFile', 'ENOSPC', 'destinationFull'],
  ['exportReports', 'SELECT', 'disk I/O error', 'storageFailed'],
  ['exportReports', 'renderReport', 'ENOSPC', 'diskFull'],
  ['exportReports', 'renderReport', 'WebView terminated', 'reportFailed'],
  ['exportReports', 'sendFile', 'EIO', 'destinationFailed'],
] as const)('%s with %s failing as %s rejects with %s and can be retried', async (method, operation, message, code) => {
  const { app, exporter, fileStore, ids } = await createFixture();
  app.beforeOperation = (name) => (name.includes(operation) ? Promise.reject(new Error(message)) : undefined);
  const error = await exporter[method]([ids[0]], 'directory').catch((rejection) => rejection);
  expect(error).toBeInstanceOf(AppError);
  expect(error.code).toBe(code);
  expect(await fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  app.beforeOperation = null;
  expect(await exporter[method]([ids[0]], 'directory')).toHaveLength(1);
});
