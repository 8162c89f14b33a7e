import { randomInt, timingSafeEqual } from 'node:crypto';
import { Op, type Transaction } from 'sequelize';
import type { Config } from '../config.js';
import { SignInCodeModel } from '../models/signInCode.js';
import { hashEmail, hashSignInCode } from './hashing.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(config: Config, email: string, code: string): Promise<void> {
  await SignInCodeModel.upsert({
    emailHash: hashEmail(config, email),
    codeHash: hashSignInCode(config, email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  });
}

/** Deletes the stored code and returns true if `code` matches it; otherwise counts the attempt. */
export async function consumeSignInCode(
  config: Config,
  email: string,
  code: string,
  transaction: Transaction,
): Promise<boolean> {
  const storedCode = await SignInCodeModel.findOne({
    where: {
      emailHash: hashEmail(config, email),
      expiresAt: { [Op.gt]: new Date() },
      attemptCount: { [Op.lt]: MAX_ATTEMPT_COUNT },
    },
    lock: true,
    transaction,
  });
  if (!storedCode) return false;

  const codeHash = hashSignInCode(config, email, code);
  const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash));
  if (isMatch) await storedCode.destroy({ transaction });
  else await storedCode.increment('attemptCount', { transaction });
  return isMatch;
}

export async function deleteExpiredSignInCodes(): Promise<void> {
  await SignInCodeModel.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } });
}
