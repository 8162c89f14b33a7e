import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useSessionStore } from '@/store/sessionStore';

const MESSAGES = {
  expired: 'You were signed out. Sign in again to carry on; your weigh-ins are safe on this phone.',
  accountDeleted: 'Your account and its data have been deleted.',
  accountPresumedDeleted: 'Your account has been deleted.',
};

export const SessionEndNotice = (): ReactElement | null => {
  const reason = useSessionStore((state) => (state.status === 'signedOut' ? state.reason : null));
  if (reason === null || reason === 'signedOut') return null;
  return <Notice icon={Info} message={MESSAGES[reason]} />;
};
