import {expect, test} from 'vitest';
import {correctDigits, removeUncertainNumbers} from '../src/recognition/correct-digits.ts';
import {joinCharacters} from '../src/recognition/decode-frames.ts';
import {createCharacters} from './support/create-characters.ts';

function correctLine(...parts) {
  return joinCharacters(
    correctDigits(createCharacters(...parts), {centerX: 0, centerY: 0, width: 400, height: 48, angle: 0}),
  );
}

test('reads a letter before a unit as the digit that it may be', () => {
  expect(correctLine('2F/', {S: 0.8, 5: 0.2}, 'F')).toBe('2F/5F');
});

test('keeps the B of a basement floor', () => {
  expect(correctLine({B: 0.8, 8: 0.2}, '1/7F')).toBe('B1/7F');
});

test('removes only the number that has a doubtful digit', () => {
  const characters = createCharacters('1,', {3: 0.5, 8: 0.4}, '80萬 35.2坪');

  expect(joinCharacters(removeUncertainNumbers(characters))).toBe('萬 35.2坪');
});

test.for([
  {gapWidth: 15, expected: 'A2 12F'},
  {gapWidth: 0, expected: 'A212F'},
])('reads $expected when the gap after the name is $gapWidth pixels', ({gapWidth, expected}) => {
  const characters = createCharacters('A212F').map((character, index) => ({
    ...character,
    offsetX: character.offsetX + (index >= 2 ? gapWidth : 0),
  }));

  expect(joinCharacters(correctDigits(characters, {height: 48}))).toBe(expected);
});
