import {execFileSync, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {globSync} from 'node:fs';
import {rm, writeFile} from 'node:fs/promises';
import {renderAdImage, SALE_AD_FIELDS} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import times from 'lodash/times.js';
import {afterEach, beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {runImport, startImport, waitForImport} from '../support/import-client.ts';
import {findPostgresqlBinaryDirectory, startPostgresqlCluster} from '../support/postgresql-cluster.ts';
import {createDeployment} from '../support/production-deployment.ts';
import {waitUntil} from '../support/wait-until.ts';
import {startWriteWorkload} from '../support/write-workload.ts';

const USER_COUNT = 4;
const VOLUME_BYTE_LENGTH = 32 * 1024 * 1024;
const SUCCESSFUL_IMPORT = {state: 'done', extracted: SALE_AD_FIELDS};

// A test starts up to three servers and waits several times, each within the timeout of waitUntil.
vi.setConfig({testTimeout: 300_000});

const adImage = await renderAdImage();

let deployment;

beforeEach(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.remove());

async function startServerUnderLoad(serverOptions) {
  const server = await deployment.startServer(serverOptions);
  const users = await Promise.all(times(USER_COUNT, () => deployment.signIn(server)));
  const workload = await startWriteWorkload(users);
  await workload.waitForProgress();
  return {server, workload, user: users[0]};
}

/** Runs a command in a private mount namespace, with a small tmpfs on `directory`. Null where that is not permitted. */
function buildSmallVolumePrefix(directory) {
  const script = `mount -t tmpfs -o size=${VOLUME_BYTE_LENGTH} tmpfs "$0" && exec "$@"`;
  const unshareArguments = ['--mount', '--map-root-user', 'sh', '-c', script, directory];
  return spawnSync('unshare', [...unshareArguments, 'true']).status === 0 ? ['unshare', ...unshareArguments] : null;
}

test('loses no acknowledged write when the server is killed', async () => {
  const {server, workload} = await startServerUnderLoad();

  await server.stop('SIGKILL');
  await deployment.startServer({settings: {PORT: new URL(server.baseUrl).port}});
  await workload.waitForProgress();

  expect(await workload.finishAndVerify()).toEqual({violations: [], failureCodes: ['connection_failed']});
});

test.for(['fast', 'immediate'])(
  'resumes requests and jobs after PostgreSQL restarts in mode %s',
  async (mode, {skip}) => {
    const binaryDirectory = await findPostgresqlBinaryDirectory();
    skip(binaryDirectory === null, 'pg_config names no PostgreSQL server binaries');
    const cluster = await startPostgresqlCluster(binaryDirectory);
    onTestFinished(cluster.remove);
    const {server, workload, user} = await startServerUnderLoad({settings: {DATABASE_URL: cluster.databaseUrl}});

    await cluster.stop(mode);
    await workload.waitForFailure();
    const healthDuringOutage = await server.request('GET', '/health');
    await cluster.start();
    await workload.waitForProgress();

    expect(healthDuringOutage.status).toBe(503);
    expect(await workload.finishAndVerify()).toEqual({violations: [], failureCodes: ['service_unavailable']});
    expect(await runImport(user, adImage)).toMatchObject(SUCCESSFUL_IMPORT);
  },
);

test('fails only the running import when the reader is killed', async () => {
  const {server, workload, user} = await startServerUnderLoad();
  const readerPid = Number(execFileSync('pgrep', ['-P', String(server.pid)], {encoding: 'utf8'}));
  // A stopped reader cannot finish the import before it is killed.
  process.kill(readerPid, 'SIGSTOP');
  let interruptedImport;
  try {
    interruptedImport = await startImport(user, adImage);
    const activeJobQuery = `SELECT FROM pgboss.job WHERE name = 'read-import' AND state = 'active'`;
    await waitUntil(async () => (await deployment.runSql(activeJobQuery)).length > 0);
    await workload.waitForProgress();
  } finally {
    process.kill(readerPid, 'SIGKILL');
  }

  expect(await waitForImport(user, interruptedImport.id)).toMatchObject({state: 'failed', error: 'reader_failed'});
  expect(await workload.finishAndVerify()).toEqual({violations: [], failureCodes: []});
  expect(await runImport(user, adImage)).toMatchObject(SUCCESSFUL_IMPORT);
});

test('refuses only uploads while the storage volume is full', async ({skip}) => {
  const commandPrefix = buildSmallVolumePrefix(deployment.storageDirectory);
  skip(commandPrefix === null, 'this system does not permit a tmpfs in a private mount namespace');
  const {server, workload, user} = await startServerUnderLoad({commandPrefix});
  const volumeDirectory = `/proc/${server.pid}/root${deployment.storageDirectory}`;
  const fillerPath = `${volumeDirectory}/filler`;

  await expect(writeFile(fillerPath, Buffer.alloc(VOLUME_BYTE_LENGTH))).rejects.toThrow('ENOSPC');
  await workload.waitForFailure();
  const importWhileFull = await user.request(
    'PUT',
    `/v1/imports/${randomUUID()}`,
    Buffer.concat([adImage], 1024 * 1024),
  );
  const noteWhileFull = await user.createNote();
  await rm(fillerPath);
  await workload.waitForProgress();

  expect(importWhileFull.status).toBe(507);
  expect(await user.getNote(noteWhileFull.id)).toEqual(noteWhileFull);
  expect(await workload.finishAndVerify()).toEqual({violations: [], failureCodes: ['storage_full']});
  expect(globSync('**/*.tmp', {cwd: volumeDirectory})).toEqual([]);
});
