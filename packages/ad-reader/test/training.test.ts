import {CITIES} from '@viewing-notes/domain/geography/districts';
import difference from 'lodash/difference.js';
import times from 'lodash/times.js';
import {expect, test} from 'vitest';
import {FEATURE_COUNT, readOutputLayer} from '../src/recognition/output-layer.ts';
import {alignLabels} from '../training/align-labels.ts';
import {CLASS_TEXTS, getGlyphLabel} from '../training/character-set.ts';
import {createSeededRandom} from '../training/seeded-random.ts';
import {generateAdLine, generateShuffledLines, ICON_PLACEHOLDER} from '../training/training-text.ts';
import {computeWhiteningMatrix} from '../training/whitening.ts';

function generateText(seed) {
  const random = createSeededRandom(seed);
  const runs = [...times(2000, () => generateAdLine(random)), ...generateShuffledLines(random)].flat();
  return runs.map(({text}) => text).join('');
}

test('the committed layer has parameters for the classes that training defines', async () => {
  const {classTexts, weights, biases} = await readOutputLayer();

  expect(classTexts).toEqual(CLASS_TEXTS);
  expect([weights.length, biases.length]).toEqual([FEATURE_COUNT * CLASS_TEXTS.length, CLASS_TEXTS.length]);
});

test('every character of a city or district name is a class', () => {
  const names = CITIES.flatMap((city) => [city, ...city.districts]).map(({name}) => name);

  expect(difference([...names.join('')], CLASS_TEXTS)).toEqual([]);
});

test('every label of the training text is a class', () => {
  const labels = [...generateText(1).replaceAll(ICON_PLACEHOLDER, '')].flatMap((glyph) => [...getGlyphLabel(glyph)]);

  expect(difference(labels, CLASS_TEXTS)).toEqual([]);
});

test('the same seed gives the same training text', () => {
  expect(generateText(7)).toBe(generateText(7));
});

test('aligns labels in order when their best frames conflict', () => {
  expect(
    alignLabels([
      [1, 5, 0],
      [9, 6, 1],
    ]),
  ).toEqual([0, 1]);
});

test('aligns nothing when labels outnumber frames', () => {
  expect(alignLabels([[1], [1]])).toBeNull();
});

test('whitens with the transposed inverse of the Cholesky factor', () => {
  const whitening = computeWhiteningMatrix(Float32Array.of(4, 2, 2, 2), 2);

  expect([...whitening]).toEqual([0.5, -0.5, 0, 1].map((value) => expect.closeTo(value, 2)));
});
