import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ShareReportButton } from '@/components/importExport/ShareReportButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PeriodNavigator } from '@/components/periods/PeriodNavigator';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ReportContent } from '@/components/report/ReportContent';
import { usePeriod } from '@/hooks/periods/usePeriod';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { SPACING } from '@/theme';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
] as const;

export const ReportScreen = (): ReactElement => {
  const profile = useSelectedProfile();
  const period = usePeriod();

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title="Report">
            <ShareReportButton
              firstDate={period.range.firstDate}
              lastDate={period.range.lastDate}
            />
            <ProfileSwitcher />
          </TabHeader>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period.unit}
            onChange={period.selectUnit}
          />
          <View style={styles.navigator}>
            <PeriodNavigator period={period} />
          </View>
        </>
      }
    >
      <ReportContent key={profile.id} period={period} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  navigator: { marginVertical: -SPACING.sm },
});
