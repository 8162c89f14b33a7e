import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

interface ImportLayoutProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step of an import. */
export const ImportLayout = ({ footer, children }: ImportLayoutProps): ReactElement => (
  <Screen header={<ScreenHeader title="Import" />} footer={footer}>
    {children}
  </Screen>
);
