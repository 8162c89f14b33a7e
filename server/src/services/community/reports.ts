import type { AccountContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { PostModel } from '../../models/post.js';
import { ReportModel } from '../../models/report.js';
import type { ReportReason } from '../../schemas/report.js';
import { loadAccount } from '../accounts.js';
import { consumeRateLimit } from '../rateLimits.js';
import { runCommunityWrite } from './communityWrite.js';
import { getPost } from './postQueries.js';

const AUTO_HIDE_REPORT_COUNT = 3;

export async function reportPost(
  context: AccountContext,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  await consumeRateLimit(context.rateLimiters.reportsPerAccount, context.accountId);

  await runCommunityWrite(context.database, postId, async (transaction) => {
    const { id: reporterId } = await loadAccount(context.accountId, transaction);
    if (await ReportModel.findOne({ where: { postId, reporterId }, transaction })) return;
    const post = await getPost(context, postId, transaction);
    if (post.authorAccountId === reporterId) {
      throw new ApiError('forbidden', 'id: An account cannot report its own post');
    }

    await ReportModel.create({ postId, reporterId, reason }, { transaction });
    const reportCount = await ReportModel.count({
      where: { postId, isDismissed: false },
      transaction,
    });
    if (reportCount >= AUTO_HIDE_REPORT_COUNT) {
      await PostModel.update({ isHidden: true }, { where: { id: postId }, transaction });
    }
  });
}
