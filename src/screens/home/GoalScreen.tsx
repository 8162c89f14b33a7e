import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const GoalScreen = (): ReactElement => <Screen header={<ScreenHeader title="Goal" />} />;
