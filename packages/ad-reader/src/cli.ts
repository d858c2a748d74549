// Prints one JSON line for each image: {imagePath, extracted} or {imagePath, error}.
import {isListingFound, type ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import {Console} from 'node:console';
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {loadListingReader} from './listing-reader.ts';

const imagePaths = process.argv.slice(2);
if (imagePaths.length === 0) {
  console.error('Usage: npm run --silent ad:read -- IMAGE...');
  process.exit(2);
}

// libheif logs decoding failures with console.log, and stdout must hold only JSON.
globalThis.console = new Console(process.stderr);

const readListing = await loadListingReader({openDataDirectory: process.env.OPEN_DATA_DIRECTORY || 'open-data'});

async function readImageFile(imagePath: string): Promise<{extracted: ListingFields} | {error: string}> {
  try {
    // npm runs scripts in the repository root, and sets INIT_CWD to the caller's directory.
    const extracted = await readListing(await readFile(resolve(process.env.INIT_CWD ?? '.', imagePath)));
    return isListingFound(extracted)
      ? {extracted}
      : {error: 'No listing found: the image has no price, area or district'};
  } catch (error) {
    return {error: (error as Error).message};
  }
}

for (const imagePath of imagePaths) {
  process.stdout.write(`${JSON.stringify({imagePath, ...(await readImageFile(imagePath))})}\n`);
}
