import { create } from 'zustand';

import type { SessionState } from '@/services/session/SessionManager';

export const useSessionStore = create<SessionState>(() => ({ status: 'signedOut', reason: null }));
