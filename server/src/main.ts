import { loadConfig } from './config.js';
import { createContext } from './context.js';
import { startPushWorker } from './jobs/pushWorker.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);

// Node's default handler would print the error's properties, such as SQL parameters.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'Uncaught exception');
  process.exit(1);
});

const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

const context = createContext(config, logger);
const server = await startServer(context);
const pushWorker = config.EXPO_ACCESS_TOKEN ? startPushWorker(context) : null;
logger.info({ host: config.HOST, port: server.port }, 'Listening');
if (!pushWorker) logger.warn('Push notifications are off, because EXPO_ACCESS_TOKEN is not set');

const signal = await shutdownSignal;
logger.info({ signal }, 'Shutting down');
await Promise.all([server.stop(), pushWorker?.stop()]);
await context.database.close();
