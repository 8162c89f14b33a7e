import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { SessionContext } from '@/hooks/useSession';
import { useSessionQueryClient } from '@/hooks/useSessionQueryClient';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import type { Session } from '@/services/session/SessionManager';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export const SessionProvider = ({ session, children }: SessionProviderProps): ReactElement => {
  const queryClient = useSessionQueryClient(session.database);
  useSyncTriggers(session.syncWorker);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
};
