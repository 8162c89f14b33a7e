import { createTimePhrases, type TimePhrases } from '@/domain/measurements/timePhrases';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';

import { useCurrentTime } from '@/hooks/useClock';

export function useTimePhrases(): TimePhrases {
  return createTimePhrases(useCurrentTime(), useCalendarSettings().uses24HourClock);
}
