import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export const CommunityScreen = (): ReactElement => (
  <Screen header={<TabHeader title="Community" />} />
);
