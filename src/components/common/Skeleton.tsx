import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, useTheme } from '@/theme';

const PULSE_DURATION_MS = 750;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export const Skeleton = ({
  height,
  width = '100%',
  borderRadius = RADIUS.input,
}: SkeletonProps): ReactElement => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius, backgroundColor: colors.border }, animatedStyle]}
    />
  );
};
