import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {promisify} from 'node:util';

const runCommand = promisify(execFile);

// PostgreSQL refuses to run as root, so root runs it as the user `nobody`, who may have no access to root's TMPDIR.
const NOBODY = {uid: 65534, gid: 65534};
const DIRECTORY_PREFIX = '/tmp/postgresql-cluster-';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Resolves with null when this machine has no PostgreSQL server binaries. */
export async function findPostgresqlBinaryDirectory() {
  try {
    const binaryDirectory = (await runCommand('pg_config', ['--bindir'])).stdout.trim();
    await runCommand(join(binaryDirectory, 'initdb'), ['--version']);
    return binaryDirectory;
  } catch {
    return null;
  }
}

/** Starts a throwaway PostgreSQL server that a test may stop, unlike the shared one at DATABASE_URL. */
export async function startPostgresqlCluster(binaryDirectory) {
  const directory = await mkdtemp(DIRECTORY_PREFIX);
  const owner = process.getuid() === 0 ? NOBODY : undefined;
  if (owner) {
    await chown(directory, owner.uid, owner.gid);
  }
  const port = await findFreePort();
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=off`;

  function runProgram(name, ...args) {
    const env = {PATH: process.env.PATH, PGDATA: join(directory, 'data'), LC_ALL: 'C'};
    return runCommand(join(binaryDirectory, name), args, {cwd: directory, env, ...owner});
  }

  const cluster = {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => runProgram('pg_ctl', 'start', '--wait', '--log=server.log', `--options=${serverOptions}`),
    /** The mode `fast` is a clean shutdown, and `immediate` is a crash that needs recovery. */
    stop: (mode) => runProgram('pg_ctl', 'stop', '--wait', `--mode=${mode}`),
    async remove() {
      await cluster.stop('immediate').finally(() => rm(directory, {recursive: true}));
    },
  };
  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await cluster.start();
  return cluster;
}
