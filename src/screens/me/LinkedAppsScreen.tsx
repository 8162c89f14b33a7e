import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HealthLinkPanel } from '@/components/health/HealthLinkPanel';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING } from '@/theme';

export const LinkedAppsScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="Linked Apps" />} contentStyle={styles.content}>
    <OfflineBanner />
    <HealthLinkPanel />
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
