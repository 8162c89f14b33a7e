import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import type { SyncState } from '@/types/sync';

import { Badge } from './Badge';

interface SyncBadgeProps {
  syncState: SyncState;
}

export const SyncBadge = ({ syncState }: SyncBadgeProps): ReactElement | null => {
  if (syncState === 'synced') return null;
  const isFailed = syncState === 'failed';

  return (
    <Badge
      label="not synced"
      tone={isFailed ? 'error' : 'high'}
      icon={isFailed ? CloudAlert : CloudOff}
    />
  );
};
