import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import type {ImageReader} from './image-reader.ts';
import {InvalidImageError} from './image/inspect-image.ts';
import type {ReaderOptions} from './listing-reader.ts';
import type {ReadRequest, ReadResponse} from './reader-messages.ts';

interface ReaderProcess {
  child: ChildProcess;
  /** Resolves with the cause when the process has exited or could not be spawned. */
  termination: Promise<Error>;
}

function startProcess({openDataDirectory}: ReaderOptions): ReaderProcess {
  const child = fork(new URL('reader-child.ts', import.meta.url), [openDataDirectory], {
    // Options such as --watch and --inspect apply to the parent only.
    execArgv: [],
    // libheif writes to stdout, where the parent keeps its JSON log.
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const termination = new Promise<Error>((resolve) => {
    child.on('error', resolve);
    child.on('exit', (exitCode, signal) => resolve(new Error(`The reader process exited with ${signal ?? exitCode}`)));
  });
  return {child, termination};
}

async function stopProcess({child, termination}: ReaderProcess): Promise<void> {
  child.kill('SIGKILL');
  await termination;
}

async function sendRequest(
  {child, termination}: ReaderProcess,
  request: ReadRequest,
  signal: AbortSignal,
): Promise<ReadResponse> {
  child.send(request);
  const result = await Promise.race([once(child, 'message', {signal}), termination]);
  if (result instanceof Error) {
    throw result;
  }
  return result[0];
}

/**
 * Reads one image at a time in a child process that keeps the models loaded. Inference blocks its thread and cannot be
 * interrupted, so an abort kills the process. An abort or a crash fails only the read in progress.
 */
export function createProcessImageReader(options: ReaderOptions): ImageReader {
  let readerProcess = startProcess(options);
  let lastRead: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function restartProcess(): Promise<void> {
    await stopProcess(readerProcess);
    if (!isClosed) {
      readerProcess = startProcess(options);
    }
  }

  async function readInProcess(imagePath: string, signal: AbortSignal): Promise<unknown> {
    if (!readerProcess.child.connected) {
      await restartProcess();
    }
    signal.throwIfAborted();
    if (isClosed) {
      throw new Error('The image reader is closed');
    }
    const response = await sendRequest(readerProcess, {imagePath}, signal).catch(async (error: unknown) => {
      await restartProcess();
      throw error;
    });
    if ('fields' in response) {
      return response.fields;
    }
    const {imageErrorCode, errorMessage} = response;
    throw imageErrorCode ? new InvalidImageError(imageErrorCode, errorMessage) : new Error(errorMessage);
  }

  return {
    readImage(imagePath, signal) {
      lastRead = Promise.allSettled([lastRead]).then(() => readInProcess(imagePath, signal));
      return lastRead;
    },
    async close() {
      isClosed = true;
      await stopProcess(readerProcess);
    },
  };
}
