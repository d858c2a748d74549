import * as z from 'zod';
import {describeRefinement} from '../validation/field-errors.ts';

/** WGS84 degrees. */
export interface Location {
  latitude: number;
  longitude: number;
}

const TAIWAN_BOUNDING_BOXES = [
  {name: 'Main island, Green Island and Orchid Island', south: 21.85, north: 25.35, west: 120, east: 122.05},
  {name: 'Penghu', south: 23.15, north: 23.85, west: 119.25, east: 119.75},
  {name: 'Kinmen', south: 24.37, north: 24.535, west: 118.2, east: 118.5},
  {name: 'Wuqiu', south: 24.96, north: 25.01, west: 119.43, east: 119.49},
  {name: 'Matsu', south: 25.93, north: 26.26, west: 119.9, east: 120.03},
  {name: 'Dongyin', south: 26.34, north: 26.4, west: 120.45, east: 120.53},
];

export function isInTaiwan({latitude, longitude}: Location): boolean {
  return TAIWAN_BOUNDING_BOXES.some(
    ({south, north, west, east}) => latitude >= south && latitude <= north && longitude >= west && longitude <= east,
  );
}

export const locationSchema = z
  .object({latitude: z.number(), longitude: z.number()})
  .refine(isInTaiwan, describeRefinement('outside_taiwan', 'latitude and longitude must lie in Taiwan'));
