import {expect, test} from 'vitest';
import {joinCharacters} from '../src/recognition/decode-frames.ts';
import {findFieldSpans} from '../src/recognition/find-field-spans.ts';
import {createCharacters} from './support/create-characters.ts';

function findSpanTexts(...parts) {
  const characters = createCharacters(...parts);
  const spans = findFieldSpans(characters, {centerX: 0, centerY: 0, width: 600, height: 25, angle: 0});
  return spans.map(({startX, endX}) =>
    joinCharacters(characters.filter(({offsetX}) => offsetX > startX && offsetX < endX)),
  );
}

test('selects each number with one glyph of context', () => {
  expect(findSpanTexts('屋主開價2,980萬可議權狀35.2坪含車位')).toEqual(['價2,980萬', '狀35.2坪']);
});

test('selects a number whose leading digits were lost', () => {
  expect(findSpanTexts(',88萬')).toEqual([',88萬']);
});

test('selects a rent before a word that starts like a unit', () => {
  expect(findSpanTexts('15000 分租套房')).toEqual(['15000 分']);
});

test('selects an uncertain road', () => {
  expect(findSpanTexts({糧: 0.5, 羅: 0.4}, '斯福路')).toEqual(['糧斯福路']);
});

test('skips room counts and certain place names', () => {
  expect(findSpanTexts('大安區溫州街3房2廳')).toEqual([]);
});

test.for([',', '$,/月', '苑.F'])('selects %s, whose digits were all lost', (text) => {
  expect(findSpanTexts(text)).toEqual([text]);
});
