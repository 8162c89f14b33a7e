import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const ProfileEditScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="ProfileEdit" />} />
);
