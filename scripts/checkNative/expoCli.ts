import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs a program of the expo package offline and returns its standard output. Rejects on a non-zero exit code. */
export async function runExpo(
  program: 'cli' | 'autolinking',
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${program}`), ...commandArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  return stdout;
}
