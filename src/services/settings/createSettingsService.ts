import { createStore } from 'zustand/vanilla';
import type { SqlExecutor } from '../../ports/SqlExecutor';
import type { Database } from '../../storage/database';
import { readPresets, readSettings, writePresets, writeSettings } from '../../storage/settingsRepository';
import { requireText } from '../../domain/input';
import type { SettingsService, SettingsState } from './SettingsService';

const LETTERHEAD_FIELDS = ['companyName', 'contactLine', 'technicianName'] as const;

type SettingsDependencies = { database: Database; createUuid: () => string };

async function readState(executor: SqlExecutor): Promise<SettingsState> {
  return { settings: await readSettings(executor), presets: await readPresets(executor) };
}

export async function createSettingsService({ database, createUuid }: SettingsDependencies): Promise<SettingsService> {
  const initialState = await database.runRead(readState);
  const store = createStore(() => initialState);

  return {
    store,

    async updateSettings(changes) {
      const settings = await database.runTransaction(async (transaction) => {
        const mergedSettings = { ...(await readSettings(transaction)), ...changes };
        for (const field of LETTERHEAD_FIELDS) {
          if (field in changes) mergedSettings[field] = requireText(field, mergedSettings[field]);
        }
        await writeSettings(transaction, mergedSettings);
        return mergedSettings;
      });
      store.setState({ settings });
    },

    async savePreset(typedName, { targetPa, holdMinutes, allowedDropPa }) {
      const name = requireText('presetName', typedName);
      const { preset, presets } = await database.runTransaction(async (transaction) => {
        const presets = await readPresets(transaction);
        const index = presets.findIndex((other) => other.name.toLowerCase() === name.toLowerCase());
        const preset = { id: presets[index]?.id ?? createUuid(), name, targetPa, holdMinutes, allowedDropPa };
        presets[index === -1 ? presets.length : index] = preset;
        await writePresets(transaction, presets);
        return { preset, presets };
      });
      store.setState({ presets });
      return preset;
    },

    async deletePreset(presetId) {
      const presets = await database.runTransaction(async (transaction) => {
        const remainingPresets = (await readPresets(transaction)).filter((preset) => preset.id !== presetId);
        await writePresets(transaction, remainingPresets);
        return remainingPresets;
      });
      store.setState({ presets });
    },

    reloadSettings: async () => store.setState(await database.runRead(readState)),
  };
}
