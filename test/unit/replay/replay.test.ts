import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replayTrace } from '../../../dev/replay/replayTrace';
import { parseTraceFile } from '../../../dev/replay/traceFile';

const ROOT_DIRECTORY = join(__dirname, '../../..');
const TRACES = parseTraceFile(readFileSync(join(ROOT_DIRECTORY, 'test/fixtures/synthetic-traces.jsonl'), 'utf8'));

const buildLine = (changes = {}) => JSON.stringify({ ...TRACES[0], ...changes });

test.each(TRACES)('trace $name gives its expected result', (trace) => {
  expect(replayTrace(trace)).toEqual({ name: trace.name, ...trace.expected });
});

test('a byte order mark, CRLF and blank lines are accepted', () => {
  expect(parseTraceFile(`\ufeff${buildLine()}\r\n \r\n${buildLine()}\r\n`)).toEqual([TRACES[0], TRACES[0]]);
});

test.each([
  ['The file contains no trace', '\n'],
  ['Line 3: expected one JSON object per line', `${buildLine()}\n\n{"name":`],
  ['Line 1: holdMinutes', buildLine({ holdMinutes: 61 })],
  ['Line 1: readings[0][1]', buildLine({ readings: [[0, null]] })],
  [
    'Line 1: readings[1]: elapsedMs=1 is less than',
    buildLine({ readings: [2, 1].map((elapsedMs) => [elapsedMs, 500]) }),
  ],
  ['Line 1: expected: Unrecognized key', buildLine({ expected: { verdikt: 'pass' } })],
])('an invalid file is refused with "%s"', (message, text) => {
  expect(() => parseTraceFile(text)).toThrow(message);
});

test('the command prints each result, reports each difference and exits with 1', () => {
  const directory = mkdtempSync(join(tmpdir(), 'replay-'));
  const filePath = join(directory, 'traces.jsonl');
  writeFileSync(filePath, `${buildLine()}\n${buildLine({ name: 'changed', expected: { dropKpa: 4 } })}`);
  const commandArguments = ['--import', 'tsx', 'dev/replay/main.ts', filePath];
  const { status, stdout, stderr } = spawnSync(process.execPath, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });

  expect(stdout.match(/"dropKpa":3,/g)).toHaveLength(2);
  expect(stderr).toContain('changed: dropKpa is 3, expected 4');
  expect(status).toBe(1);
});
