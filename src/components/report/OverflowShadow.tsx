import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/theme';

const SHADOW_WIDTH = 20;

interface OverflowShadowProps {
  /** The distance that the columns can still scroll. The shadow is invisible at 0. */
  remainingScrollX: SharedValue<number>;
}

/** Shades the right edge of its parent while further columns are outside the viewport. */
export const OverflowShadow = ({ remainingScrollX }: OverflowShadowProps): ReactElement => {
  const { colors, isDark } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(remainingScrollX.get() / SHADOW_WIDTH, 1),
  }));

  return (
    <Animated.View style={[styles.shadow, opacityStyle]}>
      <LinearGradient
        colors={['transparent', colors.backdrop]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.gradient, { opacity: isDark ? 0.9 : 0.25 }]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SHADOW_WIDTH,
    pointerEvents: 'none',
  },
  gradient: { flex: 1 },
});
