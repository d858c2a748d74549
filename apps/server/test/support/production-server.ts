import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequestSender} from './api-client.ts';
import {waitUntil} from './wait-until.ts';

const LISTENING_PATTERN = /Server listening at ([^"]+)"/;

/**
 * Runs src/main.ts from `rootDirectory`, with no variables but `environment` and PATH. `commandPrefix` must replace
 * itself with the server process. Rejects with the server's output when it exits before it listens.
 */
export async function startProductionServer({environment, rootDirectory = process.cwd(), commandPrefix = []}) {
  const [command, ...args] = [...commandPrefix, process.execPath, 'apps/server/src/main.ts'];
  const child = spawn(command, args, {cwd: rootDirectory, env: {PATH: process.env.PATH, ...environment}});
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  let hasExited = false;
  const exit = once(child, 'close').finally(() => (hasExited = true));

  await waitUntil(() => hasExited || LISTENING_PATTERN.test(output)).catch((cause) => {
    child.kill('SIGKILL');
    throw new Error(`The server did not start listening: ${output}`, {cause});
  });
  if (hasExited) {
    throw new Error(`The server exited with exitCode ${child.exitCode}: ${output}`);
  }
  const [, baseUrl] = LISTENING_PATTERN.exec(output);

  return {
    baseUrl,
    pid: child.pid,
    request: createRequestSender(baseUrl),
    getOutput: () => output,
    /** Resolves with the exit code once the server and its reader process, which shares its output, have exited. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
