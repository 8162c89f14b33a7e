import { create } from 'zustand';

export const useModalQueueStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

export function enqueueModal(modalId: string): void {
  useModalQueueStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
}

/** Removes only the first occurrence: a modal that reopens during its dismissal has two. */
export function dequeueModal(modalId: string): void {
  useModalQueueStore.setState(({ modalIds }) => ({
    modalIds: modalIds.filter((_, index) => index !== modalIds.indexOf(modalId)),
  }));
}
