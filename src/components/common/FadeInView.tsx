import { useLayoutEffect, type ReactElement } from 'react';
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
  /** A change repeats the animation without mounting the children again. */
  animationKey?: string;
  delayMs?: number;
  initialOpacity?: number;
  /** The distance that the view rises while it fades in. */
  offsetY?: number;
}

/** Animates on mount. Reanimated skips the animation when the phone reduces motion. */
export const FadeInView = ({
  animationKey,
  delayMs = 0,
  initialOpacity = 0,
  offsetY = 12,
  style,
  ...viewProps
}: FadeInViewProps): ReactElement => {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: initialOpacity + progress.get() * (1 - initialOpacity),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useLayoutEffect(() => {
    progress.set(0);
    progress.set(
      withDelay(
        delayMs,
        withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [animationKey, delayMs, progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};
