import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {DEFAULT_REMOTE_CONFIG} from '@viewing-notes/domain/api/config';
import {MAX_PHOTO_COUNT} from '@viewing-notes/domain/notes/note-limits';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import {LOG_LEVELS} from '../providers/logger-options.ts';
import {DEFAULT_PORT} from './defaults.ts';
import {
  createIntegerSchema,
  createListSchema,
  databaseUrlSchema,
  emailSchema,
  encryptionKeySchema,
  httpsUrlSchema,
  ipRangeSchema,
  p256KeyFileSchema,
  pemFileSchema,
  portSchema,
  writableDirectorySchema,
} from './setting-schemas.ts';

/** The production server's environment variables, as described in .env.example. A `_FILE` setting is loaded. */
export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PORT: portSchema.default(DEFAULT_PORT),
  LISTEN_HOST: z.string().default('0.0.0.0'),
  STORAGE_DIRECTORY: writableDirectorySchema,
  OPEN_DATA_DIRECTORY: z.string().optional(),
  API_BASE_URL: httpsUrlSchema,
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  IMPORT_ENABLED: z.stringbool('must be true or false').default(DEFAULT_REMOTE_CONFIG.import_enabled),
  MAX_PHOTOS: createIntegerSchema(MAX_PHOTO_COUNT).default(DEFAULT_REMOTE_CONFIG.max_photos),
  TLS_CERTIFICATE_FILE: pemFileSchema.optional(),
  TLS_PRIVATE_KEY_FILE: pemFileSchema.optional(),
  TLS_PROXY_ADDRESSES: createListSchema(ipRangeSchema).optional(),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: emailSchema,
  APPLE_BUNDLE_ID: z.string(),
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: p256KeyFileSchema,
  APPLE_BASE_URL: httpsUrlSchema.default('https://appleid.apple.com'),
  TOKEN_ENCRYPTION_KEYS: createListSchema(encryptionKeySchema),
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string(),
  GOOGLE_KEYS_URL: httpsUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
  SMTP_HOST: z.string(),
  SMTP_PORT: portSchema.default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  BUGSNAG_SERVER_API_KEY: z.string().regex(/^[0-9a-f]{32}$/i, 'must be 32 hexadecimal digits'),
  BUGSNAG_NOTIFY_URL: httpsUrlSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

type Variables = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid setting and quotes no secret. A blank variable is unset. */
export function loadSettings(environment: Variables): Settings {
  const variables = mapValues(environment, (value) => value?.trim() || undefined);
  const {data: settings, error} = settingsSchema.safeParse(variables);
  const fieldProblems = (error?.issues ?? []).map(({path, message}) => {
    const name = String(path[0]);
    return `${name} ${variables[name] === undefined ? 'is required' : message}`;
  });
  const problems = uniq([...fieldProblems, ...findTlsProblems(variables), ...findSmtpProblems(variables)]);
  if (settings === undefined || problems.length > 0) {
    throw new Error(['Invalid settings; see .env.example:', ...problems].join('\n  '));
  }
  return settings;
}

function findTlsProblems({TLS_CERTIFICATE_FILE, TLS_PRIVATE_KEY_FILE, TLS_PROXY_ADDRESSES}: Variables): string[] {
  if (!TLS_CERTIFICATE_FILE && !TLS_PRIVATE_KEY_FILE) {
    return TLS_PROXY_ADDRESSES
      ? []
      : ['TLS_CERTIFICATE_FILE and TLS_PRIVATE_KEY_FILE, or TLS_PROXY_ADDRESSES, are required'];
  }
  if (!TLS_CERTIFICATE_FILE || !TLS_PRIVATE_KEY_FILE) {
    return ['TLS_CERTIFICATE_FILE and TLS_PRIVATE_KEY_FILE must be set together'];
  }
  try {
    createSecureContext({cert: readFileSync(TLS_CERTIFICATE_FILE), key: readFileSync(TLS_PRIVATE_KEY_FILE)});
    return [];
  } catch {
    return ['TLS_CERTIFICATE_FILE and TLS_PRIVATE_KEY_FILE must hold a certificate and its private key'];
  }
}

function findSmtpProblems({SMTP_USER, SMTP_PASSWORD}: Variables): string[] {
  return Boolean(SMTP_USER) === Boolean(SMTP_PASSWORD) ? [] : ['SMTP_USER and SMTP_PASSWORD must be set together'];
}
