import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

const MIN_SWIPE_DISTANCE = 40;

/** Returns view props that call `onSwipeDown` when a downward drag ends. */
export function useSwipeDown(onSwipeDown: () => void): GestureResponderHandlers {
  const startYRef = useRef(0);

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startYRef.current = nativeEvent.pageY;
    },
    onResponderRelease: ({ nativeEvent }) => {
      if (nativeEvent.pageY - startYRef.current >= MIN_SWIPE_DISTANCE) onSwipeDown();
    },
  };
}
