import type { Transaction } from 'sequelize';
import type { AccountContext } from '../../context.js';
import type { Post } from '../../schemas/post.js';
import { enqueuePush } from '../push/pushQueue.js';

export async function notifyPostAuthor(
  context: AccountContext,
  eventType: 'like' | 'comment',
  post: Post,
  transaction: Transaction,
): Promise<void> {
  if (post.authorAccountId === context.accountId) return;
  await enqueuePush(
    context,
    { recipientAccountId: post.authorAccountId, eventType, targetId: post.id },
    transaction,
  );
}
