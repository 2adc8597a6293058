/** `npm run --silent replay -- FILE`. Exits with 1 if a result differs from its `expected`, and with 2 on bad input. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { listDifferences, replayTrace } from './replayTrace';
import { parseTraceFile, type Trace } from './traceFile';

const USAGE = 'Usage: npm run --silent replay -- FILE\nFILE holds one trace per line; see docs/measurement.md.';

function runReplay(commandArguments: string[]): number {
  const [filePath] = commandArguments;
  if (filePath === '--help' || filePath === '-h') {
    console.log(USAGE);
    return 0;
  }
  if (filePath === undefined || commandArguments.length > 1) {
    console.error(USAGE);
    return 2;
  }

  let traces: Trace[];
  try {
    // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
    traces = parseTraceFile(readFileSync(resolve(process.env.INIT_CWD ?? '', filePath), 'utf8'));
  } catch (error) {
    console.error(`${filePath}: ${(error as Error).message}`);
    return 2;
  }

  let exitCode = 0;
  for (const trace of traces) {
    const result = replayTrace(trace);
    console.log(JSON.stringify(result));
    for (const difference of listDifferences(trace, result)) {
      console.error(difference);
      exitCode = 1;
    }
  }
  return exitCode;
}

process.exitCode = runReplay(process.argv.slice(2));
