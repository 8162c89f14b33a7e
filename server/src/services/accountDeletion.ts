import type { Transaction } from 'sequelize';
import type { AccountContext } from '../context.js';
import { AccountModel } from '../models/account.js';
import { PostModel } from '../models/post.js';
import { ProfileModel } from '../models/profile.js';
import { SignInCodeModel } from '../models/signInCode.js';
import { TombstoneModel } from '../models/tombstone.js';
import { loadAccount } from './accounts.js';
import { lockCommunity } from './community/communityWrite.js';
import { removePost } from './community/moderation.js';
import { hashEmail } from './hashing.js';
import { deleteRateLimits } from './rateLimits.js';
import { runAccountWrite } from './sync/accountWrite.js';

/** Uses one transaction per post, which delays only the writes to that post. */
async function deletePosts({ database, accountId }: AccountContext): Promise<void> {
  const posts = await PostModel.findAll({
    attributes: ['id'],
    where: { authorAccountId: accountId },
  });
  for (const { id } of posts) await removePost(database, id);
}

/** Sign-in codes and rate limits are keyed by a hash, so no foreign key cascades to them. */
async function deleteHashedRows(context: AccountContext, transaction: Transaction): Promise<void> {
  const account = await loadAccount(context.accountId, transaction);
  const emailHash = hashEmail(context.config, account.authSubject);
  await SignInCodeModel.destroy({ where: { emailHash }, transaction });
  await deleteRateLimits(context, [emailHash, account.id], transaction);
}

/**
 * Foreign keys cascade from the account's row to all its data. Posts, measurements and tombstones
 * can be numerous, so they are deleted before the community lock, which delays other accounts.
 */
export async function deleteAccount(context: AccountContext): Promise<void> {
  await deletePosts(context);
  await runAccountWrite(context, async ({ database, accountId, transaction }) => {
    await ProfileModel.destroy({ where: { accountId }, transaction });
    await TombstoneModel.destroy({ where: { accountId }, transaction });
    await deleteHashedRows(context, transaction);
    await lockCommunity(database, transaction);
    await AccountModel.destroy({ where: { id: accountId }, transaction });
  });
}
