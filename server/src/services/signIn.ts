import type { AppContext } from '../context.js';
import { ApiError } from '../http/apiError.js';
import type { Session } from '../schemas/auth.js';
import { findOrCreateAccount } from './accounts.js';
import { hashEmail, hashIpAddress } from './hashing.js';
import { consumeRateLimit } from './rateLimits.js';
import { createSession } from './sessions.js';
import {
  CODE_LIFETIME_MINUTES,
  consumeSignInCode,
  generateSignInCode,
  storeSignInCode,
} from './signInCodes.js';

interface SignInRequest {
  email: string;
  ipAddress: string;
}

/** Does not read `accounts`, so neither the response nor its timing reveals an account. */
export async function startSignIn(
  { config, mailer, rateLimiters }: AppContext,
  { email, ipAddress }: SignInRequest,
): Promise<void> {
  const emailHash = hashEmail(config, email);
  await consumeRateLimit(rateLimiters.signInRequestsPerIp, hashIpAddress(config, ipAddress));
  await consumeRateLimit(rateLimiters.codesPerEmail, emailHash);

  const code = generateSignInCode();
  try {
    await mailer.sendMail(email, {
      subject: `${code} is your Kinscale sign-in code`,
      text: [
        `Your Kinscale sign-in code is ${code}.`,
        `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
        "If you didn't ask for a code, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (error) {
    // An SMTP outage must not exhaust the limit of the address.
    await rateLimiters.codesPerEmail.reward(emailHash);
    throw error;
  }
  // Stored last, so that a failed resend leaves the previous code valid.
  await storeSignInCode(config, email, code);
}

export async function verifySignIn(
  { config, database, rateLimiters }: AppContext,
  { email, code, ipAddress }: SignInRequest & { code: string },
): Promise<Session> {
  const emailHash = hashEmail(config, email);
  await consumeRateLimit(rateLimiters.signInRequestsPerIp, hashIpAddress(config, ipAddress));
  // Incremented first and decremented on success, so concurrent attempts cannot exceed the limit.
  await consumeRateLimit(rateLimiters.failedAttemptsPerEmail, emailHash);

  const session = await database.transaction(async (transaction) => {
    // Throwing here would roll back the attempt count.
    if (!(await consumeSignInCode(config, email, code, transaction))) return null;
    const account = await findOrCreateAccount(email, transaction);
    return { token: await createSession(account.id, transaction), account };
  });
  if (!session) throw new ApiError('invalid_code', 'code: Is incorrect, expired or already used');

  await rateLimiters.failedAttemptsPerEmail.reward(emailHash);
  return session;
}
