import {normalizeRegionName} from '@viewing-notes/domain/geography/districts';
import type {RoadNames} from '@viewing-notes/domain/listing/extract-listing';
import {parse} from 'csv-parse/sync';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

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
    // Some roads are written with compatibility ideographs, which the recognizer never returns.
    const road = normalizeRegionName(row.road.normalize('NFKC').trim());
    roadNames.set(districtName, (roadNames.get(districtName) ?? new Set<string>()).add(road));
  }
  return roadNames;
}
