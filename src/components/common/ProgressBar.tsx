import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampNumber } from '@/domain/units/rounding';
import { BRAND_COLORS, RADIUS, createStylesHook } from '@/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export const ProgressBar = ({ label, progress }: ProgressBarProps): ReactElement => {
  const styles = useStyles();
  const percent = Math.round(clampNumber(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <LinearGradient
        colors={BRAND_COLORS.progressGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: RADIUS.full,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.full },
}));
