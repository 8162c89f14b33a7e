import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { presentSystemModal } from '@/hooks/useModalQueue';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { updateHealthLink } from '@/services/database/healthLink';
import { playHaptic } from '@/services/haptics';
import { showErrorToast } from '@/store/toastStore';

import { HEALTH_ACCESS_QUERY_KEY } from './useHealthAccess';

/** Requests access to the health store, and enables the link if it is granted. */
export function useConnectHealthStore(): UseMutationResult<void, Error, void> {
  const { healthSink } = useServices();
  const { database } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const access = await presentSystemModal(() => healthSink.requestAccess());
      await queryClient.invalidateQueries({ queryKey: HEALTH_ACCESS_QUERY_KEY });
      if (access.status !== 'granted') return;
      await database.write((transaction) => updateHealthLink(transaction, { enabled: true }));
      playHaptic('success');
    },
    onError: () =>
      showErrorToast(`We couldn’t connect to ${healthSink.storeName}. Please try again.`),
  });
}
