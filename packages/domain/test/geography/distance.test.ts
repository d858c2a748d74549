import {expect, test} from 'vitest';
import {calculateDistanceMeters} from '../../src/geography/distance.ts';

test('measures one degree of latitude as 111,195 m', () => {
  expect(calculateDistanceMeters({latitude: 24, longitude: 121}, {latitude: 25, longitude: 121})).toBeCloseTo(
    111_195,
    0,
  );
});

test('shortens a degree of longitude by the cosine of the latitude', () => {
  expect(calculateDistanceMeters({latitude: 60, longitude: 121}, {latitude: 60, longitude: 121.01})).toBeCloseTo(
    556,
    0,
  );
});
