import { useCallback, useState } from 'react';

import {
  clampDate,
  containsDate,
  extendToWholeMonths,
  getPeriodRange,
  shiftPeriod,
  type DateRange,
  type PeriodUnit,
} from '@/domain/statistics/periods';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';

import { useHistoryRange } from './useMeasurementDates';
import { useToday } from '@/hooks/useClock';

type PeriodOption = PeriodUnit | 'all';

export interface Period {
  unit: PeriodOption;
  range: DateRange;
  today: string;
  /** The dates of the first and last measurement; null without any, undefined until loaded. */
  historyRange: DateRange | null | undefined;
  /** The dates that the user can navigate to. */
  selectableRange: DateRange;
  selectUnit(unit: PeriodOption): void;
  /** Shows the period of the current unit that contains `date`. */
  selectDate(date: string): void;
  /** Shows the period of `unit` that contains `date`. Keeps its identity when the period changes. */
  showPeriod(unit: PeriodOption, date: string): void;
  shiftBy(periodCount: number): void;
}

/** The period that a screen shows. The current period advances with the date; a past one stays. */
export function usePeriod(): Period {
  const today = useToday();
  const { weekStartsOn } = useCalendarSettings();
  const historyRange = useHistoryRange();
  const [unit, setUnit] = useState<PeriodOption>('month');
  const [pinnedDate, setPinnedDate] = useState<string | null>(null);

  const anchorDate = pinnedDate ?? today;
  const selectableRange = {
    firstDate: historyRange && historyRange.firstDate < today ? historyRange.firstDate : today,
    // After a flight westwards, a measurement's local date can be later than today.
    lastDate: historyRange && historyRange.lastDate > today ? historyRange.lastDate : today,
  };

  const showPeriod = useCallback(
    (nextUnit: PeriodOption, date: string) => {
      const isCurrent =
        nextUnit === 'all' || containsDate(getPeriodRange(nextUnit, date, weekStartsOn), today);
      setUnit(nextUnit);
      setPinnedDate(isCurrent ? null : date);
    },
    [today, weekStartsOn],
  );

  return {
    unit,
    range:
      unit === 'all'
        ? extendToWholeMonths(selectableRange)
        : getPeriodRange(unit, anchorDate, weekStartsOn),
    today,
    historyRange,
    selectableRange,
    selectUnit: (nextUnit) => showPeriod(nextUnit, clampDate(anchorDate, selectableRange)),
    selectDate: (date) => showPeriod(unit, date),
    showPeriod,
    shiftBy(periodCount) {
      if (unit !== 'all') showPeriod(unit, shiftPeriod(unit, anchorDate, periodCount));
    },
  };
}
