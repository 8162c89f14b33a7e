import { useState } from 'react';

import { ApiError } from '@/services/api/ApiError';

export type SignInFailure =
  'invalidCode' | 'rejectedEmail' | 'rateLimited' | 'unreachable' | 'unexpected';

interface SignInRequest {
  isPending: boolean;
  failure: SignInFailure | null;
  /** Runs `request` unless one is pending. */
  sendRequest: (request: () => Promise<void>) => void;
  clearFailure: () => void;
}

function classifyError(error: unknown): SignInFailure {
  if (!(error instanceof ApiError)) return 'unexpected';
  if (error.code === 'invalid_code') return 'invalidCode';
  if (error.code === 'invalid_request') return 'rejectedEmail';
  if (error.code === 'rate_limited') return 'rateLimited';
  return error.status === null ? 'unreachable' : 'unexpected';
}

export function useSignInRequest(): SignInRequest {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  function sendRequest(request: () => Promise<void>): void {
    if (isPending) return;
    setIsPending(true);
    setFailure(null);
    request()
      .catch((error: unknown) => setFailure(classifyError(error)))
      .finally(() => setIsPending(false));
  }

  return { isPending, failure, sendRequest, clearFailure: () => setFailure(null) };
}
