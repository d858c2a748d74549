import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';

/** A quarterly archive, the largest file, is about 14 MB. */
const MAX_BYTE_LENGTH = 200_000_000;
/** Overpass's usage policy asks clients to identify themselves. */
const USER_AGENT = 'apartment-viewing-notes (open data download)';

export class HttpStatusError extends Error {
  readonly status: number;

  constructor(response: Response) {
    super(`${new URL(response.url).host} answered HTTP ${response.status}`);
    this.status = response.status;
  }
}

/** Streams a response body to `filePath`. `fetch` rejects a truncated body, and one that stalls for five minutes. */
export async function downloadFile(
  request: Request,
  filePath: string,
  onProgress: (byteLength: number) => void,
): Promise<void> {
  request.headers.set('user-agent', USER_AGENT);
  const response = await fetch(request);
  if (!response.ok || response.body === null) {
    await response.body?.cancel();
    throw new HttpStatusError(response);
  }
  await pipeline(countBytes(response.body, onProgress), createWriteStream(filePath, {flush: true}));
}

async function* countBytes(
  chunks: AsyncIterable<Uint8Array>,
  onProgress: (byteLength: number) => void,
): AsyncGenerator<Uint8Array> {
  let byteLength = 0;
  for await (const chunk of chunks) {
    byteLength += chunk.byteLength;
    if (byteLength > MAX_BYTE_LENGTH) {
      throw new Error(`the response exceeds ${MAX_BYTE_LENGTH} bytes`);
    }
    onProgress(byteLength);
    yield chunk;
  }
}
