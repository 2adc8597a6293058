import type { Gauge, GaugeDetails } from '../domain/model';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { insertRows, selectRows } from './sql';

const GAUGE_COLUMNS = [
  'id',
  'modelName',
  'serial',
  'isSerialReported',
  'resolutionPa',
  'labelSerial',
  'fullScalePa',
  'calibrationDueDate',
  'slot',
  'lastSeenAt',
  'batteryPercent',
] as const;

type GaugeRow = Omit<Gauge, 'isSerialReported'> & { isSerialReported: number };

/** Returns every gauge that ever had a slot. */
export async function readGauges(executor: SqlExecutor): Promise<Gauge[]> {
  const rows = await selectRows<GaugeRow>(executor, 'SELECT * FROM gauges ORDER BY id');
  return rows.map((row) => ({ ...row, isSerialReported: row.isSerialReported === 1 }));
}

/** Replaces the gauge of the same id. Fails if another gauge holds `gauge.slot`. */
export async function writeGauge(transaction: SqlExecutor, gauge: Gauge): Promise<void> {
  // INSERT OR REPLACE would resolve a slot conflict by deleting the other gauge.
  await transaction.executeSql('DELETE FROM gauges WHERE id = ?', [gauge.id]);
  const row = { ...gauge, isSerialReported: Number(gauge.isSerialReported) };
  await insertRows(transaction, 'gauges', GAUGE_COLUMNS, [row]);
}

export async function clearGaugeSlot(executor: SqlExecutor, gaugeId: string): Promise<void> {
  await executor.executeSql('UPDATE gauges SET slot = NULL WHERE id = ?', [gaugeId]);
}

export async function writeGaugeDetails(executor: SqlExecutor, gaugeId: string, details: GaugeDetails): Promise<void> {
  const sql = 'UPDATE gauges SET labelSerial = ?, fullScalePa = ?, calibrationDueDate = ? WHERE id = ?';
  await executor.executeSql(sql, [details.labelSerial, details.fullScalePa, details.calibrationDueDate, gaugeId]);
}

export async function writeGaugeTelemetry(executor: SqlExecutor, gauge: Gauge): Promise<void> {
  const sql = 'UPDATE gauges SET lastSeenAt = ?, batteryPercent = ? WHERE id = ?';
  await executor.executeSql(sql, [gauge.lastSeenAt, gauge.batteryPercent, gauge.id]);
}
