import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { SignInFailure } from '@/hooks/onboarding/useSignInRequest';

const RETRY_TEXTS = {
  unreachable: { title: 'Can’t reach Kinscale', message: 'Check your connection and try again.' },
  unexpected: { title: 'Something went wrong', message: 'Please try again in a moment.' },
};

interface SignInFailureNoticeProps {
  failure: SignInFailure | null;
  onRetry: () => void;
}

export const SignInFailureNotice = ({
  failure,
  onRetry,
}: SignInFailureNoticeProps): ReactElement | null => {
  if (failure === null || failure === 'invalidCode' || failure === 'rejectedEmail') return null;
  if (failure === 'rateLimited') {
    return (
      <Notice
        icon={Hourglass}
        tone="high"
        title="Too many attempts"
        message="To keep your account safe, please try again later."
      />
    );
  }

  return (
    <Notice icon={CloudOff} tone="high" {...RETRY_TEXTS[failure]}>
      <Button label="Try again" variant="secondary" size="compact" onPress={onRetry} />
    </Notice>
  );
};
