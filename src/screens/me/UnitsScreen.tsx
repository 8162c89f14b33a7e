import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const UnitsScreen = (): ReactElement => <Screen header={<ScreenHeader title="Units" />} />;
