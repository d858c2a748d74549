import {join} from 'node:path';
import pg from 'pg';
import {describe, expect, onTestFinished, test} from 'vitest';
import {buildDatabaseConnectionConfig} from '../../src/settings/database-connection.ts';
import {findPostgresqlBinaryDirectory, startPostgresqlCluster} from '../support/postgresql-cluster.ts';
import {createTemporaryDirectory} from '../support/temporary-directory.ts';
import {startTestServer} from '../support/test-server.ts';
import {createTlsCertificate} from '../support/tls-certificate.ts';

/** The server treats this address as remote. Only Linux assigns it to the loopback interface. */
const REMOTE_HOST = '127.0.0.2';

const binaryDirectory = await findPostgresqlBinaryDirectory();

/** Resolves with the URL of a new cluster. */
async function startRemoteCluster(certificate) {
  const cluster = await startPostgresqlCluster(binaryDirectory, {host: REMOTE_HOST, certificate});
  onTestFinished(cluster.remove);
  return cluster.databaseUrl;
}

function appendRootCertificate(databaseUrl, {cert}) {
  const directory = createTemporaryDirectory({'root.pem': cert});
  return `${databaseUrl}?sslrootcert=${join(directory, 'root.pem')}`;
}

async function connectToDatabase(databaseUrl) {
  const client = new pg.Client(buildDatabaseConnectionConfig(databaseUrl));
  await client.connect();
  await client.end();
}

describe.skipIf(binaryDirectory === null || process.platform !== 'linux')('a remote PostgreSQL server', () => {
  test('receives every connection of the API and the job queue over TLS', async () => {
    const certificate = await createTlsCertificate(REMOTE_HOST);
    const databaseUrl = appendRootCertificate(await startRemoteCluster(certificate), certificate);

    const server = await startTestServer({databaseConnection: buildDatabaseConnectionConfig(databaseUrl)});
    onTestFinished(server.stop);

    expect(await server.runSql('SELECT DISTINCT ssl FROM pg_stat_ssl')).toEqual([{ssl: true}]);
  });

  test('is refused without TLS', async () => {
    await expect(connectToDatabase(await startRemoteCluster())).rejects.toThrow('does not support SSL');
  });

  test('is refused with an untrusted certificate', async () => {
    const databaseUrl = await startRemoteCluster(await createTlsCertificate(REMOTE_HOST));

    await expect(connectToDatabase(databaseUrl)).rejects.toMatchObject({code: 'DEPTH_ZERO_SELF_SIGNED_CERT'});
  });

  test('is refused with a trusted certificate for another host', async () => {
    const certificate = await createTlsCertificate('127.0.0.1');
    const databaseUrl = appendRootCertificate(await startRemoteCluster(certificate), certificate);

    await expect(connectToDatabase(databaseUrl)).rejects.toMatchObject({code: 'ERR_TLS_CERT_ALTNAME_INVALID'});
  });
});
