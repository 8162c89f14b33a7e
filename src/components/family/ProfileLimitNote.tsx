import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { PROFILE_LIMIT_TEXT } from '@/components/profiles/profileLimitText';

export const ProfileLimitNote = (): ReactElement => (
  <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
    {`${PROFILE_LIMIT_TEXT}.`}
  </AppText>
);
