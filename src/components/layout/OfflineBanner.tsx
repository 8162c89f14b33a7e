import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useNetworkStore } from '@/store/networkStore';
import { useSyncStore } from '@/store/syncStore';

export const OfflineBanner = (): ReactElement | null => {
  const isConnected = useNetworkStore((state) => state.isConnected);
  const isServerReachable = useSyncStore((state) => state.isServerReachable);
  if (isServerReachable) return null;

  return (
    <Notice
      icon={CloudOff}
      tone="high"
      title={isConnected ? 'Can’t reach Kinscale' : 'No internet connection'}
      message="Weigh-ins are saved on this phone and sync later."
    />
  );
};
