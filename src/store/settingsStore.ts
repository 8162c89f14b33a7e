import { create } from 'zustand';

import type { Database } from '@/services/database/Database';
import { getJsonValue, setJsonValue } from '@/services/database/keyValues';
import type { DeviceSettings } from '@/types/preferences';

const SETTINGS_KEY = 'settings';

export const useSettingsStore = create<DeviceSettings>(() => ({
  weightUnit: 'kg',
  heightUnit: 'cm',
  appearance: 'system',
}));

export async function loadSettings(deviceDatabase: Database): Promise<void> {
  const storedSettings = await deviceDatabase.read((reader) =>
    getJsonValue<DeviceSettings>(reader, SETTINGS_KEY),
  );
  useSettingsStore.setState({ ...useSettingsStore.getInitialState(), ...storedSettings });
}

/** Applies `changes` at once, then stores them. */
export async function updateSettings(
  deviceDatabase: Database,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  useSettingsStore.setState(changes);
  await deviceDatabase.write((transaction) =>
    setJsonValue(transaction, SETTINGS_KEY, useSettingsStore.getState()),
  );
}
