import {normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import {parse} from 'csv-parse/sync';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

/** The roads of each district, keyed by its full name, such as 臺北市大安區. 台 is written as 臺. */
export type RoadNames = ReadonlyMap<string, ReadonlySet<string>>;

/** Reads the Ministry of the Interior's road list. The result is empty when `openDataDirectory` lacks it. */
export async function readRoadNames(openDataDirectory: string): Promise<RoadNames> {
  const roadNames = new Map<string, Set<string>>();
  const csvPath = join(openDataDirectory, 'road-names.csv');
  if (!existsSync(csvPath)) {
    return roadNames;
  }
  for (const row of parse<{site_id: string; road: string}>(await readFile(csvPath), {bom: true, columns: true})) {
    // The publisher pads two-character district names with an ideographic space.
    const districtName = normalizeRegionName(row.site_id.replace(/\s/g, ''));
    roadNames.set(districtName, (roadNames.get(districtName) ?? new Set<string>()).add(normalizeRegionName(row.road)));
  }
  return roadNames;
}
