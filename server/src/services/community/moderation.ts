import { QueryTypes, type Sequelize } from 'sequelize';
import { AccountModel } from '../../models/account.js';
import { PostModel } from '../../models/post.js';
import { PostPhotoModel } from '../../models/postPhoto.js';
import { ReportModel } from '../../models/report.js';
import type { ReportReason } from '../../schemas/report.js';
import { runCommunityWrite } from './communityWrite.js';
import { replaceWithTombstone } from './contentTombstones.js';

export interface ReportedPost {
  id: string;
  text: string;
  createdAt: Date;
  isHidden: boolean;
  authorAccountId: string;
  authorName: string;
  isAuthorSuspended: boolean;
  reasons: ReportReason[];
}

/** Oldest first. Includes a hidden post whose reporters have deleted their accounts. */
export function listReportedPosts(database: Sequelize): Promise<ReportedPost[]> {
  return database.query<ReportedPost>(
    `SELECT posts.id, text, posts.created_at AS "createdAt", is_hidden AS "isHidden",
       author_account_id AS "authorAccountId", name AS "authorName",
       is_suspended AS "isAuthorSuspended",
       ARRAY(
         SELECT reason FROM reports WHERE post_id = posts.id AND NOT is_dismissed ORDER BY reason
       ) AS reasons
     FROM posts
     JOIN authors ON authors.account_id = author_account_id
     JOIN accounts ON accounts.id = author_account_id
     WHERE posts.id IN (
       SELECT post_id FROM reports WHERE NOT is_dismissed UNION SELECT id FROM posts WHERE is_hidden
     )
     ORDER BY posts.created_at`,
    { type: QueryTypes.SELECT },
  );
}

/** Returns the JPEG data of a post's photos, even if the post is hidden. */
export async function listPostPhotos(postId: string): Promise<Buffer[]> {
  const photos = await PostPhotoModel.findAll({ where: { postId }, order: ['sortIndex'] });
  return photos.map((photo) => photo.jpeg);
}

/** Dismisses the post's reports and shows it again. Returns false if the post does not exist. */
export function restorePost(database: Sequelize, id: string): Promise<boolean> {
  return runCommunityWrite(database, id, async (transaction) => {
    await ReportModel.update({ isDismissed: true }, { where: { postId: id }, transaction });
    const [rowCount] = await PostModel.update({ isHidden: false }, { where: { id }, transaction });
    return rowCount > 0;
  });
}

/** Returns false if the post does not exist. */
export function removePost(database: Sequelize, id: string): Promise<boolean> {
  return runCommunityWrite(database, id, async (transaction) => {
    const post = await PostModel.findByPk(id, { transaction });
    if (post) await replaceWithTombstone('post', post, transaction);
    return post !== null;
  });
}

/** Returns false if the account does not exist. */
export async function setAccountSuspended(id: string, isSuspended: boolean): Promise<boolean> {
  const [rowCount] = await AccountModel.update({ isSuspended }, { where: { id } });
  return rowCount > 0;
}
