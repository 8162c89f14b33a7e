import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { usePublishStore } from '@/store/publishStore';

/** Calls `listener` after this phone publishes a post, as soon as the calling screen has focus. */
export function usePublishListener(listener: () => void): void {
  const isFocused = useIsFocused();
  const postId = usePublishStore((state) => state.lastPublishedPostId);
  const handledPostIdRef = useRef(postId);
  const handlePublish = useEffectEvent(listener);

  useEffect(() => {
    if (!isFocused || handledPostIdRef.current === postId) return;
    handledPostIdRef.current = postId;
    handlePublish();
  }, [isFocused, postId]);
}
