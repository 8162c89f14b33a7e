import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { formatNumber } from '@/domain/units/numberFormatting';
import type { IconComponent } from '@/types/icon';
import type { DiscoveredScale } from '@/types/scale';

import { formatScaleModel } from './formatScaleModel';

const MIN_STRONG_RSSI_DBM = -62;
const MIN_GOOD_RSSI_DBM = -78;

interface DiscoveredScaleRowProps {
  scale: DiscoveredScale;
  onPress: () => void;
}

function describeSignal(rssiDbm: number): { label: string; icon: IconComponent } {
  if (rssiDbm >= MIN_STRONG_RSSI_DBM) return { label: 'Strong signal', icon: Signal };
  if (rssiDbm >= MIN_GOOD_RSSI_DBM) return { label: 'Good signal', icon: SignalHigh };
  return { label: 'Weak signal', icon: SignalMedium };
}

export const DiscoveredScaleRow = ({ scale, onPress }: DiscoveredScaleRowProps): ReactElement => {
  const signal = describeSignal(scale.rssiDbm);

  return (
    <ListRow
      icon={signal.icon}
      title={formatScaleModel(scale.model)}
      subtitle={`${signal.label} · ${formatNumber(scale.rssiDbm, 0)}\u00A0dBm`}
      hasChevron={false}
      onPress={onPress}
    >
      <Badge label="Pair" tone="accent" />
    </ListRow>
  );
};
