import { INITIAL_DETECTION_STATE } from '@/domain/scale/detectionState';
import type { DetectionHistory, DetectionState } from '@/domain/scale/detectionState';
import type { SqlReader, Transaction } from '@/services/database/Database';
import { getJsonValue, setJsonValue } from '@/services/database/keyValues';

function getStorageKey(scaleId: string): string {
  return `detectionHistory/${scaleId}`;
}

export async function loadDetectionState(
  reader: SqlReader,
  scaleId: string,
): Promise<DetectionState> {
  const history = await getJsonValue<DetectionHistory>(reader, getStorageKey(scaleId));
  return { ...INITIAL_DETECTION_STATE, ...history };
}

export function saveDetectionHistory(
  transaction: Transaction,
  scaleId: string,
  { recentFrameKeys, lastWeighIn, lastOffer, isOfferOpen }: DetectionHistory,
): Promise<void> {
  const history: DetectionHistory = { recentFrameKeys, lastWeighIn, lastOffer, isOfferOpen };
  return setJsonValue(transaction, getStorageKey(scaleId), history);
}
