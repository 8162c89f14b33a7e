import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useSession } from '@/hooks/useSession';
import { useSyncStore } from '@/store/syncStore';
import { showErrorToast, showToast } from '@/store/toastStore';
import { useTheme } from '@/theme';

import { describeSyncStatus } from './describeSyncStatus';
import { FailedChanges } from './FailedChanges';

export const SyncSection = (): ReactElement => {
  const { colors } = useTheme();
  const { syncWorker } = useSession();
  const status = useSyncStore();
  const { icon, tone, title, subtitle } = describeSyncStatus(status);
  const sync = useMutation({ mutationFn: () => syncWorker.requestSync() });

  function showSyncOutcome(): void {
    const { isServerReachable, failedCount } = useSyncStore.getState();
    if (!isServerReachable) showErrorToast('Can’t reach Kinscale. We’ll keep trying.');
    else if (failedCount === 0) showToast('Synced');
  }

  return (
    <>
      <ListGroup title="Cloud backup">
        <ListRow title={title} subtitle={subtitle} leading={<IconTile icon={icon} tone={tone} />} />
        <ListRow
          icon={RefreshCw}
          title="Sync now"
          hasChevron={false}
          isDisabled={sync.isPending}
          onPress={() => sync.mutate(undefined, { onSuccess: showSyncOutcome })}
        >
          {sync.isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
        </ListRow>
      </ListGroup>
      {status.failedCount > 0 ? <FailedChanges /> : null}
    </>
  );
};
