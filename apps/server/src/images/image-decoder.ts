import {inspectImage, InvalidImageError} from '@viewing-notes/ad-reader/image/inspect-image';
import {Piscina} from 'piscina';
import type {HeicTask} from './heic-worker.ts';
import {decodeRawImage, type RawImage} from './raw-image.ts';

// Each worker holds a whole decoded image, and its WebAssembly memory is freed only when it exits.
const MAX_HEIC_WORKER_COUNT = 2;
const HEIC_WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface ImageDecoder {
  /** Inspects an upload and decodes it off the event loop. Rejects with InvalidImageError. */
  decodeImage(content: Buffer, maxEdgeLength: number): Promise<RawImage>;
  close(): Promise<void>;
}

export function createImageDecoder(): ImageDecoder {
  const heicWorkerPool = new Piscina<HeicTask, RawImage>({
    filename: new URL('heic-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_HEIC_WORKER_COUNT,
    idleTimeout: HEIC_WORKER_IDLE_TIMEOUT_MS,
    recordTiming: false,
  });

  return {
    async decodeImage(content, maxEdgeLength) {
      const {format} = await inspectImage(content);
      if (format !== 'heic') {
        return decodeRawImage(content, maxEdgeLength);
      }
      // An error loses its class when it crosses the thread boundary.
      return heicWorkerPool.run({content, maxEdgeLength}).catch((cause: unknown) => {
        throw new InvalidImageError('image_corrupt', 'The heic data is truncated or corrupt', {cause});
      });
    },
    close: () => heicWorkerPool.destroy(),
  };
}
