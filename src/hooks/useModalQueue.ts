import { useEffect, useId } from 'react';
import { Keyboard, Platform } from 'react-native';

import {
  dequeueModal,
  enqueueModal,
  enqueuePriorityModal,
  selectHasModal,
  useModalQueueStore,
  waitUntilFirst,
} from '@/store/modalQueueStore';

/** An upper bound of the platform's dismissal animation. An unmounted modal reports no end. */
export const MODAL_DISMISS_DURATION_MS = Platform.OS === 'ios' ? 600 : 400;

const SYSTEM_MODAL_ID = 'system';

/**
 * Returns true when the calling modal may be presented. iOS drops a modal that is presented while
 * a sibling is visible or still being dismissed.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const modalId = useId();

  useEffect(() => {
    if (!isRequested) return undefined;
    // While another modal is presented, the keyboard belongs to that modal.
    if (!selectHasModal(useModalQueueStore.getState())) Keyboard.dismiss();
    enqueueModal(modalId);
    return () => {
      setTimeout(() => dequeueModal(modalId), MODAL_DISMISS_DURATION_MS);
    };
  }, [isRequested, modalId]);

  return useModalQueueStore((state) => isRequested && state.modalIds[0] === modalId);
}

/**
 * Defers the app's modals until `present` settles. `present` shows a picker, share sheet, browser
 * or permission sheet, over which iOS would drop a modal and leave the queue blocked.
 */
export async function presentSystemModal<Result>(present: () => Promise<Result>): Promise<Result> {
  enqueuePriorityModal(SYSTEM_MODAL_ID);
  await waitUntilFirst(SYSTEM_MODAL_ID);
  try {
    return await present();
  } finally {
    setTimeout(() => dequeueModal(SYSTEM_MODAL_ID), MODAL_DISMISS_DURATION_MS);
  }
}
