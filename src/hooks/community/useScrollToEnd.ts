import { useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

const LAYOUT_TIMEOUT_MS = 1_000;

interface ScrollToEnd {
  requestScroll: () => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

/**
 * Scrolls to an item that was just appended. A virtualized list grows in steps as it measures its
 * rows, so this repeats the scroll until the height has been stable for `LAYOUT_TIMEOUT_MS`.
 */
export function useScrollToEnd<Item>(listRef: RefObject<FlatList<Item> | null>): ScrollToEnd {
  const deadlineMsRef = useRef(0);

  function requestScroll(): void {
    deadlineMsRef.current = Date.now() + LAYOUT_TIMEOUT_MS;
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (Date.now() > deadlineMsRef.current) return;
    listRef.current?.scrollToOffset({ offset: height, animated: false });
    requestScroll();
  }

  return { requestScroll, handleContentSizeChange };
}
