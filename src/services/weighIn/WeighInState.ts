import type { RankedProfile } from '@/domain/profiles/profileMatching';
import type { ProfileSummary } from '@/services/database/profiles';
import type { UnassignedReading } from '@/services/database/unassignedReadings';
import type { ScaleAvailability } from '@/services/device/ScaleLink';
import type { Reading } from '@/types/measurement';

type OfflineCause = 'notPaired' | Exclude<ScaleAvailability, 'ready' | 'initializing'>;

export interface ConnectionState {
  /** `searching` is the normal state while the scale is asleep. */
  connectionStatus: 'offline' | 'searching' | 'connected';
  /** Null unless `connectionStatus` is `offline`. */
  offlineCause: OfflineCause | null;
}

export interface LiveState {
  /** Null unless someone is on the scale or the weight has just stabilised. */
  liveWeightKg: number | null;
  isWeightStable: boolean;
  /** True between the stable weight and the impedance. */
  isMeasuringComposition: boolean;
}

export interface PendingAssignment {
  reading: UnassignedReading;
  /** Every profile: candidates first, then the others, each group closest first. */
  rankedProfiles: RankedProfile<ProfileSummary>[];
}

export interface WeighInState extends ConnectionState, LiveState {
  /** A result that the scale took without the phone, for the user to accept or dismiss. */
  offeredReading: Reading | null;
  /** The unassigned readings that have not expired, newest first. */
  pendingAssignments: PendingAssignment[];
}

export const IDLE_LIVE_STATE: LiveState = {
  liveWeightKg: null,
  isWeightStable: false,
  isMeasuringComposition: false,
};

export const INITIAL_WEIGH_IN_STATE: WeighInState = {
  ...IDLE_LIVE_STATE,
  connectionStatus: 'searching',
  offlineCause: null,
  offeredReading: null,
  pendingAssignments: [],
};
