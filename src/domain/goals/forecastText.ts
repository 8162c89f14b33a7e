import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { toEpochDay } from '@/domain/statistics/series';
import { formatCount } from '@/domain/units/numberFormatting';

import type { GoalForecast, NoForecastReason } from './goalForecast';

const MAX_MONTHS_WITHOUT_YEAR = 6;
const MAX_DISPLAYED_WEEKS = 12;
const DAYS_PER_MONTH = 30.44;

export const INSUFFICIENT_DATA_HINT = 'Weigh in on 4 days across 2 weeks to see it.';

interface ForecastText {
  title: string;
  subtitle: string;
}

const NO_FORECAST_TEXTS: Record<NoForecastReason, ForecastText> = {
  insufficientData: { title: 'No forecast yet', subtitle: INSUFFICIENT_DATA_HINT },
  steady: {
    title: 'No forecast right now',
    subtitle: 'Your weight held steady over the last 4 weeks.',
  },
  movingAway: {
    title: 'No forecast right now',
    subtitle: 'The last 4 weeks moved away from your target.',
  },
  tooSlow: {
    title: 'No forecast right now',
    subtitle: 'At this pace your target is over 2 years away.',
  },
};

/** Returns "March", or "March 2028" for a date that is many months after `today`. */
export function formatForecastMonth(forecastDate: string, today: string): string {
  const date = parseISO(forecastDate);
  const monthCount = differenceInCalendarMonths(date, parseISO(today));
  return format(date, monthCount > MAX_MONTHS_WITHOUT_YEAR ? 'MMMM yyyy' : 'MMMM');
}

function formatDuration(dayCount: number): string {
  const weekCount = Math.round(dayCount / daysInWeek);
  return weekCount > MAX_DISPLAYED_WEEKS
    ? formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month')
    : formatCount(weekCount, 'week');
}

export function describeForecast(
  forecast: GoalForecast,
  targetDate: string | null,
  today: string,
): ForecastText {
  if (forecast.date === null) return NO_FORECAST_TEXTS[forecast.reason];

  const month = formatForecastMonth(forecast.date, today);
  const onTrackTitle = `On track for ${month}`;
  if (targetDate === null) return { title: onTrackTitle, subtitle: 'Based on the last 4 weeks.' };

  const delayDays = toEpochDay(forecast.date) - toEpochDay(targetDate);
  if (Math.abs(delayDays) < daysInWeek) {
    return { title: onTrackTitle, subtitle: 'Within a week of your target date.' };
  }
  const duration = formatDuration(Math.abs(delayDays));
  return delayDays < 0
    ? { title: onTrackTitle, subtitle: `About ${duration} before your target date.` }
    : { title: `Heading for ${month}`, subtitle: `About ${duration} after your target date.` };
}
