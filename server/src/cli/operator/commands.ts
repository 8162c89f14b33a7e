import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sequelize } from 'sequelize';
import {
  listPostPhotos,
  listReportedPosts,
  removePost,
  restorePost,
  setAccountSuspended,
  type ReportedPost,
} from '../../services/community/moderation.js';
import { replaceProducts } from '../../services/products.js';
import { finishRestore } from '../../services/sync/restore.js';
import { readCatalogueFile } from './catalogueFile.js';
import { CommandError } from './commandError.js';
import { escapeForTerminal } from './terminalText.js';

export interface CommandContext {
  database: Sequelize;
  /** The base of relative file paths. */
  workingDirectory: string;
}

interface Command {
  name: string;
  parameter?: 'POST_ID' | 'ACCOUNT_ID' | 'FILE';
  /** Returns the text to print. */
  run(context: CommandContext, argument: string): Promise<string>;
}

function assertFound(isFound: boolean, entity: 'post' | 'account', id: string): void {
  if (!isFound) throw new CommandError(`No ${entity} has the id ${id}.`);
}

function formatReportedPost(post: ReportedPost): string {
  return [
    `Post     ${post.id} (${post.isHidden ? 'hidden' : 'visible'})`,
    `Created  ${post.createdAt.toISOString()}`,
    `Account  ${post.authorAccountId}${post.isAuthorSuspended ? ' (suspended)' : ''}`,
    `Name     ${escapeForTerminal(post.authorName)}`,
    `Reports  ${post.reasons.join(', ') || 'from deleted accounts'}`,
    `Text     ${escapeForTerminal(post.text)}`,
  ].join('\n');
}

export const COMMANDS: Command[] = [
  {
    name: 'list-reports',
    async run({ database }) {
      const posts = await listReportedPosts(database);
      return posts.map(formatReportedPost).join('\n\n') || 'No reported posts.';
    },
  },
  {
    name: 'save-photos',
    parameter: 'POST_ID',
    async run({ workingDirectory }, id) {
      const jpegs = await listPostPhotos(id);
      assertFound(jpegs.length > 0, 'post', id);
      const filePaths: string[] = [];
      for (const [index, jpeg] of jpegs.entries()) {
        const filePath = path.join(workingDirectory, `${id}-${index + 1}.jpg`);
        await writeFile(filePath, jpeg);
        filePaths.push(filePath);
      }
      return filePaths.join('\n');
    },
  },
  {
    name: 'restore-post',
    parameter: 'POST_ID',
    async run({ database }, id) {
      assertFound(await restorePost(database, id), 'post', id);
      return `Restored post ${id}.`;
    },
  },
  {
    name: 'remove-post',
    parameter: 'POST_ID',
    async run({ database }, id) {
      assertFound(await removePost(database, id), 'post', id);
      return `Removed post ${id}.`;
    },
  },
  {
    name: 'suspend-account',
    parameter: 'ACCOUNT_ID',
    async run(_context, id) {
      assertFound(await setAccountSuspended(id, true), 'account', id);
      return `Suspended account ${id}.`;
    },
  },
  {
    name: 'unsuspend-account',
    parameter: 'ACCOUNT_ID',
    async run(_context, id) {
      assertFound(await setAccountSuspended(id, false), 'account', id);
      return `Unsuspended account ${id}.`;
    },
  },
  {
    name: 'load-products',
    parameter: 'FILE',
    async run({ database, workingDirectory }, filePath) {
      const products = await readCatalogueFile(path.resolve(workingDirectory, filePath));
      await replaceProducts(database, products);
      return `Products in the catalogue: ${products.length}.`;
    },
  },
  {
    name: 'finish-restore',
    async run({ database }) {
      await finishRestore(database);
      return 'Advanced the revision counters and revoked all sessions.';
    },
  },
];
