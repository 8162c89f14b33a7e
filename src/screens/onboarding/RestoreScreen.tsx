import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FadeInView } from '@/components/common/FadeInView';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StateCard } from '@/components/common/StateCard';
import { Screen } from '@/components/layout/Screen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useSyncStore } from '@/store/syncStore';

// A new account has nothing to restore and leaves this screen before the delay ends.
const FADE_IN_DELAY_MS = 400;

export const RestoreScreen = (): ReactElement => {
  const { sessionManager } = useServices();
  const { syncWorker } = useSession();
  const { isServerReachable, restoreProgress } = useSyncStore();
  const retry = useMutation({ mutationFn: () => syncWorker.requestSync() });

  return (
    <Screen contentStyle={styles.content}>
      <FadeInView delayMs={FADE_IN_DELAY_MS}>
        {isServerReachable ? (
          <StateCard
            icon={CloudDownload}
            title="Restoring your history"
            message="We’re bringing your family’s profiles and measurements to this phone."
          >
            <ProgressBar label="Restore progress" progress={restoreProgress} />
            <AppText variant="label" color="textMuted" align="center">
              {Math.round(restoreProgress * 100)}%
            </AppText>
          </StateCard>
        ) : (
          <StateCard
            icon={CloudOff}
            tone="high"
            title="Can’t reach Kinscale"
            message="Check your connection. We’ll carry on loading your account where we stopped."
          >
            <Button label="Try again" isLoading={retry.isPending} onPress={retry.mutate} />
            <Button
              label="Sign out"
              variant="secondary"
              onPress={() => void sessionManager.signOut()}
            />
          </StateCard>
        )}
      </FadeInView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
