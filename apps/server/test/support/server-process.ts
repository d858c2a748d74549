// Jest loads this file too, so it imports only Node's own modules and does not use import.meta.
import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import type {RemoteConfig} from '@viewing-notes/domain/api/config';
import type {ImageReaderName} from '../../dev/image-readers.ts';

const CHILD_SCRIPT_PATH = 'apps/server/test/support/server-child.ts';
const STARTUP_MESSAGE_ID = 0;

export interface ServerProcessOptions {
  /** Defaults to `fake`. */
  imageReader?: ImageReaderName;
  config?: Partial<RemoteConfig>;
}

interface ServerAddresses {
  baseUrl: string;
  databaseUrl: string;
  storageDirectory: string;
}

export interface ServerProcess extends ServerAddresses {
  /** Resolves with the rows, whose column names stay snake_case. */
  runSql(statement: string, parameters?: unknown[]): Promise<Record<string, unknown>[]>;
  stop(): Promise<void>;
}

/** Forks `startTestServer`. The working directory must be the repository root. */
export async function startServerProcess(options: ServerProcessOptions = {}): Promise<ServerProcess> {
  const child = fork(CHILD_SCRIPT_PATH, [JSON.stringify(options)], {execArgv: []});
  const exit = once(child, 'exit');
  const addresses = await receiveResult<ServerAddresses>(child, STARTUP_MESSAGE_ID);
  let lastMessageId = STARTUP_MESSAGE_ID;

  return {
    ...addresses,
    runSql(statement, parameters) {
      lastMessageId += 1;
      child.send({messageId: lastMessageId, statement, parameters});
      return receiveResult(child, lastMessageId);
    },
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}

function receiveResult<Result>(child: ChildProcess, messageId: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    function handleMessage(message: {messageId: number; result: Result; errorMessage?: string}) {
      if (message.messageId !== messageId) {
        return;
      }
      child.off('message', handleMessage).off('exit', handleExit);
      if (message.errorMessage === undefined) {
        resolve(message.result);
      } else {
        reject(new Error(message.errorMessage));
      }
    }
    function handleExit(exitCode: number | null) {
      reject(new Error(`The server process exited with exitCode ${exitCode}`));
    }
    child.on('message', handleMessage).once('exit', handleExit);
  });
}
