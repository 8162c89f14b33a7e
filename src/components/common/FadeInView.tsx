import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 260;

interface FadeInViewProps extends ViewProps {
  delayMs?: number;
  /** The distance that the view rises while it fades in. */
  offsetY?: number;
}

/** Animates once, on mount. Reanimated skips the animation when the phone reduces motion. */
export const FadeInView = ({
  delayMs = 0,
  offsetY = 12,
  style,
  ...viewProps
}: FadeInViewProps): ReactElement => {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(
        delayMs,
        withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [delayMs, progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};
