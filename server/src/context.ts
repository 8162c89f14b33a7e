import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { Config } from './config.js';
import { createDatabase } from './database.js';
import { createMailer, type Mailer } from './services/mailer.js';
import { createRateLimiters, type RateLimiters } from './services/rateLimits.js';

/** The resources that all requests share. */
export interface AppContext {
  config: Config;
  logger: Logger;
  database: Sequelize;
  mailer: Mailer;
  rateLimiters: RateLimiters;
}

/** The context of an authenticated request. */
export interface AccountContext extends AppContext {
  accountId: string;
  sessionId: string;
}

export function createContext(config: Config, logger: Logger): AppContext {
  const database = createDatabase(config.DATABASE_URL);
  return {
    config,
    logger,
    database,
    mailer: createMailer(config, logger),
    rateLimiters: createRateLimiters(database, config),
  };
}
