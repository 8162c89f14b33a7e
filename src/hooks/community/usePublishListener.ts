import { useEffect, useEffectEvent } from 'react';

import { usePublishStore } from '@/store/publishStore';

/** Calls `listener` each time this phone publishes a post. */
export function usePublishListener(listener: () => void): void {
  const handlePublish = useEffectEvent(listener);

  useEffect(
    () =>
      usePublishStore.subscribe((state, previousState) => {
        if (state.lastPublishedPostId !== previousState.lastPublishedPostId) handlePublish();
      }),
    [],
  );
}
