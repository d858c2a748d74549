import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setDefaultCACertificates} from 'node:tls';
import pg from 'pg';
import {buildDatabaseConnectionConfig} from '../../src/settings/database-connection.ts';
import {signInUser} from './api-client.ts';
import {startBugsnagServer} from './bugsnag-server.ts';
import {APPLE_ACCOUNT, NONCE, startIdentityProviderServer} from './identity-provider-server.ts';
import {createProductionEnvironment} from './production-environment.ts';
import {startProductionServer} from './production-server.ts';
import {SMTP_ACCOUNT, startSmtpServer} from './smtp-server.ts';
import {createTestDatabase} from './test-database.ts';
import {createTlsCertificate} from './tls-certificate.ts';

/** What production servers share: a database, a storage directory, and local Apple, Google, SMTP and Bugsnag servers. */
export async function createDeployment() {
  const resources = new AsyncDisposableStack();
  const adoptServer = (server) => resources.adopt(server, () => server.stop());

  const {databaseUrl, drop} = await createTestDatabase();
  resources.defer(drop);
  const pool = new pg.Pool({...buildDatabaseConnectionConfig(databaseUrl), max: 2});
  resources.defer(() => pool.end());
  // pool.end() resolves before its sockets close, so dropping the database can still terminate one.
  pool.on('error', () => {});
  const directory = await mkdtemp(join(tmpdir(), 'viewing-notes-deployment-'));
  resources.defer(() => rm(directory, {recursive: true}));

  const certificate = await createTlsCertificate();
  setDefaultCACertificates([certificate.cert]);
  const identityProvider = adoptServer(await startIdentityProviderServer(certificate));
  const smtpServer = adoptServer(await startSmtpServer(certificate));
  const bugsnagServer = adoptServer(await startBugsnagServer(certificate));

  const applePrivateKey = identityProvider.developerPrivateKey;
  const requiredSettings = await createProductionEnvironment({directory, certificate, applePrivateKey});
  const environment = {
    ...requiredSettings,
    DATABASE_URL: databaseUrl,
    LISTEN_HOST: '127.0.0.1',
    PORT: '0',
    APPLE_BASE_URL: identityProvider.baseUrl,
    GOOGLE_KEYS_URL: identityProvider.keysUrl,
    BUGSNAG_NOTIFY_URL: bugsnagServer.url,
    SMTP_PORT: String(smtpServer.port),
    SMTP_USER: SMTP_ACCOUNT.user,
    SMTP_PASSWORD: SMTP_ACCOUNT.password,
    NODE_EXTRA_CA_CERTS: requiredSettings.TLS_CERTIFICATE_FILE,
  };

  return {
    directory,
    storageDirectory: environment.STORAGE_DIRECTORY,
    pool,
    identityProvider,
    smtpServer,
    bugsnagServer,
    runSql: async (statement, parameters) => (await pool.query(statement, parameters)).rows,

    async startServer({settings, ...options} = {}) {
      return adoptServer(await startProductionServer({environment: {...environment, ...settings}, ...options}));
    },

    /** Signs in with Apple as a new user, whose address is `<subject>@example.com`. */
    async signIn(server) {
      const subject = randomUUID();
      const claims = {sub: subject, email: `${subject}@example.com`, email_verified: true};
      const user = await signInUser(server.baseUrl, subject, {
        provider: 'apple',
        identityToken: await identityProvider.signToken('apple', claims),
        nonce: NONCE,
        authorizationCode: identityProvider.issueAuthorizationCode({subject, clientId: APPLE_ACCOUNT.bundleId}),
      });
      return {...user, subject};
    },

    remove: () => resources.disposeAsync(),
  };
}
