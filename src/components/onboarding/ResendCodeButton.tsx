import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useCountdown } from '@/hooks/useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Disabled for `RESEND_DELAY_SECONDS` after it mounts. */
export const ResendCodeButton = ({ isLoading, onPress }: ResendCodeButtonProps): ReactElement => {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="text"
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
};
