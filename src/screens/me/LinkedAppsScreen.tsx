import type { ReactElement } from 'react';

import { HealthLinkPanel } from '@/components/health/HealthLinkPanel';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const LinkedAppsScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="Linked Apps" />}>
    <OfflineBanner />
    <HealthLinkPanel />
  </Screen>
);
