import type { QueryKey } from '@tanstack/react-query';

/** The prefix of every query that reads the community from the server. */
export const COMMUNITY_KEY = ['community'];
export const FEED_KEY = [...COMMUNITY_KEY, 'feed'];
export const POSTS_KEY = [...COMMUNITY_KEY, 'post'];
export const COMMENTS_KEY = [...COMMUNITY_KEY, 'comments'];
export const BLOCKS_KEY = [...COMMUNITY_KEY, 'blocks'];

export function getPostKey(postId: string): QueryKey {
  return [...POSTS_KEY, postId];
}

export function getCommentsKey(postId: string): QueryKey {
  return [...COMMENTS_KEY, postId];
}
