import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { StateCard } from './StateCard';

interface LoadErrorCardProps {
  /** Completes the sentence "We couldn’t load …". */
  subject: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export const LoadErrorCard = ({
  subject,
  isRetrying,
  onRetry,
}: LoadErrorCardProps): ReactElement => (
  <StateCard
    icon={CloudOff}
    tone="high"
    title="Offline"
    message={`We couldn’t load ${subject}. Check your connection and try again.`}
  >
    <Button
      label="Try again"
      variant="secondary"
      icon={RotateCw}
      isLoading={isRetrying}
      onPress={onRetry}
    />
  </StateCard>
);
