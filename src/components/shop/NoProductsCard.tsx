import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { StateCard } from '@/components/common/StateCard';
import { hasErrorCode } from '@/services/api/hasErrorCode';

interface NoProductsCardProps {
  /** Null if the catalogue is empty. */
  error: Error | null;
  onRetry: () => void;
}

export const NoProductsCard = ({ error, onRetry }: NoProductsCardProps): ReactElement => {
  if (error === null) {
    return (
      <StateCard
        icon={ShoppingBag}
        title="Nothing in the shop yet"
        message="Scales and accessories will appear here. Check back soon."
      />
    );
  }
  if (hasErrorCode(error, 'network_error')) {
    return (
      <StateCard
        icon={CloudOff}
        tone="high"
        title="Offline"
        message="We couldn’t load the shop. Check your connection and try again."
      >
        <Button label="Try again" variant="secondary" icon={RotateCw} onPress={onRetry} />
      </StateCard>
    );
  }
  return (
    <ErrorCard
      title="The shop didn’t load"
      message="The problem is on our side. Please try again in a moment."
      onRetry={onRetry}
    />
  );
};
