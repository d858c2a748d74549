import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {DateTime} from 'luxon';
import {readPriceArchive} from '../../apps/server/src/modules/prices/read-price-archive.ts';
import {ROC_YEAR_OFFSET} from '../../apps/server/src/modules/prices/registry-row.ts';
import {formatFacilitiesCsv} from './facilities-csv.ts';
import {
  FACILITIES_FILE_NAME,
  PRICE_ARCHIVE_DIRECTORY_NAME,
  ROAD_NAMES_FILE_NAME,
} from '../../apps/server/src/settings/open-data-directory.ts';
import {buildOverpassRequest, parseOverpassResponse} from './overpass.ts';

const ROAD_NAMES_HEADER = 'city,site_id,road';
/** A few of the 368 districts have no named road. */
const MIN_ROAD_DISTRICT_COUNT = 355;
const ZIP_SIGNATURE = 'PK';

export interface Source {
  /** Relative to OPEN_DATA_DIRECTORY. */
  relativePath: string;
  request: Request;
  /** Validates the downloaded file, and converts it in place if its stored format differs. */
  processFile(filePath: string): Promise<void>;
}

/** The response is something other than a ZIP archive, such as an HTML page. */
export class NotAnArchiveError extends Error {}

export function createFacilitySource(overpassUrl: string): Source {
  return {
    relativePath: FACILITIES_FILE_NAME,
    request: buildOverpassRequest(overpassUrl),
    processFile: convertOverpassFile,
  };
}

export function createRoadNameSource(roadNamesUrl: string): Source {
  return {relativePath: ROAD_NAMES_FILE_NAME, request: new Request(roadNamesUrl), processFile: validateRoadNames};
}

/** The source of the quarter that contains the given date. */
export function createPriceSource(actualPricesUrl: string, {year, quarter}: DateTime): Source {
  const url = new URL(actualPricesUrl);
  url.searchParams.set('season', `${year - ROC_YEAR_OFFSET}S${quarter}`);
  url.searchParams.set('type', 'zip');
  url.searchParams.set('fileName', 'lvr_landcsv.zip');
  return {
    relativePath: join(PRICE_ARCHIVE_DIRECTORY_NAME, `${year}-q${quarter}.zip`),
    request: new Request(url),
    processFile: validatePriceArchive,
  };
}

async function convertOverpassFile(filePath: string): Promise<void> {
  const records = parseOverpassResponse(await readFile(filePath, 'utf8'));
  await writeFile(filePath, formatFacilitiesCsv(records), {flush: true});
}

async function validateRoadNames(filePath: string): Promise<void> {
  const [header, ...lines] = new TextDecoder().decode(await readFile(filePath)).split(/\r?\n/);
  if (header !== ROAD_NAMES_HEADER) {
    throw new Error(`the response does not start with the header ${ROAD_NAMES_HEADER}`);
  }
  // A body without Content-Length can end early without an error.
  const districtCount = new Set(lines.flatMap((line) => line.split(',')[1] ?? [])).size;
  if (districtCount < MIN_ROAD_DISTRICT_COUNT) {
    throw new Error(`the response covers ${districtCount} districts; expected at least ${MIN_ROAD_DISTRICT_COUNT}`);
  }
}

async function validatePriceArchive(filePath: string): Promise<void> {
  const signature = (await readFile(filePath)).toString('latin1', 0, ZIP_SIGNATURE.length);
  if (signature !== ZIP_SIGNATURE) {
    throw new NotAnArchiveError('the response is not a ZIP archive');
  }
  // Reading every row verifies the columns and the checksums.
  let rowCount = 0;
  for await (const {fields} of readPriceArchive(filePath)) {
    rowCount += fields === null ? 0 : 1;
  }
  if (rowCount === 0) {
    throw new Error('the archive has no transactions');
  }
}
