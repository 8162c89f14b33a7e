import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_CODE_SECRET: z.string().min(32),
  EXPO_ACCESS_TOKEN: z.string().min(1).optional(),
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  TRUST_PROXY: z.coerce.number('Must be the number of reverse proxies').int().min(0).default(0),
  AUTH_IP_RATE_LIMIT: z.coerce.number().int().min(1).default(100),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const serverEnvironmentSchema = environmentSchema.refine(
  ({ NODE_ENV, EXPO_ACCESS_TOKEN }) => NODE_ENV !== 'production' || EXPO_ACCESS_TOKEN,
  { path: ['EXPO_ACCESS_TOKEN'], error: 'Is required for push notifications in production' },
);

export type Config = z.infer<typeof environmentSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(serverEnvironmentSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
