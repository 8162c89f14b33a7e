import { createHash, randomBytes } from 'node:crypto';
import { Op, QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { ApiError } from '../http/apiError.js';
import { SessionModel } from '../models/session.js';

const TOKEN_BYTE_COUNT = 32;
const HOUR_MS = 60 * 60 * 1000;
const IDLE_TIMEOUT_MS = 180 * 24 * HOUR_MS;
/** `lastUsedAt` is updated at most this often, so that most requests need no write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

interface SessionIdentity {
  sessionId: string;
  accountId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
}

/** Returns the token of the new session. Only its hash is stored. */
export async function createSession(accountId: string, transaction: Transaction): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await SessionModel.create(
    { accountId, tokenHash: hashToken(token), lastUsedAt: new Date() },
    { transaction },
  );
  return token;
}

export async function authenticateSession(
  database: Sequelize,
  authorizationHeader = '',
): Promise<SessionIdentity> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!token) throw createUnauthorizedError();

  // Every private request runs this query, so it bypasses the query builder.
  const [session] = await database.query<SessionIdentity & { lastUsedAt: Date }>(
    `SELECT id AS "sessionId", account_id AS "accountId", last_used_at AS "lastUsedAt"
     FROM sessions WHERE token_hash = $tokenHash`,
    { bind: { tokenHash: hashToken(token) }, type: QueryTypes.SELECT },
  );
  if (!session) throw createUnauthorizedError();

  const { sessionId, accountId, lastUsedAt } = session;
  const idleMs = Date.now() - lastUsedAt.getTime();
  if (idleMs >= IDLE_TIMEOUT_MS) throw createUnauthorizedError();
  if (idleMs >= RENEWAL_INTERVAL_MS) {
    await SessionModel.update({ lastUsedAt: new Date() }, { where: { id: sessionId } });
  }
  return { sessionId, accountId };
}

export async function deleteSession(sessionId: string): Promise<void> {
  await SessionModel.destroy({ where: { id: sessionId } });
}

export async function deleteExpiredSessions(): Promise<void> {
  const expiryThreshold = new Date(Date.now() - IDLE_TIMEOUT_MS);
  await SessionModel.destroy({ where: { lastUsedAt: { [Op.lte]: expiryThreshold } } });
}
