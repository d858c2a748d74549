import {importJobSchema} from '@viewing-notes/domain/api/imports';
import {LISTING_FIELD_NAMES} from '@viewing-notes/domain/listing/listing-fields';
import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseReaderPayload} from '../../src/modules/imports/parse-reader-payload.ts';

const EMPTY_FIELDS = Object.fromEntries(LISTING_FIELD_NAMES.map((name) => [name, null]));
const COMPLETE_PAYLOAD = {
  dealType: 'buy',
  price: 29_800_000,
  areaPing: 35.2,
  address: '臺北市大安區和平東路二段',
  city: '臺北市',
  district: '大安區',
  floor: 5,
  totalFloors: 12,
  buildingAgeYears: 0,
  bedroomCount: 3,
  livingRoomCount: 2,
  bathroomCount: 2,
  buildingType: 'high_rise',
  rentalType: 'whole_home',
  isRooftopAddition: false,
  managementFee: 3200,
  interiorAreaPing: 18.5,
  parkingPrice: 2_500_000,
  parkingAreaPing: 8,
};

test('keeps every valid field', () => {
  expect(parseReaderPayload(COMPLETE_PAYLOAD)).toEqual(COMPLETE_PAYLOAD);
});

test('fills missing fields with null', () => {
  const payload = {price: 29_800_000, areaPing: 35.2, address: 'Sample district, Sample Rd 12', dealType: 'buy'};

  expect(parseReaderPayload(payload)).toEqual({...EMPTY_FIELDS, ...payload});
});

test.each([
  ['price', 0],
  ['price', 10_000_000_001],
  ['price', 2980.5],
  ['price', '29800000'],
  ['areaPing', 0.46],
  ['areaPing', NaN],
  ['floor', 0],
  ['dealType', 'BUY'],
  ['address', ''],
  ['address', '路'.repeat(121)],
  ['address', 'a\0b'],
  ['address', 'a\uD800b'],
  ['city', '東京都'],
  ['district', '新宿區'],
  ['isRooftopAddition', 'true'],
])('empties only %s when it is %j', (name, value) => {
  expect(parseReaderPayload({...COMPLETE_PAYLOAD, [name]: value})).toEqual({...COMPLETE_PAYLOAD, [name]: null});
});

test('rounds an area to one decimal place', () => {
  expect(parseReaderPayload({areaPing: 35.27}).areaPing).toBe(35.3);
});

test('drops unknown fields', () => {
  expect(parseReaderPayload({phoneNumber: '0912345678'})).toEqual(EMPTY_FIELDS);
});

test.each([[undefined], [null], ['{"price": 1}'], [[]]])('rejects the payload %j', (payload) => {
  expect(() => parseReaderPayload(payload)).toThrow(/"value" (is required|must be of type object)/);
});

test('turns any object into fields that satisfy the API schema', async () => {
  const valueArbitrary = fc.oneof(fc.anything(), fc.integer({min: -10, max: 300}), fc.double({min: 0, max: 3000}));
  const payloadArbitrary = fc.dictionary(fc.constantFrom(...LISTING_FIELD_NAMES), valueArbitrary);

  await fc.assert(
    fc.property(payloadArbitrary, (payload) => {
      const fields = parseReaderPayload(payload);
      expect(importJobSchema.shape.extracted.parse(fields)).toEqual(fields);
    }),
    {seed: 1, numRuns: 1000},
  );
});
