import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { containsDate } from '@/domain/statistics/periods';
import { formatCalendarDate } from '@/domain/time/dateFormatting';
import type { Period } from '@/hooks/periods/usePeriod';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SPACING } from '@/theme';
import type { IconComponent } from '@/types/icon';

interface EmptyPeriodProps {
  icon: IconComponent;
  period: Period;
  /** Replaces the default explanation. */
  message?: string;
}

function getDefaultMessage({ historyRange }: Period): string | null {
  if (historyRange === undefined) return null;
  if (historyRange === null) return 'Step on the scale, or add a weight by hand.';
  return `The latest one is from ${formatCalendarDate(historyRange.lastDate)}.`;
}

/** Card content for a period without data. Leads to the latest measurement, or to the first one. */
export const EmptyPeriod = ({ icon, period, message }: EmptyPeriodProps): ReactElement => {
  const navigation = useAppNavigation();
  const latestDate = period.historyRange?.lastDate;

  return (
    <View style={styles.content}>
      <IconTile icon={icon} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="section" align="center">
          No measurements in this period.
        </AppText>
        <AppText color="textSecondary" align="center">
          {message ?? getDefaultMessage(period)}
        </AppText>
      </View>
      {period.historyRange === null ? (
        <Button
          label="Enter a weight"
          variant="tinted"
          size="compact"
          onPress={() => navigation.navigate('WeightEntry')}
        />
      ) : null}
      {latestDate !== undefined && !containsDate(period.range, latestDate) ? (
        <Button
          label="Show the latest"
          variant="tinted"
          size="compact"
          onPress={() => period.selectDate(latestDate)}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { gap: SPACING.xs },
});
