import { useCallback, useMemo, useState } from 'react';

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
import { useToday } from '@/hooks/useClock';

import { useHistoryRange } from './useMeasurementDates';

type PeriodOption = PeriodUnit | 'all';

export interface PeriodSelection {
  unit: PeriodOption;
  range: DateRange;
}

export interface Period extends PeriodSelection {
  selectableUnits: readonly PeriodOption[];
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
  /** Returns the results of `shiftBy(±1)` and of `selectUnit`. */
  listNextSelections(): PeriodSelection[];
}

function getSelectableRange(historyRange: Period['historyRange'], today: string): DateRange {
  return {
    firstDate: historyRange && historyRange.firstDate < today ? historyRange.firstDate : today,
    // After a flight westwards, a measurement's local date can be later than today.
    lastDate: historyRange && historyRange.lastDate > today ? historyRange.lastDate : today,
  };
}

/** The period that a screen shows. The current period advances with the date; a past one stays. */
export function usePeriod(profileId: string, selectableUnits: readonly PeriodOption[]): Period {
  const today = useToday();
  const { weekStartsOn } = useCalendarSettings();
  const historyRange = useHistoryRange(profileId);
  const [unit, setUnit] = useState<PeriodOption>('month');
  const [pinnedDate, setPinnedDate] = useState<string | null>(null);

  const showPeriod = useCallback(
    (nextUnit: PeriodOption, date: string) => {
      const isCurrent =
        nextUnit === 'all' || containsDate(getPeriodRange(nextUnit, date, weekStartsOn), today);
      setUnit(nextUnit);
      setPinnedDate(isCurrent ? null : date);
    },
    [today, weekStartsOn],
  );

  return useMemo(() => {
    const anchorDate = pinnedDate ?? today;
    const selectableRange = getSelectableRange(historyRange, today);
    const clampedDate = clampDate(anchorDate, selectableRange);
    const shiftDate = (periodCount: number): string =>
      unit === 'all' ? anchorDate : shiftPeriod(unit, anchorDate, periodCount);
    const createSelection = (option: PeriodOption, date: string): PeriodSelection => ({
      unit: option,
      range:
        option === 'all'
          ? extendToWholeMonths(selectableRange)
          : getPeriodRange(option, date, weekStartsOn),
    });

    return {
      ...createSelection(unit, anchorDate),
      selectableUnits,
      today,
      historyRange,
      selectableRange,
      selectUnit: (nextUnit) => showPeriod(nextUnit, clampedDate),
      selectDate: (date) => showPeriod(unit, date),
      showPeriod,
      shiftBy: (periodCount) => showPeriod(unit, shiftDate(periodCount)),
      listNextSelections: () => [
        createSelection(unit, shiftDate(-1)),
        createSelection(unit, shiftDate(1)),
        ...selectableUnits.map((option) => createSelection(option, clampedDate)),
      ],
    };
  }, [unit, selectableUnits, pinnedDate, today, historyRange, weekStartsOn, showPeriod]);
}
