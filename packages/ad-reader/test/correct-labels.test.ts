import {expect, test} from 'vitest';
import {correctLabels} from '../src/recognition/correct-labels.ts';
import {joinCharacters} from '../src/recognition/decode-frames.ts';
import {createCharacters} from './support/create-characters.ts';

test('prefers a plausible reading that spells a label', () => {
  const characters = createCharacters('樓', {眉: 0.7, 層: 0.2}, ':7');

  expect(joinCharacters(correctLabels(characters))).toBe('樓層:7');
});

test('invents no label from an implausible reading', () => {
  const characters = createCharacters('樓', {梯: 0.9, 層: 0.005});

  expect(joinCharacters(correctLabels(characters))).toBe('樓梯');
});

test('chooses neither of two similarly probable labels', () => {
  const characters = createCharacters({罩: 0.5, 單: 0.2, 售: 0.15}, '價');

  expect(joinCharacters(correctLabels(characters))).toBe('罩價');
});
