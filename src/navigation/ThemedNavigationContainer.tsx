import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useTheme } from '@/theme';

export const ThemedNavigationContainer = ({ children }: PropsWithChildren): ReactElement => {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
};
