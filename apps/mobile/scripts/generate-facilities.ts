// Usage: node apps/mobile/scripts/generate-facilities.ts [--allow-sample] [--output-directory DIRECTORY]
// Writes generated/facilities.json for the release entry point. With --allow-sample, writes
// generated/dev-facilities.json for the dev entry points, from the sample if OPEN_DATA_DIRECTORY has no data.
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {
  buildFacilityBundle,
  hasFacilitiesFile,
  readFacilityRecords,
} from '../../../scripts/open-data/facility-bundle.ts';
import {resolveOpenDataDirectory} from '../../server/src/settings/open-data-directory.ts';
import {replaceFile} from '../../../scripts/open-data/replace-file.ts';

const SAMPLE_DIRECTORY = join(import.meta.dirname, '../dev/sample-open-data');
const DEFAULT_OUTPUT_DIRECTORY = join(import.meta.dirname, '../generated');

async function generateFacilities(isSampleAllowed: boolean, outputDirectory: string): Promise<void> {
  const openDataDirectory = resolveOpenDataDirectory(process.env);
  const inputDirectory =
    isSampleAllowed && !hasFacilitiesFile(openDataDirectory) ? SAMPLE_DIRECTORY : openDataDirectory;
  const records = await readFacilityRecords(inputDirectory);
  const bundle = buildFacilityBundle(records);

  const outputPath = join(outputDirectory, isSampleAllowed ? 'dev-facilities.json' : 'facilities.json');
  await replaceFile(outputPath, (temporaryPath) => writeFile(temporaryPath, JSON.stringify(bundle)));

  console.log(`Bundled ${records.length} facilities from ${inputDirectory}`);
  if (!bundle.isNationwide) {
    console.log('They are a sample. `npm run data:download` fetches the nationwide data.');
  }
}

try {
  const {values} = parseArgs({
    options: {
      'allow-sample': {type: 'boolean', default: false},
      'output-directory': {type: 'string', default: DEFAULT_OUTPUT_DIRECTORY},
    },
  });
  await generateFacilities(values['allow-sample'], values['output-directory']);
} catch (error) {
  // Xcode lists output lines that start with "error:" as build errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
