import { roundHalfUp } from '@/domain/units/rounding';

import type { DetectionResult, DetectionState, TrackedWeighIn } from './detectionState';
import {
  hasLoad,
  isContinuation,
  isDuplicate,
  isFreshResult,
  isLoadDetected,
  isSpuriousResult,
  isWeightInRange,
} from './frameRules';
import type { ReceivedFrame } from './frameRules';

const MAX_RECENT_FRAME_KEYS = 64;
// Bounds the writes for a scale that advances its clock, and thus its key, in every repeat.
const MAX_FRAME_KEYS_PER_WEIGH_IN = 4;

/** Adds the key of `frame` to the history, unless it has none or is known. */
function storeFrameKey(state: DetectionState, { frameKey }: ReceivedFrame): DetectionResult {
  if (frameKey === undefined || state.recentFrameKeys.includes(frameKey))
    return { state, event: null };
  const recentFrameKeys = [...state.recentFrameKeys, frameKey].slice(-MAX_RECENT_FRAME_KEYS);
  return { state: { ...state, recentFrameKeys }, event: { type: 'frameKeyStored' } };
}

function includesFrameKey(frameKeys: string[], { frameKey }: ReceivedFrame): boolean {
  return frameKey !== undefined && frameKeys.includes(frameKey);
}

function createWeighIn(id: string, frame: ReceivedFrame, state: DetectionState): TrackedWeighIn {
  const { weightKg, impedanceOhm, frameKey, receivedAtMs } = frame;
  return {
    id,
    weightKg: roundHalfUp(weightKg, 2),
    impedanceOhm,
    takenAtMs: receivedAtMs,
    isFreshResult: isFreshResult(frame, state),
    frameKeys: frameKey === undefined ? [] : [frameKey],
    latestFrame: { weightKg, receivedAtMs },
  };
}

/** Attributes `frame` to `weighIn`, which is `state[field]`, and adds a missing impedance. */
function mergeFrame(
  state: DetectionState,
  field: 'lastWeighIn' | 'lastOffer',
  weighIn: TrackedWeighIn,
  frame: ReceivedFrame,
): DetectionResult {
  const { weightKg, frameKey, receivedAtMs } = frame;
  const shouldStoreKey =
    frameKey !== undefined &&
    !weighIn.frameKeys.includes(frameKey) &&
    weighIn.frameKeys.length < MAX_FRAME_KEYS_PER_WEIGH_IN;
  const merged: TrackedWeighIn = {
    ...weighIn,
    impedanceOhm: weighIn.impedanceOhm ?? frame.impedanceOhm,
    frameKeys: shouldStoreKey ? [...weighIn.frameKeys, frameKey] : weighIn.frameKeys,
    latestFrame: { weightKg, receivedAtMs },
  };
  const mergedState = { ...state, [field]: merged };
  const result = shouldStoreKey
    ? storeFrameKey(mergedState, frame)
    : { state: mergedState, event: null };

  if (merged.impedanceOhm === weighIn.impedanceOhm) return result;
  return { state: result.state, event: { type: 'impedanceReceived', weighIn: merged } };
}

function applyUnstableFrame(state: DetectionState, frame: ReceivedFrame): DetectionState {
  if (!hasLoad(frame)) return { ...state, loadDetectedAtMs: null };
  return { ...state, loadDetectedAtMs: frame.receivedAtMs, isOfferOpen: false };
}

/** Returns null unless `frame` has the key of an earlier result. */
function applyKnownResult(state: DetectionState, frame: ReceivedFrame): DetectionResult | null {
  const { lastWeighIn, lastOffer, recentFrameKeys } = state;
  if (lastWeighIn && includesFrameKey(lastWeighIn.frameKeys, frame)) {
    return mergeFrame(state, 'lastWeighIn', lastWeighIn, frame);
  }
  if (lastOffer && includesFrameKey(lastOffer.frameKeys, frame)) {
    return mergeFrame(state, 'lastOffer', lastOffer, frame);
  }
  return includesFrameKey(recentFrameKeys, frame) ? { state, event: null } : null;
}

/** Handles a result that the phone observed while it was taken. */
function applyLiveResult(
  state: DetectionState,
  frame: ReceivedFrame,
  createId: () => string,
): DetectionResult {
  const idleState = { ...state, loadDetectedAtMs: null, isOfferOpen: false };
  if (state.lastWeighIn && isDuplicate(frame, state.lastWeighIn)) {
    return mergeFrame(idleState, 'lastWeighIn', state.lastWeighIn, frame);
  }
  const weighIn = createWeighIn(createId(), frame, state);
  return {
    state: storeFrameKey({ ...idleState, lastWeighIn: weighIn }, frame).state,
    event: { type: 'weighInDetected', weighIn },
  };
}

/** Handles a result of unknown age: a weigh-in without the phone, or the wake-up replay. */
function applyUnobservedResult(
  state: DetectionState,
  frame: ReceivedFrame,
  createId: () => string,
): DetectionResult {
  if (state.lastOffer && isContinuation(frame, state.lastOffer)) {
    return mergeFrame(state, 'lastOffer', state.lastOffer, frame);
  }
  const weighIn = createWeighIn(createId(), frame, state);
  return {
    state: storeFrameKey({ ...state, lastOffer: weighIn, isOfferOpen: true }, frame).state,
    event: { type: 'resultOffered', weighIn },
  };
}

/**
 * Reduces the frames of one scale to one `weighInDetected` event per weigh-in. `createId` is called
 * if `frame` is the first frame of a new result.
 */
export function detectWeighIn(
  state: DetectionState,
  frame: ReceivedFrame,
  createId: () => string,
): DetectionResult {
  const { lastWeighIn } = state;
  if (!frame.stable) return { state: applyUnstableFrame(state, frame), event: null };
  if (!isWeightInRange(frame)) return { state: { ...state, loadDetectedAtMs: null }, event: null };

  // A stuck or reset scale clock gives a new weigh-in the key of an earlier one.
  const knownResult = isFreshResult(frame, state) ? null : applyKnownResult(state, frame);
  if (knownResult) return knownResult;

  if (lastWeighIn && !isLoadDetected(frame, state) && isContinuation(frame, lastWeighIn)) {
    return mergeFrame(state, 'lastWeighIn', lastWeighIn, frame);
  }
  if (isSpuriousResult(frame, lastWeighIn)) {
    return storeFrameKey({ ...state, loadDetectedAtMs: null }, frame);
  }

  return hasLoad(frame) || isLoadDetected(frame, state)
    ? applyLiveResult(state, frame, createId)
    : applyUnobservedResult(state, frame, createId);
}
