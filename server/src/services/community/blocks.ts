import { QueryTypes } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { BlockModel } from '../../models/block.js';
import type { Block } from '../../schemas/block.js';
import type { Cursor, Page } from '../../schemas/pagination.js';
import { loadAccount } from '../accounts.js';
import { buildPage } from '../pagination.js';
import { runCommunityWrite } from './communityWrite.js';
import { hasOwnerProfile } from './permissions.js';

const PAGE_SIZE = 100;

export async function listBlocks(
  { database, accountId }: AccountContext,
  cursor: Cursor,
): Promise<Page<Block>> {
  const [createdAt, id] = cursor ?? [];
  const rows = await database.query<Omit<Block, 'createdAt'> & { createdAt: Date }>(
    `SELECT blocked_account_id AS "accountId", name, thumb, created_at AS "createdAt"
     FROM blocks JOIN authors ON authors.account_id = blocked_account_id
     WHERE blocks.account_id = $accountId
     ${cursor ? 'AND (created_at, blocked_account_id) < ($createdAt, $id)' : ''}
     ORDER BY created_at DESC, blocked_account_id DESC LIMIT ${PAGE_SIZE + 1}`,
    { bind: { accountId, createdAt, id }, type: QueryTypes.SELECT },
  );
  const blocks = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(blocks, PAGE_SIZE, (block) => [block.createdAt, block.accountId]);
}

export async function blockAccount(
  { database, accountId }: AccountContext,
  blockedAccountId: string,
): Promise<void> {
  if (blockedAccountId === accountId) {
    throw new ApiError('invalid_request', 'accountId: An account cannot block itself');
  }
  await runCommunityWrite(database, accountId, async (transaction) => {
    const account = await loadAccount(accountId, transaction);
    if (!(await hasOwnerProfile(blockedAccountId, transaction))) {
      throw new ApiError('not_found', `accountId: No author has the id ${blockedAccountId}`);
    }
    await BlockModel.upsert({ accountId: account.id, blockedAccountId }, { transaction });
  });
}

export async function unblockAccount(
  { accountId }: AccountContext,
  blockedAccountId: string,
): Promise<void> {
  await BlockModel.destroy({ where: { accountId, blockedAccountId } });
}
