import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export const MeScreen = (): ReactElement => <Screen header={<TabHeader title="Me" />} />;
