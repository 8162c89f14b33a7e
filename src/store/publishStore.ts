import { create } from 'zustand';

interface PublishState {
  /** From 0 to 1. */
  uploadProgress: number;
  lastPublishedPostId: string | null;
}

/** Outlives Compose Post, because an upload continues after that screen closes. */
export const usePublishStore = create<PublishState>(() => ({
  uploadProgress: 0,
  lastPublishedPostId: null,
}));
