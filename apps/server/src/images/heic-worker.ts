import {decodeRawImage, type RawImage} from './raw-image.ts';

export interface HeicTask {
  content: Uint8Array;
  maxEdgeLength: number;
}

/** Runs in a worker thread, because the HEIC decoder blocks its thread for seconds. */
export default function decodeHeicImage({content, maxEdgeLength}: HeicTask): Promise<RawImage> {
  return decodeRawImage(Buffer.from(content), maxEdgeLength);
}
