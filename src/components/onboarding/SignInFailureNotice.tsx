import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { SignInFailure } from '@/hooks/onboarding/useSignInRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Null for a failure that is shown as a field error. */
const NOTICE_CONTENT = {
  invalidCode: null,
  rejectedEmail: null,
  rateLimited: {
    icon: Hourglass,
    title: 'Too many attempts',
    message: 'To keep your account safe, please try again later.',
  },
  unreachable: {
    icon: CloudOff,
    title: 'Can’t reach Kinscale',
    message: 'Check your connection and try again.',
  },
  unexpected: {
    icon: CloudOff,
    title: 'Something went wrong',
    message: 'Please try again in a moment.',
  },
};

interface SignInFailureNoticeProps {
  failure: SignInFailure | null;
  onRetry: () => void;
}

export const SignInFailureNotice = ({
  failure,
  onRetry,
}: SignInFailureNoticeProps): ReactElement | null => {
  const content = failure && NOTICE_CONTENT[failure];
  useAnnouncement(content ? `${content.title}. ${content.message}` : undefined);
  if (content === null) return null;

  return (
    <Notice tone="high" {...content}>
      {failure === 'rateLimited' ? null : (
        <Button label="Try again" variant="secondary" size="compact" onPress={onRetry} />
      )}
    </Notice>
  );
};
