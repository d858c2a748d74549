import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {parseCoordinates} from '../../src/geography/parse-coordinates.ts';

const EXPECTED_LOCATION = {latitude: expect.closeTo(25.033, 4), longitude: expect.closeTo(121.5436, 4)};

describe('coordinate pairs', () => {
  test.each([
    '25.0330, 121.5436',
    '25.0330,121.5436',
    ' 25.0330\t121.5436\n',
    '(25.0330, 121.5436)',
    '+25.0330; +121.5436',
    '２５．０３３０，１２１．５４３６',
    '25.0330、121.5436',
    '25.03300° N, 121.54360° E',
    '25.0330n 121.5436e',
    'N25.0330 E121.5436',
    'lat: 25.0330, lng: 121.5436',
    '緯度：25.0330 經度：121.5436',
  ])('reads the decimal degrees %j', (text) => {
    expect(parseCoordinates(text)).toEqual(EXPECTED_LOCATION);
  });

  test.each([
    `25°01'58.8"N 121°32'37.0"E`,
    '25°01′58.8″N, 121°32′37.0″E',
    '25°01’58.8”N 121°32’37.0”E',
    `25° 1' 58.8", 121° 32' 37"`,
    `N 25°01.980' E 121°32.616'`,
    '北緯25度1分58.8秒 東經121度32分37秒',
  ])('reads the degrees, minutes and seconds %j', (text) => {
    expect(parseCoordinates(text)).toEqual(EXPECTED_LOCATION);
  });

  test.each(['121.5436, 25.0330', '121.5436E 25.0330N', '東經121.5436 北緯25.0330'])(
    'reads the longitude first in %j',
    (text) => {
      expect(parseCoordinates(text)).toEqual(EXPECTED_LOCATION);
    },
  );

  test.each(['-33.5, -70.25', `33°30'S 70°15'W`])('leaves the range check of %j to the note schema', (text) => {
    expect(parseCoordinates(text)).toEqual({latitude: -33.5, longitude: -70.25});
  });

  test.each([
    '',
    '25.0330',
    '25,0330, 121,5436',
    '25.0330, 121.5436, 24.1',
    '25.0330N 121.5436N',
    `25°61'N 121°32'E`,
    '信義路三段25號121室',
  ])('returns null for %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('map links', () => {
  test.each([
    'https://www.google.com/maps/@25.0330,121.5436,17z',
    'https://maps.google.com/?q=25.0330,121.5436',
    'https://www.google.com/maps/search/?api=1&query=25.0330%2C121.5436',
    'https://www.google.com/maps/search/25.0330,+121.5436?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=25.1,121.6&destination=25.0330,121.5436',
    'https://www.google.com/maps/place/100%/@25.0330,121.5436,17z',
    'https://maps.apple.com/?ll=25.0330,121.5436&q=Dropped%20Pin',
    'https://maps.apple.com/frame?center=25.0330,121.5436&span=0.01,0.01',
    'https://www.openstreetmap.org/#map=17/25.0330/121.5436',
    'geo:25.0330,121.5436;u=35',
    'geo:0,0?q=25.0330,121.5436(Home)',
    '大安站 https://maps.google.com/?q=25.0330,121.5436 明天見',
  ])('reads %s', (link) => {
    expect(parseCoordinates(link)).toEqual(EXPECTED_LOCATION);
  });

  test.each([
    'https://www.google.com/maps/place/Home/@25.04,121.55,15z/data=!3m1!4b1!8m2!3d25.0330!4d121.5436!16s',
    'https://www.google.com/maps/place/Home/@25.04,121.55,15z/data=!8m2!3d25.1!4d121.6!3m5!8m2!3d25.0330!4d121.5436',
    `https://www.google.com/maps/place/25%C2%B001'58.8%22N+121%C2%B032'37.0%22E/@25.04,121.55,17z`,
    'https://maps.google.com/?ll=25.04,121.55&q=25.0330,121.5436',
    'https://maps.apple.com/place?center=25.04,121.55&coordinate=25.0330,121.5436',
    'https://maps.apple.com/?sll=25.04,121.55&ll=25.0330,121.5436',
    'https://www.openstreetmap.org/?mlon=121.5436&mlat=25.0330#map=15/25.04/121.55',
    'geo:25.04,121.55?q=25.0330,121.5436',
  ])('prefers the pin to the viewport in %s', (link) => {
    expect(parseCoordinates(link)).toEqual(EXPECTED_LOCATION);
  });

  test.each(['https://maps.app.goo.gl/AbC123', 'https://maps.google.com/?q=Taipei+101', 'geo:0,0?q=Taipei'])(
    'returns null for %s, which has no coordinates',
    (link) => {
      expect(parseCoordinates(link)).toBeNull();
    },
  );
});

test('returns finite degrees or null for any sequence of coordinate tokens', async () => {
  const token = fc.constantFrom(...`25 121.5 . , - ° ' " N E % geo: https://a/ @ ?q= !3d !4d \ud800`.split(' '), ' ');
  const property = fc.property(fc.string({unit: token, maxLength: 12}), (text) =>
    Object.values(parseCoordinates(text) ?? {}).every(Number.isFinite),
  );
  await fc.assert(property, {seed: 1, numRuns: 5000});
});
