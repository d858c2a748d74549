import type {Location} from '../geography/location.ts';

export const FACILITY_TYPES = ['transit_station', 'school', 'supermarket', 'convenience_store', 'park'] as const;
export type FacilityType = (typeof FACILITY_TYPES)[number];

export interface Facility {
  name: string;
  types: FacilityType[];
  rating?: number;
  geometry: {location: {lat: number; lng: number}};
}

/** One row of facilities.csv. */
export interface FacilityRecord extends Location {
  name: string;
  type: FacilityType;
}

/** Maps a grid cell's key to its facilities as text, so that a lookup parses only the cells around one point. */
export type FacilityDataset = Record<string, string>;
