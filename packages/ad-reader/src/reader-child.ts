// Entry point of the process that process-reader.ts forks. Usage: reader-child.ts OPEN_DATA_DIRECTORY
// Only the IPC channel keeps this process alive, so it exits when its parent does, however the parent ends.
import {readFile} from 'node:fs/promises';
import {getPriority, setPriority} from 'node:os';
import {InvalidImageError} from './image/inspect-image.ts';
import {loadListingReader} from './listing-reader.ts';
import type {ReadRequest, ReadResponse} from './reader-messages.ts';

/** About a third of a normal process's share of a busy core. With less, a read would time out under load. */
const NICE_VALUE = 5;

// An unprivileged process cannot raise the priority that it inherited.
setPriority(Math.max(getPriority(), NICE_VALUE));

const readerPromise = loadListingReader({openDataDirectory: process.argv[2]!});

async function handleRequest({imagePath}: ReadRequest): Promise<ReadResponse> {
  const readListing = await readerPromise;
  try {
    return {fields: await readListing(await readFile(imagePath))};
  } catch (error) {
    return {
      errorMessage: (error as Error).message,
      imageErrorCode: error instanceof InvalidImageError ? error.code : null,
    };
  }
}

process.on('message', async (request: ReadRequest) => {
  const response = await handleRequest(request);
  if (process.connected) {
    process.send!(response);
  }
});
