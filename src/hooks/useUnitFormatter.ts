import { useMemo } from 'react';

import { createUnitFormatter, type UnitFormatter } from '@/domain/units/createUnitFormatter';
import { useSettingsStore } from '@/store/settingsStore';

export function useUnitFormatter(): UnitFormatter {
  const weightUnit = useSettingsStore((state) => state.weightUnit);
  const heightUnit = useSettingsStore((state) => state.heightUnit);
  return useMemo(() => createUnitFormatter({ weightUnit, heightUnit }), [weightUnit, heightUnit]);
}
