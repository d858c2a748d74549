import {resolve} from 'node:path';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../../..');

export const FACILITIES_FILE_NAME = 'facilities.csv';
export const ROAD_NAMES_FILE_NAME = 'road-names.csv';
export const PRICE_ARCHIVE_DIRECTORY_NAME = 'actual-prices';

/** A relative OPEN_DATA_DIRECTORY is relative to the repository, because Xcode and Gradle run scripts elsewhere. */
export function resolveOpenDataDirectory(environment: {OPEN_DATA_DIRECTORY?: string}): string {
  return resolve(REPOSITORY_DIRECTORY, environment.OPEN_DATA_DIRECTORY || 'open-data');
}
