import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const PostDetailScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="PostDetail" />} />
);
