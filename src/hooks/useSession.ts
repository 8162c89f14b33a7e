import { createContext, useContext } from 'react';

import type { Session } from '@/services/session/SessionManager';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) throw new Error('useSession requires a SessionContext provider');
  return session;
}
