import { create } from 'zustand';

interface ModalQueueState {
  /** The first modal is presented or being dismissed; the others wait. */
  modalIds: string[];
}

export const useModalQueueStore = create<ModalQueueState>(() => ({ modalIds: [] }));

export function selectHasModal({ modalIds }: ModalQueueState): boolean {
  return modalIds.length > 0;
}

export function enqueueModal(modalId: string): void {
  useModalQueueStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
}

/** Inserts `modalId` after the presented modal and before the waiting ones. */
export function enqueuePriorityModal(modalId: string): void {
  useModalQueueStore.setState(({ modalIds }) => ({
    modalIds: [...modalIds.slice(0, 1), modalId, ...modalIds.slice(1)],
  }));
}

/** Removes only the first occurrence: a modal that reopens during its dismissal has two. */
export function dequeueModal(modalId: string): void {
  useModalQueueStore.setState(({ modalIds }) => ({
    modalIds: modalIds.filter((_, index) => index !== modalIds.indexOf(modalId)),
  }));
}

/** Resolves when `modalId` is the first in the queue. */
export async function waitUntilFirst(modalId: string): Promise<void> {
  if (useModalQueueStore.getState().modalIds[0] === modalId) return;
  return new Promise((resolve) => {
    const unsubscribe = useModalQueueStore.subscribe(({ modalIds }) => {
      if (modalIds[0] !== modalId) return;
      unsubscribe();
      resolve();
    });
  });
}
