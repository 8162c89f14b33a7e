import type { Keyframes } from './demoMembers';

/** Interpolates linearly. After the last keyframe, the value stays constant. */
export function interpolateKeyframes([first, ...later]: Keyframes, daysAgo: number): number {
  let [startDaysAgo, startValue] = first;
  for (const [endDaysAgo, endValue] of later) {
    if (daysAgo > endDaysAgo) {
      const fraction = (startDaysAgo - daysAgo) / (startDaysAgo - endDaysAgo);
      return startValue + (endValue - startValue) * fraction;
    }
    [startDaysAgo, startValue] = [endDaysAgo, endValue];
  }
  return startValue;
}
