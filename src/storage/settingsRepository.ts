import type { Preset, Settings } from '../domain/model';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { readValue, writeValue } from './keyValueRepository';

const DEFAULT_SETTINGS: Settings = {
  unit: 'kPa',
  defaultHoldMinutes: 1,
  defaultAllowedDropPa: 5_000,
  paperWidthMm: 58,
  areAlertsMuted: false,
  companyName: '',
  contactLine: '',
  technicianName: '',
};

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await readValue<Settings>(executor, 'settings')) };
}

export function writeSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  return writeValue(executor, 'settings', settings);
}

export async function readPresets(executor: SqlExecutor): Promise<Preset[]> {
  return (await readValue<Preset[]>(executor, 'presets')) ?? [];
}

/** Replaces all presets. */
export function writePresets(executor: SqlExecutor, presets: readonly Preset[]): Promise<void> {
  return writeValue(executor, 'presets', presets);
}
