import type {ImageReader} from '@viewing-notes/ad-reader/image-reader';
import {createProcessImageReader} from '@viewing-notes/ad-reader/process-reader';
import {resolveOpenDataDirectory} from '../src/settings/open-data-directory.ts';

export const IMAGE_READER_NAMES = ['real', 'fake', 'failing'] as const;
export type ImageReaderName = (typeof IMAGE_READER_NAMES)[number];

const SAMPLE_PAYLOAD = {price: 29_800_000, areaPing: 35.2, address: 'Sample district, Sample Rd 12', dealType: 'buy'};

export function createImageReader(name: ImageReaderName): ImageReader {
  switch (name) {
    case 'real':
      return createProcessImageReader({openDataDirectory: resolveOpenDataDirectory(process.env)});
    case 'fake':
      return createFixedImageReader();
    case 'failing':
      return createFailingImageReader();
  }
}

export function createFixedImageReader(): ImageReader {
  return {readImage: async () => SAMPLE_PAYLOAD, close: async () => {}};
}

export function createFailingImageReader(): ImageReader {
  return {
    readImage: () => Promise.reject(new Error('the failing ImageReader rejects every image')),
    close: async () => {},
  };
}
