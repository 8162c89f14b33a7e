import { createTimePhrases, type TimePhrases } from '@/domain/measurements/timePhrases';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';

import { useCurrentTime } from './useCurrentTime';

export function useTimePhrases(): TimePhrases {
  return createTimePhrases(useCurrentTime(), useCalendarSettings().uses24HourClock);
}
