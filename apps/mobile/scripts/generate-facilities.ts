// Usage: node apps/mobile/scripts/generate-facilities.ts [--allow-sample]
// Writes generated/facilities.json for the release entry point. With --allow-sample, writes
// generated/dev-facilities.json for the dev entry points, from the sample if OPEN_DATA_DIRECTORY has no data.
import {mkdir, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {
  buildFacilityBundle,
  hasFacilitiesFile,
  readFacilityRecords,
} from '../../../scripts/open-data/facility-bundle.ts';
import {resolveOpenDataDirectory} from '../../../scripts/open-data/open-data-directory.ts';

const SAMPLE_DIRECTORY = join(import.meta.dirname, '../dev/sample-open-data');
const OUTPUT_DIRECTORY = join(import.meta.dirname, '../generated');

async function generateFacilities(isSampleAllowed: boolean): Promise<void> {
  const openDataDirectory = resolveOpenDataDirectory(process.env);
  const inputDirectory =
    isSampleAllowed && !hasFacilitiesFile(openDataDirectory) ? SAMPLE_DIRECTORY : openDataDirectory;
  const records = await readFacilityRecords(inputDirectory);
  const bundle = buildFacilityBundle(records);

  // The rename is atomic, so a running bundler never reads a partial file.
  const outputPath = join(OUTPUT_DIRECTORY, isSampleAllowed ? 'dev-facilities.json' : 'facilities.json');
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(temporaryPath, JSON.stringify(bundle));
  await rename(temporaryPath, outputPath);

  console.log(`Bundled ${records.length} facilities from ${inputDirectory}`);
  if (!bundle.isNationwide) {
    console.log('They are a sample. `npm run data:download` fetches the nationwide data.');
  }
}

try {
  const {values} = parseArgs({options: {'allow-sample': {type: 'boolean', default: false}}});
  await generateFacilities(values['allow-sample']);
} catch (error) {
  // Xcode lists output lines that start with "error:" as build errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
