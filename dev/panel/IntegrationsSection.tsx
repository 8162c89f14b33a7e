import type { ReactElement } from 'react';

import { HealthStoreControls } from './HealthStoreControls';
import { NotificationControls } from './NotificationControls';
import type { SectionProps } from './SectionProps';

export const IntegrationsSection = ({ controls }: SectionProps): ReactElement => (
  <>
    <NotificationControls controls={controls} />
    <HealthStoreControls controls={controls} />
  </>
);
