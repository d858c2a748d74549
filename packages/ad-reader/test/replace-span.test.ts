import {expect, test} from 'vitest';
import {joinCharacters} from '../src/recognition/decode-frames.ts';
import {replaceSpan} from '../src/recognition/replace-span.ts';
import {createCharacters} from './support/create-characters.ts';

const LINE_HEIGHT = 24;
/** The last three glyphs of a line of five. */
const SPAN = {startX: -10, endX: 50};

test('replaces the digits of a span', () => {
  const spanCharacters = createCharacters('永和區8坪').slice(2);

  const characters = replaceSpan(createCharacters('永和區3坪'), SPAN, spanCharacters, LINE_HEIGHT);

  expect(joinCharacters(characters)).toBe('永和區8坪');
});

test('keeps a certain Chinese character at the start of a span', () => {
  const spanCharacters = createCharacters('永和樞8坪').slice(2);

  const characters = replaceSpan(createCharacters('永和區8坪'), SPAN, spanCharacters, LINE_HEIGHT);

  expect(joinCharacters(characters)).toBe('永和區8坪');
});

test('replaces an uncertain Chinese character at the start of a span', () => {
  const spanCharacters = createCharacters('永和區8坪').slice(2);

  const characters = replaceSpan(createCharacters('永和', {匾: 0.6}, '8坪'), SPAN, spanCharacters, LINE_HEIGHT);

  expect(joinCharacters(characters)).toBe('永和區8坪');
});
