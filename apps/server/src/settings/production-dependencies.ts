import {createProcessImageReader} from '@viewing-notes/ad-reader/process-reader';
import {APPLE_RETURN_PATH} from '@viewing-notes/domain/api/web-pages';
import type {Dependencies} from '../dependencies.ts';
import {createAppleTokenClient} from '../providers/apple-token-client.ts';
import {createIdentityVerifier} from '../providers/identity-verifier.ts';
import {createLoggerOptions} from '../providers/logger-options.ts';
import type {ErrorReporter} from '../providers/provider-types.ts';
import {createSmtpMailer} from '../providers/smtp-mailer.ts';
import {createTokenCipher} from '../providers/token-cipher.ts';
import {createFileStorage} from '../storage/file-storage.ts';
import {buildDatabaseConnectionConfig} from './database-connection.ts';
import {resolveOpenDataDirectory} from './open-data-directory.ts';
import type {Settings} from './settings.ts';

const SMTP_IMPLICIT_TLS_PORT = 465;

export function createProductionDependencies(settings: Settings, errorReporter: ErrorReporter): Dependencies {
  const {TLS_CERTIFICATE_FILE: cert, TLS_PRIVATE_KEY_FILE: key} = settings;
  return {
    databaseConnection: buildDatabaseConnectionConfig(settings.DATABASE_URL),
    storage: createFileStorage(settings.STORAGE_DIRECTORY),
    identityVerifier: createIdentityVerifier({
      apple: {
        keysUrl: `${settings.APPLE_BASE_URL}/auth/keys`,
        clientIds: [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID],
      },
      google: {
        keysUrl: settings.GOOGLE_KEYS_URL,
        clientIds: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID],
      },
    }),
    appleTokenClient: createAppleTokenClient({
      baseUrl: settings.APPLE_BASE_URL,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY_FILE,
      servicesId: settings.APPLE_SERVICES_ID,
      returnUrl: settings.API_BASE_URL + APPLE_RETURN_PATH,
    }),
    tokenCipher: createTokenCipher(settings.TOKEN_ENCRYPTION_KEYS),
    mailer: createSmtpMailer({
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      isImplicitTls: settings.SMTP_PORT === SMTP_IMPLICIT_TLS_PORT,
      user: settings.SMTP_USER,
      password: settings.SMTP_PASSWORD,
      sender: {name: settings.OPERATOR_NAME, address: settings.OPERATOR_EMAIL},
    }),
    errorReporter,
    imageReader: createProcessImageReader({openDataDirectory: resolveOpenDataDirectory(settings)}),
    config: {import_enabled: settings.IMPORT_ENABLED, max_photos: settings.MAX_PHOTOS},
    operator: {name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL},
    isRateLimitEnabled: true,
    serverOptions: {
      https: cert === undefined ? null : {cert, key},
      trustProxy: settings.TLS_PROXY_ADDRESSES,
      logger: createLoggerOptions(settings.LOG_LEVEL),
    },
  };
}
