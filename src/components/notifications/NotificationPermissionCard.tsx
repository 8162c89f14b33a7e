import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/hooks/notifications/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/store/toastStore';

/** Renders nothing while the permission is granted or unknown. */
export const NotificationPermissionCard = (): ReactElement | null => {
  const { notificationService } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  function handleOpenSettings(): void {
    notificationService.openSettings().catch(() => showErrorToast('We couldn’t open Settings.'));
  }

  if (permission === 'requestable') {
    return (
      <StateCard
        icon={BellRing}
        title="Get notified on this phone"
        message="Kinscale needs your permission before it can send what you choose below."
      >
        <Button label="Allow notifications" onPress={requestPermission} />
      </StateCard>
    );
  }
  if (permission === 'denied') {
    return (
      <StateCard
        icon={BellOff}
        tone="high"
        title="Notifications are off"
        message="Allow them for Kinscale in Settings to get reminders and updates on this phone."
      >
        <Button label="Open Settings" onPress={handleOpenSettings} />
      </StateCard>
    );
  }
  return null;
};
