import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {LISTING_FIELD_NAMES} from '../../src/listing/listing-fields.ts';
import {
  addPriceUnit,
  applyListingFields,
  fillEmptyRegion,
  refreshDefaultViewingDate,
} from '../../src/notes/note-form-changes.ts';
import {createEmptyNoteFormValues} from '../../src/notes/note-form.ts';
import {parsePrice} from '../../src/text/parse-number.ts';

describe('addPriceUnit', () => {
  test.each([
    ['2,980', 'buy', '2,980萬'],
    ['18000 ', 'rent', '18000元'],
    ['1萬8', 'rent', '1萬8'],
    ['29,800,000', 'buy', '29,800,000'],
    ['面議', 'buy', '面議'],
    ['', 'rent', ''],
  ])('rewrites "%s" typed as %s to "%s"', (text, dealType, expected) => {
    expect(addPriceUnit(text, dealType)).toBe(expected);
  });

  test.each([
    ['rent', 'buy'],
    ['buy', 'rent'],
  ])('preserves any amount from %s to %s', (typedDealType, otherDealType) => {
    const priceText = fc.string({unit: fc.constantFrom(...'0123456789.,萬千k元'), minLength: 1, maxLength: 8});
    const property = fc.property(priceText, (text) => {
      const typedPrice = parsePrice(text, typedDealType);
      fc.pre('value' in typedPrice);

      expect(parsePrice(addPriceUnit(text, typedDealType), otherDealType)).toEqual(typedPrice);
    });

    return fc.assert(property, {seed: 1, numRuns: 1000});
  });
});

describe('fillEmptyRegion', () => {
  const NO_REGION = {city: null, district: null};
  const DAAN = {city: '臺北市', district: '大安區'};

  test('fills an empty city and district', () => {
    expect(fillEmptyRegion(NO_REGION, DAAN)).toEqual(DAAN);
  });

  test('keeps a chosen district', () => {
    expect(fillEmptyRegion(DAAN, {city: '臺北市', district: '信義區'})).toEqual(DAAN);
  });

  test('ignores the same district name in another city', () => {
    const taichung = {city: '臺中市', district: null};

    expect(fillEmptyRegion(taichung, DAAN)).toEqual(taichung);
  });

  test('resolves an ambiguous district with the chosen city', () => {
    expect(fillEmptyRegion({city: '臺北市', district: null}, {city: null, district: '大安區'})).toEqual(DAAN);
  });

  test('ignores an ambiguous district without a city', () => {
    expect(fillEmptyRegion(NO_REGION, {city: null, district: '大安區'})).toEqual(NO_REGION);
  });
});

describe('applyListingFields', () => {
  const EMPTY_VALUES = createEmptyNoteFormValues({dealType: 'rent', viewedOn: null, visibility: 'private'});
  const SALE_AD = {
    ...Object.fromEntries(LISTING_FIELD_NAMES.map((name) => [name, null])),
    dealType: 'buy',
    price: 29_800_000,
    areaPing: 35.2,
    address: '臺北市大安區復興南路一段',
    city: '臺北市',
    district: '大安區',
  };

  function applySaleAd(values) {
    return applyListingFields({...EMPTY_VALUES, ...values}, SALE_AD, {source: 'image', language: 'zh-TW'});
  }

  test("fills empty fields in the units of the ad's deal type", () => {
    expect(applySaleAd({})).toMatchObject({dealType: 'buy', price: '2,980', areaPing: '35.2', district: '大安區'});
  });

  test('marks exactly the filled fields', () => {
    const {importedFields} = applySaleAd({areaPing: '30', city: '臺北市'});

    expect(importedFields).toEqual({dealType: 'image', price: 'image', address: 'image', district: 'image'});
  });

  test('keeps typed values, invalid ones included', () => {
    expect(applySaleAd({areaPing: 'abc', address: '和平東路'})).toMatchObject({areaPing: 'abc', address: '和平東路'});
  });

  test('suggests a title when there is none', () => {
    expect(applySaleAd({}).title).toContain('復興南路');
  });

  test('keeps a typed title', () => {
    expect(applySaleAd({title: '阿姨介紹的'}).title).toBe('阿姨介紹的');
  });

  test('keeps the deal type of a typed price', () => {
    expect(applySaleAd({price: '18000'})).toMatchObject({dealType: 'rent', price: '18000'});
  });

  test('does not use a sale price as the rent of a chosen rental', () => {
    expect(applySaleAd({isDealTypeChosen: true})).toMatchObject({dealType: 'rent', price: '', areaPing: '35.2'});
  });

  test('does not fill the address of another city', () => {
    expect(applySaleAd({city: '臺中市'})).toMatchObject({city: '臺中市', district: null, address: ''});
  });

  test('does not mutate its argument', () => {
    applySaleAd({});

    expect(EMPTY_VALUES.importedFields).toEqual({});
  });
});

describe('refreshDefaultViewingDate', () => {
  const draft = createEmptyNoteFormValues({dealType: 'rent', viewedOn: '2027-01-05', visibility: 'private'});

  test('moves the date of an imported ad to today', () => {
    const values = {...draft, price: '18,000', photos: [{id: 'ad', isAdImage: true}]};

    expect(refreshDefaultViewingDate(values, '2027-01-06').viewedOn).toBe('2027-01-06');
  });

  test.each([
    ['a chosen date', {isViewingDateChosen: true}],
    ['a score', {scoreBuild: 3}],
    ['an own photo', {photos: [{id: 'photo', isAdImage: false}]}],
    ['notes', {notes: 'Dark kitchen'}],
    ['a checklist answer', {privateDetails: {...draft.privateDetails, checklistAnswers: {daylight: 'ok'}}}],
  ])('keeps the date of a draft with %s', (_description, changes) => {
    expect(refreshDefaultViewingDate({...draft, ...changes}, '2027-01-06').viewedOn).toBe('2027-01-05');
  });
});
