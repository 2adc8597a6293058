import type { FullConfig } from '@playwright/test';
import { buildWebExport, serveWebExport } from '../../../dev/tooling/webExport';

/** Builds and serves the dev entry, unless E2E_BASE_URL names a running server. Returns the teardown. */
export default async function startServer({ metadata }: FullConfig) {
  if (process.env.E2E_BASE_URL) return undefined;
  await buildWebExport(metadata.webExportDirectory);
  const { baseUrl, closeServer } = await serveWebExport(metadata.webExportDirectory);
  process.env.E2E_BASE_URL = baseUrl;
  return closeServer;
}
