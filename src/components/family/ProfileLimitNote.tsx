import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { MAX_PROFILE_COUNT } from '@/services/database/profiles';

export const ProfileLimitNote = (): ReactElement => (
  <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
    {`Maximum ${MAX_PROFILE_COUNT} profiles.`}
  </AppText>
);
