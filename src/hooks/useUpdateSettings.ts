import { updateSettings } from '@/store/settingsStore';
import { showErrorToast } from '@/store/toastStore';
import type { DeviceSettings } from '@/types/preferences';

import { SAVE_FAILED_MESSAGE } from './useDatabaseMutation';
import { useServices } from './useServices';

export function useUpdateSettings(): (changes: Partial<DeviceSettings>) => void {
  const { deviceDatabase } = useServices();

  return (changes) => {
    updateSettings(deviceDatabase, changes).catch(() => showErrorToast(SAVE_FAILED_MESSAGE));
  };
}
