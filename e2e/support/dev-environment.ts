import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import getPort from 'get-port';
import {getDatabaseUrl, replaceDatabaseName, runWithMaintenanceClient} from '../../apps/server/dev/database-server.ts';

const POLL_INTERVAL_MS = 250;
const TEST_ENVIRONMENT = {
  LISTEN_HOST: '',
  // Two Vite servers must not share a dependency cache, and a developer's own `npm run dev` may be running.
  PREVIEW_CACHE_DIRECTORY: resolve('node_modules/.cache/preview-tests'),
  // Headless mode keeps Metro from downloading the React Native debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `npm run dev` on free ports, in a process group of its own as a terminal would. */
export async function spawnDevCommand(environment) {
  const ports = {PORT: await getPort(), PREVIEW_PORT: await getPort(), RCT_METRO_PORT: await getPort()};
  const child = spawn('npm', ['run', 'dev'], {
    detached: true,
    env: {...process.env, ...ports, ...TEST_ENVIRONMENT, ...environment},
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const apiUrl = `http://127.0.0.1:${ports.PORT}`;
  const previewUrl = `http://127.0.0.1:${ports.PREVIEW_PORT}`;
  const healthUrls = [`${apiUrl}/health`, previewUrl, `http://localhost:${ports.RCT_METRO_PORT}/status`];
  const closeEvent = once(child, 'close');

  function isRunning() {
    return child.exitCode === null && child.signalCode === null;
  }

  return {
    apiUrl,
    previewUrl,
    isRunning,
    getOutput: () => output,
    waitForExitCode: async () => (await closeEvent)[0],
    /** Whether the API, the preview and Metro respond. */
    checkHealth: () =>
      Promise.all(
        healthUrls.map((url) =>
          fetch(url).then(
            ({ok}) => ok,
            () => false,
          ),
        ),
      ),
    async sendInterrupt() {
      if (isRunning()) {
        process.kill(-child.pid, 'SIGINT');
      }
      await closeEvent;
    },
  };
}

/** Starts `npm run dev` with a database that does not exist yet, and waits until its three servers respond. */
export async function startDevEnvironment() {
  const databaseName = `viewing_notes_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'viewing-notes-storage-'));
  const command = await spawnDevCommand({DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory});

  while ((await command.checkHealth()).includes(false)) {
    if (!command.isRunning()) {
      throw new Error(`npm run dev exited during startup:\n${command.getOutput()}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }

  return {
    ...command,
    databaseUrl,
    async stop() {
      await command.sendInterrupt();
      await runWithMaintenanceClient(databaseUrl, (client) => client.query(`DROP DATABASE ${databaseName}`));
      await rm(storageDirectory, {recursive: true});
    },
  };
}
