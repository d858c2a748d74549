import {crc32} from 'node:zlib';
import {CITIES, normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import {openPromise, type Entry, type ZipFile} from 'yauzl';
import {COLUMN_NAMES, type RegistryRow} from './registry-row.ts';

const MANIFEST_FILE_NAME = 'manifest.csv';
const MAX_LINE_LENGTH = 100_000;

/** The other members hold presale contracts (`_b`) and the parcels of each transaction. */
const MEMBER_PATTERNS: [DealType, RegExp][] = [
  ['buy', /^[a-z]_lvr_land_a\.csv$/i],
  ['rent', /^[a-z]_lvr_land_c\.csv$/i],
];

/** The archive is truncated or corrupt, or it is not in the registry's format. */
export class InvalidArchiveError extends Error {}

/** Streams the sale and rental rows of one of the Ministry of the Interior's ZIP archives. */
export async function* readPriceArchive(archivePath: string): AsyncGenerator<RegistryRow> {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await openPromise(archivePath, {autoClose: false});
    yield* readRows(zipFile);
  } catch (error) {
    throw new InvalidArchiveError((error as Error).message, {cause: error});
  } finally {
    zipFile?.close();
  }
}

/** Returns when the ministry generated the archive, in epoch milliseconds. File names do not sort by date. */
export async function readPublicationTime(archivePath: string): Promise<number> {
  const zipFile = await openPromise(archivePath);
  const entries = await Array.fromAsync(zipFile.eachEntry());
  return max(entries.map((entry) => entry.getLastModDate().getTime())) ?? 0;
}

async function* readRows(zipFile: ZipFile): AsyncGenerator<RegistryRow> {
  const entries = await Array.fromAsync(zipFile.eachEntry());
  const cityByFileName = await readManifest(zipFile, entries);
  const members = MEMBER_PATTERNS.flatMap(([dealType, pattern]) =>
    entries.filter(({fileName}) => pattern.test(fileName)).map((entry) => ({dealType, entry})),
  );
  if (members.length === 0) {
    throw new Error('no member is named ?_lvr_land_a.csv or ?_lvr_land_c.csv');
  }
  for (const {dealType, entry} of members) {
    const city = cityByFileName.get(entry.fileName.toLowerCase());
    if (city === undefined) {
      throw new Error(`${MANIFEST_FILE_NAME} names no city for ${entry.fileName}`);
    }
    for await (const fields of readCsvMember(zipFile, entry, COLUMN_NAMES[dealType])) {
      // The second line repeats the header in English.
      if (fields?.id !== 'serial number') {
        yield {dealType, city, fields};
      }
    }
  }
}

async function readManifest(zipFile: ZipFile, entries: Entry[]): Promise<Map<string, string>> {
  const entry = entries.find(({fileName}) => fileName.toLowerCase() === MANIFEST_FILE_NAME);
  if (entry === undefined) {
    throw new Error(`${MANIFEST_FILE_NAME} is missing`);
  }
  const cityByFileName = new Map<string, string>();
  for await (const fields of readCsvMember(zipFile, entry, {name: 'name', description: 'description'})) {
    const city = fields && CITIES.find(({name}) => normalizeRegionName(fields.description).startsWith(name));
    if (city) {
      cityByFileName.set(fields.name.toLowerCase(), city.name);
    }
  }
  return cityByFileName;
}

/** Yields each row's values under the keys of `columnNames`, or null for a row with the wrong number of columns. */
async function* readCsvMember<Fields extends object>(
  zipFile: ZipFile,
  entry: Entry,
  columnNames: Fields,
): AsyncGenerator<Fields | null> {
  let selectFields: ((values: string[]) => Fields | null) | undefined;
  for await (const lines of readLines(zipFile, entry)) {
    for (const line of lines.filter((text) => text !== '')) {
      // The registry quotes nothing, so a quotation mark in a remark is ordinary text.
      const values = line.split(',');
      if (selectFields === undefined) {
        selectFields = createFieldSelector(entry.fileName, values, columnNames);
      } else {
        yield selectFields(values);
      }
    }
  }
}

function createFieldSelector<Fields extends object>(
  fileName: string,
  header: string[],
  columnNames: Fields,
): (values: string[]) => Fields | null {
  const missingNames = Object.values(columnNames).filter((name) => !header.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`${fileName} lacks the column ${missingNames.join(', ')}`);
  }
  const columnIndexes = mapValues(columnNames as Record<string, string>, (name) => header.indexOf(name));
  return (values) =>
    values.length === header.length ? (mapValues(columnIndexes, (index) => values[index]?.trim()) as Fields) : null;
}

/** Yields the complete lines of each chunk, and verifies the member's checksum, which yauzl does not. */
async function* readLines(zipFile: ZipFile, entry: Entry): AsyncGenerator<string[]> {
  const decoder = new TextDecoder();
  let checksum = 0;
  let partialLine = '';
  for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    // PostgreSQL rejects U+0000 in text.
    const lines = `${partialLine}${decoder.decode(chunk, {stream: true})}`.replaceAll('\0', '').split(/\r?\n/);
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new Error(`${entry.fileName} has a line of more than ${MAX_LINE_LENGTH} characters`);
    }
    yield lines;
  }
  if (checksum !== entry.crc32) {
    throw new Error(`${entry.fileName} has CRC-32 ${checksum}; expected ${entry.crc32}`);
  }
  yield [partialLine];
}
