import {execFile} from 'node:child_process';
import {chown, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import getPort from 'get-port';

const runCommand = promisify(execFile);

// PostgreSQL refuses to run as root, so root runs it as the user `nobody`, who may have no access to root's TMPDIR.
const NOBODY = {uid: 65534, gid: 65534};
const DIRECTORY_PREFIX = '/tmp/postgresql-cluster-';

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

/**
 * Starts a throwaway PostgreSQL server that a test may stop, unlike the shared one at DATABASE_URL. With `certificate`
 * it offers TLS, and still accepts cleartext.
 */
export async function startPostgresqlCluster(binaryDirectory, {host = '127.0.0.1', certificate} = {}) {
  const directory = await mkdtemp(DIRECTORY_PREFIX);
  const owner = process.getuid() === 0 ? NOBODY : {uid: process.getuid(), gid: process.getgid()};
  await chown(directory, owner.uid, owner.gid);
  const dataDirectory = join(directory, 'data');
  const port = await getPort({host});
  const serverOptions = `-h ${host} -p ${port} -c unix_socket_directories= -c fsync=off -c ssl=${Boolean(certificate)}`;

  async function writeDataFile(name, content) {
    await writeFile(join(dataDirectory, name), content, {mode: 0o600});
    await chown(join(dataDirectory, name), owner.uid, owner.gid);
  }

  function runProgram(name, ...args) {
    const env = {PATH: process.env.PATH, PGDATA: dataDirectory, LC_ALL: 'C'};
    return runCommand(join(binaryDirectory, name), args, {cwd: directory, env, ...owner});
  }

  const cluster = {
    databaseUrl: `postgres://postgres@${host}:${port}/postgres`,
    start: () => runProgram('pg_ctl', 'start', '--wait', '--log=server.log', `--options=${serverOptions}`),
    /** The mode `fast` is a clean shutdown, and `immediate` is a crash that needs recovery. */
    stop: (mode) => runProgram('pg_ctl', 'stop', '--wait', `--mode=${mode}`),
    async remove() {
      await cluster.stop('immediate').finally(() => rm(directory, {recursive: true}));
    },
  };
  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  if (certificate) {
    await writeDataFile('server.crt', certificate.cert);
    await writeDataFile('server.key', certificate.key);
  }
  await cluster.start();
  return cluster;
}
