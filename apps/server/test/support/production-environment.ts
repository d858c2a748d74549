import {generateKeyPairSync, randomBytes} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {BUGSNAG_API_KEY} from './bugsnag-server.ts';
import {APPLE_ACCOUNT, GOOGLE_CLIENT_ID} from './identity-provider-server.ts';

/** Writes the key files and the storage directory under `directory`, and returns the required settings. */
export async function createProductionEnvironment({
  directory,
  certificate,
  applePrivateKey = generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey,
}) {
  const environment = {
    DATABASE_URL: 'postgres://notes:database-password@localhost/notes',
    STORAGE_DIRECTORY: join(directory, 'storage'),
    API_BASE_URL: new URL(APPLE_ACCOUNT.returnUrl).origin,
    TLS_CERTIFICATE_FILE: join(directory, 'certificate.pem'),
    TLS_PRIVATE_KEY_FILE: join(directory, 'key.pem'),
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_EMAIL: 'support@notes.example',
    APPLE_BUNDLE_ID: APPLE_ACCOUNT.bundleId,
    APPLE_SERVICES_ID: APPLE_ACCOUNT.servicesId,
    APPLE_TEAM_ID: APPLE_ACCOUNT.teamId,
    APPLE_KEY_ID: APPLE_ACCOUNT.keyId,
    APPLE_PRIVATE_KEY_FILE: join(directory, 'apple.p8'),
    TOKEN_ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
    GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    SMTP_HOST: '127.0.0.1',
    BUGSNAG_SERVER_API_KEY: BUGSNAG_API_KEY,
  };
  await mkdir(environment.STORAGE_DIRECTORY);
  await writeFile(environment.TLS_CERTIFICATE_FILE, certificate.cert);
  await writeFile(environment.TLS_PRIVATE_KEY_FILE, certificate.key);
  await writeFile(environment.APPLE_PRIVATE_KEY_FILE, applePrivateKey.export({type: 'pkcs8', format: 'pem'}));
  return environment;
}
