import type { ApiSchemas } from '@/services/api/ApiSchemas';

import type { FakeAccount } from './FakeAccount';
import { assertValid, FakeHttpError } from './FakeHttpError';

interface FakeContent {
  id: string;
  author: FakeAccount;
  text: string;
  createdAt: string;
  editedAt: string | null;
}

interface FakePost extends FakeContent {
  photos: string[];
  likers: Set<FakeAccount>;
  reporters: Set<FakeAccount>;
}

interface FakeComment extends FakeContent {
  postId: string;
}

const HIDING_REPORT_COUNT = 3;

export function assertValidText(text: string, maxLength: number) {
  assertValid(text.trim() !== '' && [...text].length <= maxLength);
}

export function assertAuthor(content: FakeContent, account: FakeAccount) {
  if (content.author !== account) throw new FakeHttpError(403, 'forbidden');
}

export function getAuthorFields(account: FakeAccount) {
  const owner = account.listRows('profile').find((profile) => profile.isOwner);
  if (!owner) throw new FakeHttpError(409, 'owner_profile_required');
  return {
    authorAccountId: account.id,
    authorName: owner.name,
    authorThumb: owner.photoThumb && `/photos/${owner.id}`,
  };
}

/** The posts, comments and blocks of all accounts, with the server's visibility rules. */
export class FakeCommunity {
  /** Oldest first, like `commentsById` and `blocks`. */
  readonly postsById = new Map<string, FakePost>();
  readonly commentsById = new Map<string, FakeComment>();
  readonly deletedIds = new Set<string>();
  readonly suspendedAccounts = new Set<FakeAccount>();
  blocks: { blocker: FakeAccount; blocked: FakeAccount; createdAt: string }[] = [];
  private lastTimestampMs = 0;

  /** Returns the current time, later than every earlier result. */
  createTimestamp() {
    this.lastTimestampMs = Math.max(Date.now(), this.lastTimestampMs + 1);
    return new Date(this.lastTimestampMs).toISOString();
  }

  assertNotSuspended(account: FakeAccount) {
    if (this.suspendedAccounts.has(account)) throw new FakeHttpError(403, 'account_suspended');
  }

  buildContent(author: FakeAccount, id: string, text: string): FakeContent {
    this.assertNotSuspended(author);
    getAuthorFields(author);
    if (this.deletedIds.has(id)) throw new FakeHttpError(410, 'row_deleted');
    return { id, author, text, createdAt: this.createTimestamp(), editedAt: null };
  }

  editText(content: FakeContent, account: FakeAccount, text: string) {
    assertAuthor(content, account);
    this.assertNotSuspended(account);
    if (text !== content.text) Object.assign(content, { text, editedAt: this.createTimestamp() });
  }

  listVisiblePosts(viewer: FakeAccount) {
    return [...this.postsById.values()].filter(
      ({ author, reporters }) =>
        reporters.size < HIDING_REPORT_COUNT &&
        !reporters.has(viewer) &&
        !this.hasBlockBetween(viewer, author),
    );
  }

  getVisiblePost(viewer: FakeAccount, postId: string) {
    const post = this.listVisiblePosts(viewer).find(({ id }) => id === postId);
    if (!post) throw new FakeHttpError(404, 'not_found');
    return post;
  }

  listVisibleComments(viewer: FakeAccount, postId: string) {
    return [...this.commentsById.values()].filter(
      (comment) => comment.postId === postId && !this.hasBlockBetween(viewer, comment.author),
    );
  }

  toPostBody(post: FakePost, viewer: FakeAccount): ApiSchemas['Post'] {
    const { id, text, photos, createdAt, editedAt } = post;
    return {
      id,
      ...getAuthorFields(post.author),
      text,
      photos,
      likeCount: post.likers.size,
      isLiked: post.likers.has(viewer),
      commentCount: this.listVisibleComments(viewer, id).length,
      createdAt,
      editedAt,
    };
  }

  toCommentBody({ author, ...fields }: FakeComment): ApiSchemas['Comment'] {
    return { ...fields, ...getAuthorFields(author) };
  }

  deleteAccount(account: FakeAccount) {
    for (const post of this.postsById.values()) {
      post.likers.delete(account);
      if (post.author === account) this.postsById.delete(post.id);
    }
    for (const comment of this.commentsById.values()) {
      if (comment.author === account) this.commentsById.delete(comment.id);
    }
    this.blocks = this.blocks.filter(
      ({ blocker, blocked }) => blocker !== account && blocked !== account,
    );
  }

  private hasBlockBetween(first: FakeAccount, second: FakeAccount) {
    return this.blocks.some(
      ({ blocker, blocked }) =>
        (blocker === first && blocked === second) || (blocker === second && blocked === first),
    );
  }
}
