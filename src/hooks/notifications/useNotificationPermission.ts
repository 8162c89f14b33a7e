import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/device/NotificationService';
import { showErrorToast } from '@/store/toastStore';

const QUERY_KEY = ['notificationPermission'];

/** Returns this phone's permission, or undefined until it is known. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notificationService } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      notificationService.subscribeToPermission(() => {
        void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      }),
    [notificationService, queryClient],
  );

  return useQuery({ queryKey: QUERY_KEY, queryFn: () => notificationService.getPermission() }).data;
}

/** Returns a function that shows the system prompt, if the system still offers it. */
export function useRequestNotificationPermission(): () => void {
  const { notificationService } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => notificationService.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: () => showErrorToast('We couldn’t turn on notifications. Please try again.'),
  }).mutate;
}
