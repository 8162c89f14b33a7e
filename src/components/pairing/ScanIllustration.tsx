import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ScaleIllustration } from '@/components/brand/ScaleIllustration';
import { clampNumber } from '@/domain/units/rounding';
import { RADIUS, createStylesHook } from '@/theme';

const PULSE_DURATION_MS = 1_400;
const MAX_SIZE = 276;
const MIN_SIZE = 110;
// The height of the screen's other content, which must stay visible without scrolling.
const RESERVED_HEIGHT = 500;

export const ScanIllustration = (): ReactElement => {
  const styles = useStyles();
  const size = clampNumber(useWindowDimensions().height - RESERVED_HEIGHT, MIN_SIZE, MAX_SIZE);
  const pulseScale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: pulseScale.get() }] }));

  useEffect(() => {
    pulseScale.set(withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true));
  }, [pulseScale]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[styles.ring, styles.outerRing, pulseStyle]} />
      <Animated.View style={[styles.ring, styles.innerRing, pulseStyle]} />
      <View>
        <ScaleIllustration size={size * 0.68} />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
    opacity: 0.35,
  },
  outerRing: { width: '100%', height: '100%' },
  innerRing: { width: '84%', height: '84%' },
}));
