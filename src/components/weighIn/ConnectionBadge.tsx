import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import type { ConnectionState } from '@/services/weighIn/WeighInState';
import { useWeighInStore } from '@/store/weighInStore';

export const CONNECTION_BADGES: Record<
  ConnectionState['connectionStatus'],
  ComponentProps<typeof Badge>
> = {
  connected: { label: 'Connected', tone: 'normal', icon: Bluetooth },
  searching: { label: 'Searching', tone: 'neutral', icon: BluetoothSearching },
  offline: { label: 'Offline', tone: 'high', icon: BluetoothOff },
};

export const ConnectionBadge = (): ReactElement => {
  const connectionStatus = useWeighInStore((state) => state.connectionStatus);
  return <Badge {...CONNECTION_BADGES[connectionStatus]} />;
};
