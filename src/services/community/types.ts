import type { ApiSchemas } from '@/services/api/ApiSchemas';
import type { HttpClient } from '@/services/api/createHttpClient';
import type { Database } from '@/services/database/Database';

export type Post = ApiSchemas['Post'];
export type PostComment = ApiSchemas['Comment'];
export type BlockedAuthor = ApiSchemas['Block'];
export type ReportReason = ApiSchemas['ReportReason'];

export type Content = Post | PostComment;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface CommunityServices {
  httpClient: HttpClient;
  database: Database;
  createUuid: () => string;
}
