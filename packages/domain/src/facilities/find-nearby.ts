import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {calculateDistanceMeters} from '../geography/distance.ts';
import type {Location} from '../geography/location.ts';
import {readRecordsAround} from './facility-dataset.ts';
import type {Facility, FacilityDataset, FacilityType} from './facility.ts';

export const NEARBY_RADIUS_METERS = 500;

interface NearbyFacility {
  facility: Facility;
  type: FacilityType;
  /** The straight-line distance, rounded to a meter. */
  distanceMeters: number;
}

/** Returns the nearest facility of each type within NEARBY_RADIUS_METERS of `location`, nearest first. */
export function findNearbyFacilities(dataset: FacilityDataset, location: Location): NearbyFacility[] {
  const candidates = readRecordsAround(dataset, location, NEARBY_RADIUS_METERS)
    .map((record) => ({record, distanceMeters: calculateDistanceMeters(location, record)}))
    .filter(({distanceMeters}) => distanceMeters <= NEARBY_RADIUS_METERS);
  const nearestOfEachType = uniqBy(sortBy(candidates, 'distanceMeters'), ({record}) => record.type);
  return nearestOfEachType.map(({record: {name, type, latitude, longitude}, distanceMeters}) => ({
    facility: {name, types: [type], geometry: {location: {lat: latitude, lng: longitude}}},
    type,
    distanceMeters: Math.round(distanceMeters),
  }));
}
