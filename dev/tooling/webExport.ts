import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

/** Builds the dev entry in production mode. `outputDirectory` is replaced. */
export async function buildWebExport(outputDirectory: string): Promise<void> {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', resolve(outputDirectory)];
  // Metro's default leaves one of two cores idle.
  exportArguments.push('--max-workers', String(availableParallelism()));
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: resolve(__dirname, '..'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves `directory` on a free loopback port. */
export async function serveWebExport(directory: string): Promise<{ baseUrl: string; closeServer: () => void }> {
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    closeServer: () => server.close().closeAllConnections(),
  };
}
