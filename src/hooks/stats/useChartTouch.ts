import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

/** Below the distance at which a native scroll view takes over a touch. */
const MIN_DRAG_DISTANCE = 6;

interface ChartTouchListeners {
  /** `x` is relative to the view. */
  onTouch(x: number): void;
  /** The enclosing scroll view must not scroll while `isDragging` is true. */
  onDraggingChange(isDragging: boolean): void;
}

/**
 * Returns view props that report a tap or a horizontal drag, and leave a vertical drag to the
 * enclosing scroll view. The view's children must not receive touches.
 */
export function useChartTouch({
  onTouch,
  onDraggingChange,
}: ChartTouchListeners): GestureResponderHandlers {
  const startRef = useRef({ pageX: 0, pageY: 0, locationX: 0 });
  const isDraggingRef = useRef(false);

  function setDragging(isDragging: boolean): void {
    if (isDraggingRef.current === isDragging) return;
    isDraggingRef.current = isDragging;
    onDraggingChange(isDragging);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX } }) => {
      startRef.current = { pageX, pageY, locationX };
      onTouch(locationX);
    },
    onResponderMove: ({ nativeEvent }) => {
      const deltaX = nativeEvent.pageX - startRef.current.pageX;
      const deltaY = nativeEvent.pageY - startRef.current.pageY;
      if (Math.abs(deltaX) > Math.max(Math.abs(deltaY), MIN_DRAG_DISTANCE)) setDragging(true);
      if (isDraggingRef.current) onTouch(startRef.current.locationX + deltaX);
    },
    onResponderTerminationRequest: () => !isDraggingRef.current,
    onResponderRelease: () => setDragging(false),
    onResponderTerminate: () => setDragging(false),
  };
}
