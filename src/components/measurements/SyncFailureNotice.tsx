import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { ApiErrorCode } from '@/services/api/ApiError';

const DEFAULT_REASON = 'Kinscale couldn’t save this to your account.';

const REASONS: Partial<Record<string, string>> = {
  invalid_request:
    'A value wasn’t accepted. Check your phone’s date and time, and anything you typed.',
  invalid_image: 'The photo couldn’t be read. Choose another one.',
  payload_too_large: 'It is too large to upload. If it has a photo, choose another one.',
  profile_not_found: 'Its profile hasn’t reached your account yet. Check that profile in Family.',
  profile_limit_reached: 'Your account already has 16 profiles. Delete one, then retry.',
  owner_profile_required: 'The account holder’s profile can’t be deleted.',
  account_suspended: 'Your account is suspended.',
  forbidden: 'Your account isn’t allowed to make this change.',
  unexpected_response: 'Something on your network blocked it. Try another connection.',
} satisfies Partial<Record<ApiErrorCode, string>>;

interface SyncFailureNoticeProps {
  /** The error code of a measurement, profile or goal whose `syncState` is `failed`. */
  syncError: string | null;
  onRetry: () => void;
}

export const SyncFailureNotice = ({ syncError, onRetry }: SyncFailureNoticeProps): ReactElement => (
  <Notice
    icon={CloudAlert}
    tone="error"
    title="Saved on this phone only"
    message={REASONS[syncError ?? ''] ?? DEFAULT_REASON}
  >
    <Button label="Retry" variant="secondary" size="compact" onPress={onRetry} />
  </Notice>
);
