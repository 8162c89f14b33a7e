import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeighInStore } from '@/store/weighInStore';
import { SPACING } from '@/theme';

interface WeighInDimmerProps {
  children: ReactNode;
}

/** Dims and disables the previous results until the live weight is stable. */
export const WeighInDimmer = ({ children }: WeighInDimmerProps): ReactElement => {
  const isDimmed = useWeighInStore((state) => state.liveWeightKg !== null && !state.isWeightStable);

  return (
    <View
      aria-disabled={isDimmed}
      collapsable={false}
      style={[styles.content, isDimmed && styles.dimmed]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  dimmed: { opacity: 0.4, pointerEvents: 'none' },
});
