import { useEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { selectIsWeighInActive, useWeighInStore } from '@/store/weighInStore';

/** Scrolls to the top when someone steps on the scale, without rendering the caller again. */
export function useScrollToTopOnWeighIn(scrollViewRef: RefObject<ScrollView | null>): void {
  useEffect(
    () =>
      useWeighInStore.subscribe((state, previousState) => {
        if (selectIsWeighInActive(state) && !selectIsWeighInActive(previousState)) {
          scrollViewRef.current?.scrollTo({ y: 0 });
        }
      }),
    [scrollViewRef],
  );
}
