import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWeighInStore } from '@/store/weighInStore';
import { SPACING, createStylesHook } from '@/theme';

export const DIMMED_OPACITY = 0.4;

interface WeighInDimmerProps {
  children: ReactNode;
}

/** Dims and disables the previous results until the live weight is stable. */
export const WeighInDimmer = ({ children }: WeighInDimmerProps): ReactElement => {
  const styles = useStyles();
  const isDimmed = useWeighInStore((state) => state.liveWeightKg !== null && !state.isWeightStable);

  return (
    <View aria-disabled={isDimmed} collapsable={false} style={styles.content}>
      {children}
      {isDimmed ? <View style={styles.overlay} /> : null}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: SPACING.md },
  // Unlike an opacity on the content, an overlay needs no offscreen buffer.
  overlay: {
    position: 'absolute',
    inset: -SPACING.xs,
    backgroundColor: colors.background,
    opacity: 1 - DIMMED_OPACITY,
  },
}));
