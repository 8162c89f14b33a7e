import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export const HomeScreen = (): ReactElement => <Screen header={<TabHeader title="Home" />} />;
