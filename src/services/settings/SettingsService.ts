import type { StoreApi } from 'zustand/vanilla';
import type { Preset, Settings, TestParameters } from '../../domain/model';

export type SettingsState = { settings: Settings; presets: readonly Preset[] };

export interface SettingsService {
  readonly store: StoreApi<SettingsState>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Replaces a preset of the same name. */
  savePreset(name: string, parameters: TestParameters): Promise<Preset>;
  deletePreset(presetId: string): Promise<void>;
  /** Reads the state from the database again, after a restore. */
  reloadSettings(): Promise<void>;
}
