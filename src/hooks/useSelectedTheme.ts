import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { DeviceServices } from '@/services/device/DeviceServices';
import { useSettingsStore } from '@/store/settingsStore';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/theme';

/** Resolves the appearance setting, and applies it to native controls and the native root view. */
export function useSelectedTheme({ setNativeAppearance }: DeviceServices): Theme {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return theme;
}
