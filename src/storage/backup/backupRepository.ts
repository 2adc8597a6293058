import type { Photo } from '../../domain/model';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import { readGauges, writeGauge } from '../gaugeRepository';
import { readValue, writeValue } from '../keyValueRepository';
import { readPresets, readSettings, writePresets, writeSettings } from '../settingsRepository';
import { IN_JSON_ARRAY, selectNumber, selectRows } from '../sql';
import type { Configuration } from './archiveFormat';
import { mergeGauges, mergePresets } from './merge';

const LAST_BACKUP_KEY = 'lastBackupAt';

export function readLastBackupTime(executor: SqlExecutor): Promise<number | null> {
  return readValue(executor, LAST_BACKUP_KEY);
}

export function writeLastBackupTime(executor: SqlExecutor, lastBackupAt: number): Promise<void> {
  return writeValue(executor, LAST_BACKUP_KEY, lastBackupAt);
}

/** Maps each Session id to a number that changes when the Session gains an Edit or a photo. */
export async function readSessionRevisions(executor: SqlExecutor): Promise<Map<string, number>> {
  const rows = await selectRows<{ id: string; revision: number }>(
    executor,
    `SELECT id, (SELECT COUNT(*) FROM edits WHERE sessionId = sessions.id)
              + (SELECT COUNT(*) FROM photos WHERE sessionId = sessions.id) AS revision FROM sessions`,
  );
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

/** Returns the total size of the records' samples and of their Sessions' photos. */
export function sumContentBytes(executor: SqlExecutor, measurementIds: readonly string[]): Promise<number> {
  const idsJson = JSON.stringify(measurementIds);
  // Unlike length(), octet_length() reads only the row header.
  const sql = `SELECT (SELECT TOTAL(octet_length(json)) FROM samples WHERE measurementId ${IN_JSON_ARRAY})
    + (SELECT TOTAL(sizeBytes) FROM photos WHERE sessionId IN (SELECT sessionId FROM measurements WHERE id ${IN_JSON_ARRAY}))`;
  return selectNumber(executor, sql, [idsJson, idsJson]);
}

export async function updatePhotoPath(executor: SqlExecutor, { id, path }: Photo): Promise<void> {
  await executor.executeSql('UPDATE photos SET path = ? WHERE id = ?', [path, id]);
}

/** Slots, telemetry, the printer and the record number prefix belong to one installation and are left out. */
export async function readConfiguration(executor: SqlExecutor): Promise<Configuration> {
  return {
    settings: await readSettings(executor),
    presets: await readPresets(executor),
    gauges: (await readGauges(executor)).map(({ slot, lastSeenAt, batteryPercent, ...gauge }) => gauge),
  };
}

export async function mergeConfiguration(
  transaction: SqlExecutor,
  { settings, presets, gauges }: Configuration,
  shouldReplaceSettings: boolean,
): Promise<void> {
  if (shouldReplaceSettings) await writeSettings(transaction, settings);
  await writePresets(transaction, mergePresets(await readPresets(transaction), presets));
  for (const gauge of mergeGauges(await readGauges(transaction), gauges)) await writeGauge(transaction, gauge);
}
