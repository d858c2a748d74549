import type {ImageReader} from '@viewing-notes/ad-reader/image-reader';

const SAMPLE_PAYLOAD = {price: 29_800_000, areaPing: 35.2, address: 'Sample district, Sample Rd 12', dealType: 'buy'};

export function createFixedImageReader(): ImageReader {
  return {readImage: async () => SAMPLE_PAYLOAD, close: async () => {}};
}

export function createFailingImageReader(): ImageReader {
  return {
    readImage: () => Promise.reject(new Error('the failing ImageReader rejects every image')),
    close: async () => {},
  };
}
