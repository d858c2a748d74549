import {polygonContains} from 'd3-polygon';
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';
import {feature} from 'topojson-client';
import type {MultiPolygon, Topology} from 'topojson-specification';
import {calculateMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE} from './distance.ts';
import boundaries from './district-boundaries.json' with {type: 'json'};
import type {DistrictKey} from './districts.ts';
import type {Location} from './location.ts';

/** The simplified coastline omits piers and reclaimed land, so a point this close to a district belongs to it. */
const COASTAL_TOLERANCE_METERS = 500;
/** Exceeds COASTAL_TOLERANCE_METERS on both axes at Taiwan's latitudes. */
const BOUNDING_BOX_MARGIN_DEGREES = 0.01;

type Position = [longitude: number, latitude: number];

interface DistrictPolygon {
  districtKey: DistrictKey;
  outline: Position[];
  holes: Position[][];
  boundingBox: {south: number; north: number; west: number; east: number};
}

/** Decodes the polygons on first use. Source: scripts/open-data/generate-district-boundaries.ts. */
const getDistrictPolygons = once((): DistrictPolygon[] => {
  const topology: Topology = JSON.parse(boundaries.topologyJson);
  return boundaries.districts.flatMap(({city, district, arcs}) => {
    const geometry: MultiPolygon = {type: 'MultiPolygon', arcs};
    const polygons = feature(topology, geometry).geometry.coordinates as Position[][][];
    return polygons.map(([outline = [], ...holes]) => ({
      districtKey: {city, district},
      outline,
      holes,
      boundingBox: calculateBoundingBox(outline),
    }));
  });
});

/** Returns the district that contains `location`, or null at sea and abroad. Needs no network. */
export function findDistrictAt(location: Location): DistrictKey | null {
  const {latitude, longitude} = location;
  const position: Position = [longitude, latitude];
  const candidates = getDistrictPolygons().filter(
    ({boundingBox: {south, north, west, east}}) =>
      latitude >= south && latitude <= north && longitude >= west && longitude <= east,
  );
  const containingPolygon = candidates.find(
    ({outline, holes}) => polygonContains(outline, position) && !holes.some((hole) => polygonContains(hole, position)),
  );
  return containingPolygon?.districtKey ?? findCoastalDistrict(candidates, location);
}

function findCoastalDistrict(polygons: DistrictPolygon[], location: Location): DistrictKey | null {
  const distances = polygons.map(({districtKey, outline}) => ({
    districtKey,
    distanceMeters: calculateOutlineDistanceMeters(outline, location),
  }));
  const nearest = minBy(distances, 'distanceMeters');
  return nearest && nearest.distanceMeters <= COASTAL_TOLERANCE_METERS ? nearest.districtKey : null;
}

/** Projects `outline` onto a plane whose origin is `location`, and returns the distance to its nearest edge. */
function calculateOutlineDistanceMeters(outline: Position[], location: Location): number {
  const metersPerLongitudeDegree = calculateMetersPerLongitudeDegree(location.latitude);
  const vertices = outline.map(([longitude, latitude]) => ({
    x: (longitude - location.longitude) * metersPerLongitudeDegree,
    y: (latitude - location.latitude) * METERS_PER_LATITUDE_DEGREE,
  }));
  const edgeDistances = vertices.map((start, index) => {
    const end = vertices[index + 1] ?? start;
    const edge = {x: end.x - start.x, y: end.y - start.y};
    const squaredLength = edge.x ** 2 + edge.y ** 2;
    const fraction = squaredLength === 0 ? 0 : clamp(-(start.x * edge.x + start.y * edge.y) / squaredLength, 0, 1);
    return Math.hypot(start.x + fraction * edge.x, start.y + fraction * edge.y);
  });
  return Math.min(...edgeDistances);
}

function calculateBoundingBox(outline: Position[]): DistrictPolygon['boundingBox'] {
  const longitudes = outline.map(([longitude]) => longitude);
  const latitudes = outline.map(([, latitude]) => latitude);
  return {
    south: Math.min(...latitudes) - BOUNDING_BOX_MARGIN_DEGREES,
    north: Math.max(...latitudes) + BOUNDING_BOX_MARGIN_DEGREES,
    west: Math.min(...longitudes) - BOUNDING_BOX_MARGIN_DEGREES,
    east: Math.max(...longitudes) + BOUNDING_BOX_MARGIN_DEGREES,
  };
}
