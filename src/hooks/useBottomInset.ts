import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/theme';

/** Returns the padding that keeps content above the home indicator and, in a tab, the tab bar. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const edgeInset = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
  return isInsideTab ? edgeInset + TAB_BAR_HEIGHT + SPACING.md : edgeInset;
}
