import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const WeightEntryScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="WeightEntry" />} />
);
