import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const AppearanceScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="Appearance" />} />
);
