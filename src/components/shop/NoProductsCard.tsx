import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';

import { ErrorCard } from '@/components/common/ErrorCard';
import { LoadErrorCard } from '@/components/common/LoadErrorCard';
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
    return <LoadErrorCard subject="the shop" onRetry={onRetry} />;
  }
  return (
    <ErrorCard
      title="The shop didn’t load"
      message="The problem is on our side. Please try again in a moment."
      onRetry={onRetry}
    />
  );
};
