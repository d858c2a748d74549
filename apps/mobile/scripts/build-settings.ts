import * as z from 'zod';
import {DEFAULT_PORT} from '../../server/src/settings/defaults.ts';

type Environment = Record<string, string | undefined>;

export class BuildError extends Error {}

/** The values that are built into a release app. None of them is secret. */
interface ReleaseSettings {
  apiBaseUrl: string;
  appleServicesId?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  googleUrlScheme?: string;
  bugsnagApiKey?: string;
}

function createBaseUrlSchema(protocol: RegExp, error: string): z.ZodType<string, string> {
  return z.url({protocol, error}).transform((url) => new URL(url).href.replace(/\/+$/, ''));
}

const googleClientIdSchema = z
  .string('must end with .apps.googleusercontent.com')
  .regex(/^[\w-]+\.apps\.googleusercontent\.com$/);

const credentialsSchema = z.object({
  APPLE_SERVICES_ID: z.string('is required'),
  GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
  GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  BUGSNAG_APP_API_KEY: z.string('must be 32 hexadecimal characters').regex(/^[0-9a-f]{32}$/i),
});

const releaseUrlShape = {API_BASE_URL: createBaseUrlSchema(/^https$/, 'must be an https URL')};

const devSchema = z.object({
  API_BASE_URL: createBaseUrlSchema(/^https?$/, 'must be an http or https URL').optional(),
  PORT: z.coerce.number('must be a port number').int().default(DEFAULT_PORT),
});

/** Treats a blank variable as unset, and names every invalid variable in one error. */
function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new BuildError(['Invalid build settings. Set them in the environment or in .env:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseReleaseSettings(
  environment: Environment,
  options: {requireCredentials: boolean},
): ReleaseSettings {
  const schema = options.requireCredentials
    ? credentialsSchema.extend(releaseUrlShape)
    : credentialsSchema.partial().extend(releaseUrlShape);
  const variables = parseEnvironment(schema, environment);
  return {
    apiBaseUrl: variables.API_BASE_URL,
    appleServicesId: variables.APPLE_SERVICES_ID,
    googleWebClientId: variables.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: variables.GOOGLE_IOS_CLIENT_ID,
    googleUrlScheme: variables.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.'),
    bugsnagApiKey: variables.BUGSNAG_APP_API_KEY,
  };
}

export function parseDevSettings(environment: Environment): {apiBaseUrl: string | null; apiPort: number} {
  const variables = parseEnvironment(devSchema, environment);
  return {apiBaseUrl: variables.API_BASE_URL ?? null, apiPort: variables.PORT};
}
