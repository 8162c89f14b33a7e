import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { clampNumber } from '@/domain/units/rounding';

// About the interval between two frames of a real scale, so that the motion is continuous.
const DURATION_MS = 400;
const easeOut = Easing.out(Easing.quad);

/**
 * Returns a number that starts at 0 and eases towards `target`, or equals it if `isFinal`. A null
 * `target` keeps the last.
 */
export function useEasedNumber(target: number | null, isFinal: boolean): number {
  const isImmediate = useReducedMotion() || isFinal;
  const [endValue, setEndValue] = useState(target ?? 0);
  const [value, setValue] = useState(0);
  const valueRef = useRef(0);
  if (target !== null && target !== endValue) setEndValue(target);
  if (isImmediate && value !== endValue) setValue(endValue);

  useEffect(() => {
    if (isImmediate) {
      valueRef.current = endValue;
      return undefined;
    }
    const startValue = valueRef.current;
    const startMs = Date.now();
    let requestId = requestAnimationFrame(updateValue);

    function updateValue(): void {
      const progress = clampNumber((Date.now() - startMs) / DURATION_MS, 0, 1);
      valueRef.current = endValue + (startValue - endValue) * (1 - easeOut(progress));
      setValue(valueRef.current);
      if (progress < 1) requestId = requestAnimationFrame(updateValue);
    }

    return () => cancelAnimationFrame(requestId);
  }, [endValue, isImmediate]);

  return value;
}
