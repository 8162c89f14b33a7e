import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ErrorCard } from '@/components/common/ErrorCard';
import { EmptyPeriod } from '@/components/periods/EmptyPeriod';
import type { ReportEntry } from '@/domain/statistics/reportRows';
import type { Period } from '@/hooks/periods/usePeriod';
import { useReportRowsQuery } from '@/hooks/report/useReportRowsQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { SPACING } from '@/theme';
import type { Profile } from '@/types/profile';

import { ReportSkeleton } from './ReportSkeleton';
import { ReportTable } from './ReportTable';

interface ReportContentProps {
  profile: Profile;
  period: Period;
}

/** The table of `period`, or its loading, error or empty state. */
export const ReportContent = ({ profile, period }: ReportContentProps): ReactElement => {
  const navigation = useAppNavigation();
  const paddingBottom = useBottomInset();
  const { data: rows, isError, refetch } = useReportRowsQuery(profile, period);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [period.range.firstDate, period.range.lastDate]);

  const { showPeriod } = period;
  const handleOpenEntry = useCallback(
    (entry: ReportEntry) => {
      if (entry.kind === 'dailyAverage') showPeriod('day', entry.date);
      else navigation.navigate('MeasurementDetail', { measurementId: entry.measurementId });
    },
    [showPeriod, navigation],
  );

  function renderState(): ReactElement {
    if (isError) return <ErrorCard onRetry={() => void refetch()} />;
    if (rows === undefined) return <ReportSkeleton />;
    return (
      <Card hasPadding={false}>
        <EmptyPeriod icon={CalendarSearch} period={period} />
      </Card>
    );
  }

  if (isError || !rows?.length) {
    return (
      <ScrollView contentContainerStyle={[styles.state, { paddingBottom }]}>
        {renderState()}
      </ScrollView>
    );
  }
  return (
    <ReportTable
      rows={rows}

      onOpenEntry={handleOpenEntry}
      scrollViewRef={scrollViewRef}
    />
  );
};

const styles = StyleSheet.create({
  state: { paddingHorizontal: SPACING.lg },
});
