import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { StateCard } from './StateCard';

interface ErrorCardProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export const ErrorCard = ({
  title = 'Something went wrong',
  message = 'We couldn’t load this. Your measurements are still saved.',
  onRetry,
}: ErrorCardProps): ReactElement => (
  <StateCard icon={TriangleAlert} tone="high" title={title} message={message}>
    <Button label="Try again" variant="secondary" icon={RotateCw} onPress={onRetry} />
  </StateCard>
);
