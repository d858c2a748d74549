import {expect, test} from 'vitest';
import {buildFacilityDataset} from '../../src/facilities/facility-dataset.ts';
import {findNearbyFacilities} from '../../src/facilities/find-nearby.ts';
import {METERS_PER_LATITUDE_DEGREE} from '../../src/geography/distance.ts';

const ORIGIN = {latitude: 25.0399, longitude: 121.5499};

function createRecord(name, type, distanceMeters) {
  return {...ORIGIN, name, type, latitude: ORIGIN.latitude + distanceMeters / METERS_PER_LATITUDE_DEGREE};
}

function findNames(records) {
  return findNearbyFacilities(buildFacilityDataset(records), ORIGIN).map(({facility}) => facility.name);
}

test('returns a facility with its type and distance, and no rating', () => {
  const record = createRecord('範例站', 'transit_station', 130);

  expect(findNearbyFacilities(buildFacilityDataset([record]), ORIGIN)).toStrictEqual([
    {
      facility: {
        name: '範例站',
        types: ['transit_station'],
        geometry: {location: {lat: record.latitude, lng: 121.5499}},
      },
      type: 'transit_station',
      distanceMeters: 130,
    },
  ]);
});

test('returns only the nearest facility of a type', () => {
  expect(findNames([createRecord('far', 'park', 300), createRecord('near', 'park', 100)])).toEqual(['near']);
});

test('orders the types by distance', () => {
  expect(findNames([createRecord('far', 'school', 300), createRecord('near', 'park', 100)])).toEqual(['near', 'far']);
});

test('omits facilities beyond 500 m', () => {
  expect(findNames([createRecord('inside', 'park', 499.9), createRecord('outside', 'school', 500.1)])).toEqual([
    'inside',
  ]);
});

test('searches the diagonally adjacent cell', () => {
  expect(findNames([{name: 'corner', type: 'park', latitude: 25.0401, longitude: 121.5501}])).toEqual(['corner']);
});

test('returns an empty list where the dataset has no cell', () => {
  expect(findNames([createRecord('remote', 'park', 50_000)])).toEqual([]);
});

test('keeps a name that contains the separators in one record', () => {
  expect(findNames([createRecord('North\tGate\nPark', 'park', 10)])).toEqual(['North Gate Park']);
});
