import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorCard } from '@/components/common/ErrorCard';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NotificationPermissionCard } from '@/components/notifications/NotificationPermissionCard';
import { NotificationSwitches } from '@/components/notifications/NotificationSwitches';
import { useNotificationPrefs } from '@/hooks/notifications/useNotificationPrefs';
import { useSyncStore } from '@/store/syncStore';
import { SPACING } from '@/theme';

export const NotificationsScreen = (): ReactElement => {
  const prefsQuery = useNotificationPrefs();
  const isServerReachable = useSyncStore((state) => state.isServerReachable);

  return (
    <Screen header={<ScreenHeader title="Notifications" />} contentStyle={styles.content}>
      {isServerReachable ? null : (
        <Notice
          icon={CloudOff}
          tone="high"
          title="Offline"
          message="The reminder works without a connection. Other changes apply once you’re back online."
        />
      )}
      <NotificationPermissionCard />
      {prefsQuery.isPending ? (
        <>
          <ListSkeleton title="Reminder" rowCount={1} />
          <ListSkeleton title="Updates" rowCount={2} />
        </>
      ) : null}
      {prefsQuery.isError ? (
        <ErrorCard
          message="We couldn’t load your notification settings."
          onRetry={() => void prefsQuery.refetch()}
        />
      ) : null}
      {prefsQuery.isSuccess ? <NotificationSwitches prefs={prefsQuery.data} /> : null}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
