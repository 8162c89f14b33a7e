/** One result of the scale, however many frames carried it. */
export interface WeighIn {
  id: string;
  weightKg: number;
  impedanceOhm: number | null;
  /** The phone's time at the first stable frame. */
  takenAtMs: number;
  /** True if the first stable frame had a load and followed unstable frames, so it is no repeat. */
  isFreshResult: boolean;
}

/** A weigh-in with the data that identifies its later frames. */
export interface TrackedWeighIn extends WeighIn {
  frameKeys: string[];
  latestFrame: { weightKg: number; receivedAtMs: number };
}

/** The part of the state that is persisted, per scale. */
export interface DetectionHistory {
  recentFrameKeys: string[];
  lastWeighIn: TrackedWeighIn | null;
  /** The latest result of unknown age. */
  lastOffer: TrackedWeighIn | null;
  /** False once `lastOffer` is accepted, dismissed or withdrawn. */
  isOfferOpen: boolean;
}

export interface DetectionState extends DetectionHistory {
  /** The time of the latest unstable frame, if that frame had a load. */
  loadDetectedAtMs: number | null;
}

export const INITIAL_DETECTION_STATE: DetectionState = {
  recentFrameKeys: [],
  lastWeighIn: null,
  lastOffer: null,
  isOfferOpen: false,
  loadDetectedAtMs: null,
};

/** Every event changes the `DetectionHistory`, which must be persisted with the event's effect. */
export type DetectionEvent =
  | { type: 'weighInDetected'; weighIn: WeighIn }
  | { type: 'impedanceReceived'; weighIn: WeighIn }
  | { type: 'resultOffered'; weighIn: WeighIn }
  | { type: 'frameKeyStored' };

export interface DetectionResult {
  state: DetectionState;
  /** Null for unstable frames and repeats. */
  event: DetectionEvent | null;
}
