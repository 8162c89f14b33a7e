import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShareReportButton } from '@/components/importExport/ShareReportButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PeriodNavigator } from '@/components/periods/PeriodNavigator';
import { PeriodSelector } from '@/components/periods/PeriodSelector';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ReportContent } from '@/components/report/ReportContent';
import { usePeriod } from '@/hooks/periods/usePeriod';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { SPACING } from '@/theme';

const PERIOD_UNITS = ['day', 'month'] as const;

export const ReportScreen = (): ReactElement => {
  const profile = useSelectedProfile();
  const period = usePeriod(profile.id, PERIOD_UNITS);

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
          <PeriodSelector period={period} />
          <View style={styles.navigator}>
            <PeriodNavigator period={period} />
          </View>
        </>
      }
    >
      <ReportContent key={profile.id} profile={profile} period={period} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  navigator: { marginVertical: -SPACING.sm },
});
