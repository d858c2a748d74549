import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {CITIES} from '../../src/geography/districts.ts';
import {noteContentSchema} from '../../src/notes/note-content.ts';
import {CHECKLIST_ANSWERS, CHECKLIST_KEYS, DEAL_TYPES, PARTY_TYPES} from '../../src/notes/note-enums.ts';
import {NUMBER_FIELD_PATHS, readNumberField} from '../../src/notes/note-form-numbers.ts';
import {createEmptyNoteFormValues, parseNoteForm, toNoteFormValues} from '../../src/notes/note-form.ts';
import {NOTE_RANGES} from '../../src/notes/note-limits.ts';

const EMPTY_VALUES = createEmptyNoteFormValues({dealType: 'rent', viewedOn: '2027-01-08', visibility: 'private'});
const MINIMAL_VALUES = {...EMPTY_VALUES, title: '景美套房', scoreLayout: 5, scoreBuild: 4, scoreSurroundings: 4};

function parseWith(values) {
  return parseNoteForm({...MINIMAL_VALUES, ...values});
}

describe('parseNoteForm', () => {
  test('requires only the title and the three scores', () => {
    expect(parseNoteForm(EMPTY_VALUES).fieldErrors).toEqual({
      title: 'required',
      scoreLayout: 'required',
      scoreBuild: 'required',
      scoreSurroundings: 'required',
    });
  });

  test('stores blank fields as null', () => {
    const {content} = parseWith({price: ' ', address: '　', location: ' '});

    expect(content).toMatchObject({price: null, address: null, location: null, areaPing: null});
  });

  test.each([
    ['buy', 'price', '２，９８０', 29_800_000],
    ['buy', 'price', '2,980萬', 29_800_000],
    ['rent', 'price', '1萬8', 18_000],
    ['rent', 'areaPing', ' 35.2坪', 35.2],
    ['rent', 'areaPing', '100㎡', 30.2],
    ['rent', 'floor', 'b1', -1],
    ['rent', 'buildingAgeYears', '23.8年', 23],
    ['rent', 'parkingPrice', '250', 2_500_000],
    ['rent', 'depositMonths', '2個月', 2],
    ['rent', 'location', 'https://maps.google.com/?q=25.033,121.5654', {latitude: 25.033, longitude: 121.5654}],
  ])('parses the %s field %s from "%s"', (dealType, path, text, expected) => {
    expect(parseWith({dealType, [path]: text}).content[path]).toEqual(expected);
  });

  test.each([
    ['title', '字'.repeat(61), 'too_long'],
    ['price', '0', 'out_of_range'],
    ['price', '面議', 'not_a_number'],
    ['price', '18.000', 'ambiguous_number'],
    ['areaPing', '0', 'out_of_range'],
    ['floor', '0', 'floor_is_zero'],
    ['floor', '2.5', 'not_an_integer'],
    ['buildingAgeYears', '151', 'out_of_range'],
    ['location', 'https://maps.app.goo.gl/abc', 'invalid'],
    ['location', '35.68, 139.76', 'outside_taiwan'],
  ])('rejects the %s "%s" as %s', (path, text, code) => {
    expect(parseWith({[path]: text}).fieldErrors).toEqual({[path]: code});
  });

  test('reports a nested field by its path', () => {
    const privateDetails = {...EMPTY_VALUES.privateDetails, offerPrice: 'abc', listingUrl: 'ftp://example.com'};

    expect(parseWith({privateDetails}).fieldErrors).toEqual({
      'privateDetails.offerPrice': 'not_a_number',
      'privateDetails.listingUrl': 'unsupported_url',
    });
  });

  test('reports cross-field errors together with the errors of single fields', () => {
    const {fieldErrors} = parseWith({scoreBuild: null, bedroomCount: '1.5', floor: '13', totalFloors: '12'});

    expect(fieldErrors).toEqual({scoreBuild: 'required', bedroomCount: 'not_an_integer', floor: 'floor_above_total'});
  });

  test('reports an error only on the field that holds arbitrary text', () => {
    const paths = [...NUMBER_FIELD_PATHS.filter((path) => path in EMPTY_VALUES), 'location', 'address'];
    const property = fc.property(fc.constantFrom(...paths), fc.string({unit: 'binary'}), (path, text) => {
      const {fieldErrors = {}} = parseWith({[path]: text});

      expect(Object.keys(fieldErrors).filter((errorPath) => errorPath !== path)).toEqual([]);
    });

    return fc.assert(property, {seed: 1, numRuns: 300});
  });
});

describe('toNoteFormValues', () => {
  function generateNumber({min, max}, scale = 1) {
    return fc.option(
      fc.bigInt({min: BigInt(min * scale), max: BigInt(max * scale)}).map((value) => Number(value) / scale),
    );
  }

  const character = fc.constantFrom(...'房台臺a1１ ,\n🏠');
  const text = fc.option(fc.string({unit: character, maxLength: 10}));
  const score = fc.integer(NOTE_RANGES.score);
  const regions = CITIES.flatMap((city) => city.districts.map(({name}) => ({city: city.name, district: name})));
  const contentInput = fc.record({
    title: fc.string({unit: character, minLength: 1, maxLength: 10}),
    dealType: fc.constantFrom(...DEAL_TYPES),
    price: generateNumber(NOTE_RANGES.price),
    areaPing: generateNumber(NOTE_RANGES.areaPing, 10),
    floor: generateNumber(NOTE_RANGES.floor),
    totalFloors: generateNumber(NOTE_RANGES.totalFloors),
    buildingAgeYears: generateNumber(NOTE_RANGES.buildingAgeYears),
    address: text,
    location: fc.option(
      fc.record({
        latitude: fc.double({min: 22, max: 25, noNaN: true}),
        longitude: fc.double({min: 120, max: 122, noNaN: true}),
      }),
    ),
    scoreLayout: score,
    scoreBuild: score,
    scoreSurroundings: score,
    agentRating: fc.record({partyType: fc.constantFrom(...PARTY_TYPES), rating: fc.option(score), comment: text}),
    notes: text,
    bedroomCount: generateNumber(NOTE_RANGES.roomCount),
    isRooftopAddition: fc.option(fc.boolean()),
    parkingPrice: generateNumber(NOTE_RANGES.price),
    parkingAreaPing: generateNumber(NOTE_RANGES.areaPing, 10),
    managementFee: generateNumber(NOTE_RANGES.monthlyFee),
    electricityPricePerKwh: generateNumber(NOTE_RANGES.electricityPricePerKwh, 100),
    depositMonths: generateNumber(NOTE_RANGES.depositMonths, 10),
    photos: fc.array(fc.record({id: fc.uuid({version: 4}), isAdImage: fc.boolean()}), {maxLength: 3}),
    privateDetails: fc.record({
      checklistAnswers: fc.dictionary(fc.constantFrom(...CHECKLIST_KEYS), fc.constantFrom(...CHECKLIST_ANSWERS)),
      offerPrice: generateNumber(NOTE_RANGES.price),
      privateRemarks: text,
    }),
  });

  test('round-trips any valid content through parseNoteForm', () => {
    const property = fc.property(contentInput, fc.constantFrom(...regions), (input, region) => {
      const {success, data: content} = noteContentSchema.safeParse({...input, ...region});
      fc.pre(success);

      expect(parseNoteForm(toNoteFormValues(content))).toEqual({success: true, content});
    });

    return fc.assert(property, {seed: 1, numRuns: 300});
  });

  test('writes a sale price in 萬 and a basement as B1', () => {
    const {content} = parseWith({dealType: 'buy', price: '29800000元', floor: '-1'});

    expect(toNoteFormValues(content)).toMatchObject({price: '2,980', floor: 'B1'});
  });

  test("leaves the note's visibility alone", () => {
    expect(toNoteFormValues(parseWith({}).content).visibility).toBeNull();
  });
});

describe('readNumberField', () => {
  test('returns the value of a valid text', () => {
    expect(readNumberField({...EMPTY_VALUES, price: '1萬8'}, 'price')).toBe(18_000);
  });

  test.each(['', 'abc', '0'])('returns null for the price "%s"', (text) => {
    expect(readNumberField({...EMPTY_VALUES, price: text}, 'price')).toBeNull();
  });
});
