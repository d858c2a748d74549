import {extractListing} from '@viewing-notes/domain/listing/extract-listing';
import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import sharp from 'sharp';
import {readRoadNames} from './address/road-names.ts';
import {decodeRgbImage} from './image/rgb-image.ts';
import {readOutputLayer} from './recognition/output-layer.ts';
import {loadTextReader} from './text-reader.ts';

export interface ReaderOptions {
  /** Roads are decoded against its road-names.csv, if that file exists. */
  openDataDirectory: string;
}

/** Reads a JPEG, PNG or HEIC file. Rejects with `InvalidImageError`; an image without a listing gives null fields. */
export type ReadListing = (imageBytes: Buffer) => Promise<ListingFields>;

/** Loads the models into this process. Reading blocks its event loop, so a server uses `createProcessImageReader`. */
export async function loadListingReader({openDataDirectory}: ReaderOptions): Promise<ReadListing> {
  sharp.concurrency(1);
  // libvips would otherwise keep the pixels of finished reads in memory.
  sharp.cache(false);
  const roadNames = await readRoadNames(openDataDirectory);
  const readTextLines = await loadTextReader(await readOutputLayer(), roadNames);
  return async (imageBytes) => extractListing(await readTextLines(await decodeRgbImage(imageBytes)), {roadNames});
}
