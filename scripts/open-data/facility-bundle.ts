import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {FacilityDataset, FacilityRecord} from '@viewing-notes/domain/facilities/facility';
import {buildFacilityDataset} from '@viewing-notes/domain/facilities/facility-dataset';
import {parseFacilitiesCsv} from './facilities-csv.ts';
import {FACILITIES_FILE_NAME} from '../../apps/server/src/settings/open-data-directory.ts';

const TAIPEI_LATITUDE = 25;
const KAOHSIUNG_LATITUDE = 22.7;

/** The content of the generated JSON file that the app bundles. */
interface FacilityBundle {
  isNationwide: boolean;
  dataset: FacilityDataset;
}

export function hasFacilitiesFile(openDataDirectory: string): boolean {
  return existsSync(join(openDataDirectory, FACILITIES_FILE_NAME));
}

export async function readFacilityRecords(openDataDirectory: string): Promise<FacilityRecord[]> {
  const csvPath = join(openDataDirectory, FACILITIES_FILE_NAME);
  if (!hasFacilitiesFile(openDataDirectory)) {
    throw new Error(`${csvPath} does not exist. Run \`npm run data:download\`, or set OPEN_DATA_DIRECTORY.`);
  }
  try {
    return parseFacilitiesCsv(await readFile(csvPath));
  } catch (error) {
    throw new Error(`${csvPath}: ${(error as Error).message}`, {cause: error});
  }
}

export function buildFacilityBundle(records: FacilityRecord[]): FacilityBundle {
  const isNationwide =
    records.some(({latitude}) => latitude >= TAIPEI_LATITUDE) &&
    records.some(({latitude}) => latitude <= KAOHSIUNG_LATITUDE);
  return {isNationwide, dataset: buildFacilityDataset(records)};
}
