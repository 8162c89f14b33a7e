import type { ScaleAvailability } from '@/services/device/ScaleLink';

import type { ConnectionState } from './WeighInState';

interface ConnectionInput {
  isPaired: boolean;
  availability: ScaleAvailability;
  isReceivingFrames: boolean;
}

export function getConnectionState({
  isPaired,
  availability,
  isReceivingFrames,
}: ConnectionInput): ConnectionState {
  if (!isPaired) return { connectionStatus: 'offline', offlineCause: 'notPaired' };
  if (availability !== 'ready' && availability !== 'initializing') {
    return { connectionStatus: 'offline', offlineCause: availability };
  }
  return { connectionStatus: isReceivingFrames ? 'connected' : 'searching', offlineCause: null };
}
