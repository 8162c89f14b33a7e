import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { InsightCard } from '@/components/stats/InsightCard';
import { describeForecast } from '@/domain/goals/forecastText';
import { forecastGoal } from '@/domain/goals/goalForecast';
import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { MISSING_VALUE_TEXT } from '@/domain/units/createUnitFormatter';
import { useToday } from '@/hooks/useClock';
import { useWeightTrend } from '@/hooks/stats/useWeightTrend';
import { SPACING } from '@/theme';
import type { Goal } from '@/types/goal';

interface GoalForecastCardProps {
  goal: Goal;
}

const LabelledDate = ({ label, date }: { label: string; date: string | null }): ReactElement => {
  const dateText = date === null ? null : formatCalendarDate(date);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${dateText ?? 'none'}`}
      style={styles.date}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{dateText ?? MISSING_VALUE_TEXT}</AppText>
    </View>
  );
};

/** The forecast date beside the target date, or the reason that there is no forecast. */
export const GoalForecastCard = ({ goal }: GoalForecastCardProps): ReactElement | null => {
  const today = useToday();
  const trend = useWeightTrend(goal.profileId);
  if (trend === undefined) return null;

  const forecast = forecastGoal(goal, trend, today);
  const text = describeForecast(forecast, goal.targetDate, today);
  if (forecast.date === null) return <InsightCard icon={CalendarClock} {...text} />;

  return (
    <InsightCard icon={CalendarCheck} {...text}>
      <Divider />
      <View style={styles.dates}>
        <LabelledDate label="Forecast" date={forecast.date} />
        <LabelledDate label="Target date" date={goal.targetDate} />
      </View>
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', paddingVertical: SPACING.sm },
  date: { flex: 1, alignItems: 'center' },
});
