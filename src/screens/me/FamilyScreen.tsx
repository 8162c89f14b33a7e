import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export const FamilyScreen = (): ReactElement => <Screen header={<ScreenHeader title="Family" />} />;
