import type {Location} from './location.ts';

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function calculateMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(origin: Location, destination: Location): number {
  const latitudeSine = Math.sin(((destination.latitude - origin.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((destination.longitude - origin.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(origin.latitude * RADIANS_PER_DEGREE) * Math.cos(destination.latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeSine ** 2 + cosineProduct * longitudeSine ** 2));
}
