import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { getStoredFeed, setStoredFeed } from '@/services/community/storedFeed';
import type { BlockedAuthor, Page, Post, PostComment } from '@/services/community/types';
import type { Database } from '@/services/database/Database';

import { BLOCKS_KEY, COMMENTS_KEY, FEED_KEY, POSTS_KEY, getCommentsKey } from './queryKeys';

type Pages<Item> = InfiniteData<Page<Item>>;

/**
 * Applies a change to every copy of a post or comment: the feed, Post Detail, and the page that is
 * stored for offline use.
 */
export class CommunityCache {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly database: Database,
  ) {}

  findFeedPost(postId: string): Post | undefined {
    return this.listItems<Post>(FEED_KEY).find(({ id }) => id === postId);
  }

  storeFirstPage(posts: Post[]): void {
    this.updateStoredFeed(() => posts);
  }

  addPost(post: Post): void {
    const prependPost = (posts: Post[]): Post[] => [
      post,
      ...posts.filter(({ id }) => id !== post.id),
    ];
    this.updatePages<Post>(FEED_KEY, (posts, index) => (index === 0 ? prependPost(posts) : posts));
    this.updateStoredFeed(prependPost);
  }

  updatePost(postId: string, changes: Partial<Post>): void {
    this.mapPosts((post) => (post.id === postId ? { ...post, ...changes } : post));
  }

  removePost(postId: string): void {
    this.mapPosts((post) => (post.id === postId ? null : post));
  }

  addComment(comment: PostComment): void {
    const queryKey = getCommentsKey(comment.postId);
    if (this.listItems<PostComment>(queryKey).some(({ id }) => id === comment.id)) {
      this.replaceComment(comment);
      return;
    }
    // The page index is arbitrary, because `useComments` sorts the items.
    this.updatePages<PostComment>(queryKey, (comments, index) =>
      index === 0 ? [...comments, comment] : comments,
    );
    this.adjustCommentCount(comment.postId, 1);
  }

  replaceComment(comment: PostComment): void {
    this.updatePages<PostComment>(COMMENTS_KEY, (comments) =>
      comments.map((cachedComment) => (cachedComment.id === comment.id ? comment : cachedComment)),
    );
  }

  removeComment(comment: PostComment): void {
    this.updatePages<PostComment>(COMMENTS_KEY, (comments) =>
      comments.filter(({ id }) => id !== comment.id),
    );
    this.adjustCommentCount(comment.postId, -1);
  }

  removeAuthor(accountId: string): void {
    this.mapPosts((post) => (post.authorAccountId === accountId ? null : post));
    this.updatePages<PostComment>(COMMENTS_KEY, (comments) =>
      comments.filter((comment) => comment.authorAccountId !== accountId),
    );
  }

  removeBlock(accountId: string): void {
    this.updatePages<BlockedAuthor>(BLOCKS_KEY, (authors) =>
      authors.filter((author) => author.accountId !== accountId),
    );
  }

  private adjustCommentCount(postId: string, delta: number): void {
    this.mapPosts((post) =>
      post.id === postId ? { ...post, commentCount: Math.max(0, post.commentCount + delta) } : post,
    );
  }

  /** `mapPost` returns null to remove a post. */
  private mapPosts(mapPost: (post: Post) => Post | null): void {
    const mapList = (posts: Post[]): Post[] => posts.map(mapPost).filter((post) => post !== null);
    this.updatePages(FEED_KEY, mapList);
    this.updateStoredFeed(mapList);
    this.queryClient.setQueriesData<Post | null>(
      { queryKey: POSTS_KEY },
      (post) => post && mapPost(post),
    );
  }

  private listItems<Item>(queryKey: QueryKey): Item[] {
    const pages = this.queryClient.getQueryData<Pages<Item>>(queryKey)?.pages ?? [];
    return pages.flatMap((page) => page.items);
  }

  private updatePages<Item>(
    queryKey: QueryKey,
    updateItems: (items: Item[], pageIndex: number) => Item[],
  ): void {
    this.queryClient.setQueriesData<Pages<Item>>({ queryKey }, (data) => {
      if (data === undefined) return undefined;
      const pages = data.pages.map((page, index) => ({
        ...page,
        items: updateItems(page.items, index),
      }));
      return { ...data, pages };
    });
  }

  /** Ignores a failed write: the next load of the feed replaces the stored page. */
  private updateStoredFeed(updatePosts: (posts: Post[]) => Post[]): void {
    this.database
      .write(async (transaction) =>
        setStoredFeed(transaction, updatePosts(await getStoredFeed(transaction))),
      )
      .catch(() => undefined);
  }
}
