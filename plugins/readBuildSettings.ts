import { z } from 'zod';

type Environment = Record<string, string | undefined>;

function createApiUrlSchema(protocol: RegExp, description: string): z.ZodType<string> {
  return z
    .url({ protocol, error: `must be ${description}` })
    .refine((url) => !url.endsWith('/'), 'must not end with a slash');
}

const releaseSchema = z.object({
  EXPO_PUBLIC_API_URL: createApiUrlSchema(/^https$/, 'an HTTPS URL in a release build'),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email('must be an email address'),
  EXPO_PROJECT_ID: z.guid('must be a UUID').optional(),
  GOOGLE_SERVICES_JSON: z.string().optional(),
});

// The dev entry needs no variable, so all are optional.
const developmentSchema = releaseSchema
  .extend({ EXPO_PUBLIC_API_URL: createApiUrlSchema(/^https?$/, 'an HTTP or HTTPS URL') })
  .partial();

/**
 * Validates the build's environment variables. The release rules apply unless `APP_VARIANT` is
 * `development`, and always while Expo creates a production bundle, which sets `NODE_ENV`.
 */
export function readBuildSettings(environment: Environment): z.infer<typeof developmentSchema> {
  const isDevelopment =
    environment.APP_VARIANT === 'development' && environment.NODE_ENV !== 'production';
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = (isDevelopment ? developmentSchema : releaseSchema).safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${message}, received ${variables[name] ?? 'no value'}`;
  });
  throw new Error([...messages, 'See .env.example.'].join('\n'));
}
