import { startSignIn } from '@/services/api/auth';
import { createHttpClient } from '@/services/api/createHttpClient';

import { fetchLatestCode } from '../fetchLatestCode';

/** Has the server send a code to `email`, and returns it from the mail inbox. */
export async function requestSignInCode(gatewayUrl: string, email: string): Promise<string> {
  await startSignIn(createHttpClient(`${gatewayUrl}/api`), email);
  const signInCode = await fetchLatestCode(gatewayUrl, email);
  if (signInCode === null) throw new Error(`The inbox has no sign-in code for email ${email}`);
  return signInCode.code;
}
