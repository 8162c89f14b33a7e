import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

interface ColumnScroll {
  scrollX: SharedValue<number>;
  /** Infinity until the first scroll event reports the content size. */
  remainingScrollX: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
}

/** Tracks the horizontal scroll position of the value columns on the UI thread. */
export function useColumnScroll(): ColumnScroll {
  const scrollX = useSharedValue(0);
  const remainingScrollX = useSharedValue(Infinity);
  const handleScroll = useAnimatedScrollHandler((event) => {
    const maxScrollX = event.contentSize.width - event.layoutMeasurement.width;
    scrollX.set(event.contentOffset.x);
    remainingScrollX.set(Math.max(maxScrollX - event.contentOffset.x, 0));
  });

  return { scrollX, remainingScrollX, handleScroll };
}
