import axios from 'axios';

import type { SignInCode } from './signInCode';

/** Returns the newest code sent to `email`, or to anyone when `email` is omitted. */
export async function fetchLatestCode(
  gatewayUrl: string,
  email?: string,
): Promise<SignInCode | null> {
  const response = await axios.get<SignInCode | null>(`${gatewayUrl}/inbox/latest-code`, {
    params: { email },
  });
  return response.data;
}
