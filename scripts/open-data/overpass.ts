import {FACILITY_TYPES, type FacilityRecord, type FacilityType} from '@viewing-notes/domain/facilities/facility';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';

const QUERY_TIMEOUT_SECONDS = 240;
/** About one meter. */
const COORDINATE_PRECISION = 5;

const TAG_BY_FACILITY_TYPE: Record<FacilityType, {key: string; values: string[]}> = {
  transit_station: {key: 'railway', values: ['station', 'halt', 'tram_stop']},
  school: {key: 'amenity', values: ['school']},
  supermarket: {key: 'shop', values: ['supermarket']},
  convenience_store: {key: 'shop', values: ['convenience']},
  park: {key: 'leisure', values: ['park']},
};

/** A node has `lat` and `lon`; `out center` gives ways and relations a `center`. */
const elementSchema = z.object({
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: z.object({lat: z.number(), lon: z.number()}).optional(),
  tags: z.record(z.string(), z.string()).default({}),
});

const responseSchema = z.object({elements: z.array(elementSchema), remark: z.string().optional()});

export function buildOverpassRequest(overpassUrl: string): Request {
  const statements = Object.values(TAG_BY_FACILITY_TYPE).flatMap(({key, values}) =>
    values.map((value) => `nwr["${key}"="${value}"](area.taiwan);`),
  );
  const query = [
    `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];`,
    'area["ISO3166-1"="TW"]->.taiwan;',
    `(${statements.join('')});`,
    'out center;',
  ].join('\n');
  return new Request(overpassUrl, {method: 'POST', body: new URLSearchParams({data: query})});
}

export function parseOverpassResponse(body: string): FacilityRecord[] {
  const result = responseSchema.safeParse(JSON.parse(body));
  if (!result.success) {
    throw new Error('the response is not an Overpass result with an elements array');
  }
  const {elements, remark} = result.data;
  // After a timeout, Overpass still answers 200, with the elements found so far and a remark.
  if (remark !== undefined) {
    throw new Error(`Overpass did not complete the query: ${remark}`);
  }
  const records = elements.flatMap(toFacilityRecords);
  const missingTypes = FACILITY_TYPES.filter((type) => !records.some((record) => record.type === type));
  if (missingTypes.length > 0) {
    throw new Error(`Overpass returned no facility of type ${missingTypes.join(', ')}`);
  }
  return sortBy(records, 'type', 'latitude', 'longitude');
}

function toFacilityRecords(element: z.infer<typeof elementSchema>): FacilityRecord[] {
  const {lat, lon} = element.center ?? element;
  const name = (element.tags.name ?? element.tags.brand)?.trim();
  if (!name || lat === undefined || lon === undefined) {
    return [];
  }
  const location = {latitude: round(lat, COORDINATE_PRECISION), longitude: round(lon, COORDINATE_PRECISION)};
  return FACILITY_TYPES.filter((type) => {
    const {key, values} = TAG_BY_FACILITY_TYPE[type];
    return values.includes(element.tags[key] ?? '');
  }).map((type) => ({name, type, ...location}));
}
