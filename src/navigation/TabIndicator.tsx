import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADIUS, createStylesHook } from '@/theme';

const SPRING_CONFIG = { damping: 20, stiffness: 170, mass: 0.7 };

interface TabIndicatorProps {
  x: number;
  width: number;
}

export const TabIndicator = ({ x, width }: TabIndicatorProps): ReactElement => {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withSpring(width, SPRING_CONFIG),
    transform: [{ translateX: withSpring(x, SPRING_CONFIG) }],
  }));

  return <Animated.View style={[styles.indicator, animatedStyle]} />;
};

const useStyles = createStylesHook(({ colors }) => ({
  indicator: {
    position: 'absolute',
    left: 0,
    height: '100%',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
}));
