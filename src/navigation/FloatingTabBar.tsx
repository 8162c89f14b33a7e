import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { RADIUS, SHADOW, TAB_BAR_HEIGHT, createStylesHook, useTheme } from '@/theme';
import type { TabParamList } from '@/types/navigation';

import { TabBarButton } from './TabBarButton';
import { TabIndicator } from './TabIndicator';

export const FloatingTabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const bottomInset = useBottomInset();
  const [layoutsByIndex, setLayoutsByIndex] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = layoutsByIndex[state.index];

  function handlePress(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  function handleLayout(index: number, layout: LayoutRectangle): void {
    // The width is 0 while another screen hides the bar.
    if (layout.width > 0) setLayoutsByIndex((layouts) => ({ ...layouts, [index]: layout }));
  }

  return (
    <View style={[styles.bar, { bottom: bottomInset }]}>
      <BlurView intensity={60} tint={isDark ? 'dark' : 'light'} style={styles.blur}>
        <View style={styles.surface}>
          <View role="tablist" style={styles.tabs}>
            {selectedLayout ? (
              <TabIndicator x={selectedLayout.x} width={selectedLayout.width} />
            ) : null}
            {state.routes.map((route, index) => (
              <TabBarButton
                key={route.key}
                name={route.name as keyof TabParamList}
                isSelected={index === state.index}
                onPress={() => handlePress(route)}
                onLayout={(layout) => handleLayout(index, layout)}
              />
            ))}
          </View>
        </View>
      </BlurView>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 14,
    right: 14,
    height: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
  blur: { flex: 1, borderRadius: RADIUS.full, overflow: 'hidden' },
  surface: {
    flex: 1,
    padding: 5,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tabs: { flex: 1, flexDirection: 'row' },
}));
