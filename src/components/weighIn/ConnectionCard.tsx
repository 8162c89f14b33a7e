import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { ScaleAvailabilityCard } from '@/components/pairing/ScaleAvailabilityCard';
import { useWeighInStore } from '@/store/weighInStore';

import { CONNECTION_BADGES } from './ConnectionBadge';

const CARD_TEXTS = {
  connected: {
    title: 'Your scale is connected',
    message: 'Step on, and your weigh-in is saved whichever tab you’re on.',
  },
  searching: {
    title: 'Waiting for your scale',
    message:
      'It sleeps between weigh-ins. Step on to wake it, with Kinscale open and your phone close by.',
  },
  offline: {
    title: 'No scale paired',
    message: 'Pair your scale once, and every weigh-in arrives by itself.',
  },
};

interface ConnectionCardProps {
  onPair: () => void;
}

export const ConnectionCard = ({ onPair }: ConnectionCardProps): ReactElement => {
  const connectionStatus = useWeighInStore((state) => state.connectionStatus);
  const offlineCause = useWeighInStore((state) => state.offlineCause);
  const { icon, tone } = CONNECTION_BADGES[connectionStatus];

  if (offlineCause !== null && offlineCause !== 'notPaired') {
    return <ScaleAvailabilityCard availability={offlineCause} />;
  }

  return (
    <StateCard icon={icon} tone={tone} {...CARD_TEXTS[connectionStatus]}>
      {offlineCause === 'notPaired' ? <Button label="Pair a scale" onPress={onPair} /> : null}
    </StateCard>
  );
};
