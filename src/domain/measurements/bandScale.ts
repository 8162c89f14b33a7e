import type { Band, BandLevel } from '@/domain/bodyComposition/getBand';
import type { NormalRange } from '@/domain/bodyComposition/getNormalRange';
import { clampNumber } from '@/domain/units/rounding';

// The span of each segment of an open-ended range, as a fraction of its only limit.
const OPEN_SEGMENT_FRACTION = 0.35;
// Keeps the marker's centre off the gaps between segments and the ends of the bar.
const SEGMENT_INSET = 0.08;

/** Precedes a value, so that its level does not depend on colour. */
export const BAND_ARROWS: Record<BandLevel, string> = { low: '↓ ', normal: '', high: '↑ ' };

/** Returns the levels that a band bar shows as equally wide segments, lowest first. */
export function listBandLevels({ minimum, maximum }: NormalRange): BandLevel[] {
  if (minimum === null) return ['normal', 'high'];
  if (maximum === null) return ['low', 'normal'];
  return ['low', 'normal', 'high'];
}

/** Returns the values at the boundaries between the segments. */
export function listLimits({ minimum, maximum }: NormalRange): number[] {
  return [minimum, maximum].filter((limit) => limit !== null);
}

/** Returns the position of `value` on the bar from 0 to 1, always inside the segment of `level`. */
export function calculateMarkerPosition(value: number, { level, range }: Band): number {
  const levels = listBandLevels(range);
  const segmentIndex = levels.indexOf(level);
  const [firstLimit = value, secondLimit] = listLimits(range);
  const segmentSpan =
    secondLimit === undefined ? firstLimit * OPEN_SEGMENT_FRACTION : secondLimit - firstLimit;
  const segmentStart = firstLimit + (segmentIndex - 1) * segmentSpan;
  const offset = clampNumber(
    (value - segmentStart) / segmentSpan,
    SEGMENT_INSET,
    1 - SEGMENT_INSET,
  );
  return (segmentIndex + offset) / levels.length;
}
