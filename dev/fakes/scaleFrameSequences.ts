import { roundHalfUp, toHundredths } from '@/domain/units/rounding';
import type { ScaleFrame } from '@/types/scale';

const RISING_WEIGHT_FRACTIONS = [0.18, 0.46, 0.73, 0.91, 0.98, 1.006, 0.998];
const PLAIN_FRAME_INTERVAL_MS = 150;
const REAL_FRAME_INTERVAL_MS = 400;
const IMPEDANCE_DELAY_MS = 4000;
const LOAD_REMOVAL_DELAY_MS = 1500;

export type ScaleResult = Pick<ScaleFrame, 'weightKg' | 'impedanceOhm'>;

export interface ScheduledFrame {
  /** Time since the previous frame. */
  delayMs: number;
  frame: ScaleFrame;
}

function createRisingFrames(weightKg: number, delayMs: number): ScheduledFrame[] {
  return RISING_WEIGHT_FRACTIONS.map((fraction) => ({
    delayMs,
    frame: { weightKg: roundHalfUp(weightKg * fraction, 1), stable: false, impedanceOhm: null },
  }));
}

/** Returns the frame that a scale repeats after a weigh-in that stabilised at `clockMs`. */
export function createResultFrame(result: ScaleResult, clockMs: number): ScaleFrame {
  const frameKey = `${clockMs}-${toHundredths(result.weightKg)}`;
  return { ...result, stable: true, frameKey, isLoadRemoved: true };
}

/** Unstable frames, then one stable frame with the impedance and no `frameKey`. */
export function createPlainSequence(result: ScaleResult): ScheduledFrame[] {
  return [
    ...createRisingFrames(result.weightKg, PLAIN_FRAME_INTERVAL_MS),
    { delayMs: PLAIN_FRAME_INTERVAL_MS, frame: { ...result, stable: true } },
  ];
}

/** The hardware's order: previous result, unstable frames, weight, impedance, load removed. */
export function createRealSequence(
  previousResultFrame: ScaleFrame,
  resultFrame: ScaleFrame,
): ScheduledFrame[] {
  const impedanceFrame = { ...resultFrame, isLoadRemoved: false };
  const weightFrame = { ...impedanceFrame, impedanceOhm: null, isImpedancePending: true };
  return [
    { delayMs: 0, frame: previousResultFrame },
    ...createRisingFrames(resultFrame.weightKg, REAL_FRAME_INTERVAL_MS),
    { delayMs: REAL_FRAME_INTERVAL_MS, frame: weightFrame },
    { delayMs: IMPEDANCE_DELAY_MS, frame: impedanceFrame },
    { delayMs: LOAD_REMOVAL_DELAY_MS, frame: resultFrame },
  ];
}
