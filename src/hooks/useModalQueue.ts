import { useEffect, useId } from 'react';

import { dequeueModal, enqueueModal, useModalQueueStore } from '@/store/modalQueueStore';

export const MODAL_DISMISS_DURATION_MS = 400;

/**
 * Returns true when the calling modal may be presented. iOS drops a modal that is presented while
 * a sibling is visible or still being dismissed.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const modalId = useId();

  useEffect(() => {
    if (!isRequested) return undefined;
    enqueueModal(modalId);
    return () => {
      setTimeout(() => dequeueModal(modalId), MODAL_DISMISS_DURATION_MS);
    };
  }, [isRequested, modalId]);

  return useModalQueueStore((state) => isRequested && state.modalIds[0] === modalId);
}
