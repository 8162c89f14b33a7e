import { z } from 'zod';
import { accountSchema } from './account.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email }));

export const signInStartSchema = z.object({ email: emailSchema }).meta({ id: 'SignInStartInput' });

export const signInVerifySchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/, 'Must be 6 digits') })
  .meta({ id: 'SignInVerifyInput' });

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
