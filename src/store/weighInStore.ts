import { create } from 'zustand';

import type { WeighInController } from '@/services/weighIn/WeighInController';
import {
  INITIAL_WEIGH_IN_STATE,
  type PendingAssignment,
  type WeighInState,
} from '@/services/weighIn/WeighInState';

interface WeighInStoreState extends WeighInState {
  /** Null while no account with a profile is signed in. */
  controller: WeighInController | null;
  /** The unassigned readings that the profile chooser shows, one after another. */
  chooserReadingIds: string[];
}

/** Changes with every live frame, so always pass a selector. */
export const useWeighInStore = create<WeighInStoreState>(() => ({
  ...INITIAL_WEIGH_IN_STATE,
  controller: null,
  chooserReadingIds: [],
}));

export function openChooser(readingId: string): void {
  useWeighInStore.setState(({ chooserReadingIds }) => ({
    chooserReadingIds: [...chooserReadingIds, readingId],
  }));
}

export function closeChooser(readingId: string): void {
  useWeighInStore.setState(({ chooserReadingIds }) => ({
    chooserReadingIds: chooserReadingIds.filter((id) => id !== readingId),
  }));
}

/** Saves the unassigned reading as a measurement of `profileId`, which is then selected. */
export function assignReading(readingId: string, profileId: string): void {
  closeChooser(readingId);
  useWeighInStore.getState().controller?.assignReading(readingId, profileId);
}

export function discardReading(readingId: string): void {
  closeChooser(readingId);
  useWeighInStore.getState().controller?.discardReading(readingId);
}

export function acceptOfferedReading(): void {
  useWeighInStore.getState().controller?.acceptOffer();
}

export function dismissOfferedReading(): void {
  useWeighInStore.getState().controller?.dismissOffer();
}

/** True from the first live frame until the scale has finished. */
export function selectIsWeighInActive(state: WeighInState): boolean {
  return state.liveWeightKg !== null || state.isMeasuringComposition;
}

/** Skips the readings that have expired or were assigned on another phone. */
export function selectChooserAssignment(state: WeighInStoreState): PendingAssignment | undefined {
  return state.chooserReadingIds
    .map((readingId) => state.pendingAssignments.find(({ reading }) => reading.id === readingId))
    .find((assignment) => assignment !== undefined);
}
