import type { ReactElement } from 'react';

import { SessionProvider } from '@/components/layout/SessionProvider';
import { useSignOutCleanup } from '@/hooks/account/useSignOutCleanup';
import { RestoreScreen } from '@/screens/onboarding/RestoreScreen';
import { useSessionStore } from '@/store/sessionStore';
import { useSyncStore } from '@/store/syncStore';

import { AccountNavigator } from './AccountNavigator';
import { SignInNavigator } from './SignInNavigator';

export const RootNavigator = (): ReactElement => {
  const sessionState = useSessionStore();
  const isRestoreComplete = useSyncStore((state) => state.isRestoreComplete);
  useSignOutCleanup();
  if (sessionState.status === 'signedOut') return <SignInNavigator />;

  // Until the restore is complete, an empty database does not mean that the account is new.
  return (
    <SessionProvider key={sessionState.session.token} session={sessionState.session}>
      {isRestoreComplete ? <AccountNavigator /> : <RestoreScreen />}
    </SessionProvider>
  );
};
