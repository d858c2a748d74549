import {expect, test} from 'vitest';
import {findPhoneNumbers} from '../../src/notes/phone-numbers.ts';

test.each([
  ['房東 0912-345-678', ['0912345678']],
  ['０９１２　３４５　６７８', ['0912345678']],
  ['+886 912 345 678', ['0912345678']],
  ['(02) 2345-6789 #12', ['0223456789']],
  ['03-1234567 0912345678', ['031234567', '0912345678']],
  ['03-1234567 5點後', ['031234567']],
  ['LINE: rent2027', []],
  ['20270108123456', []],
])('finds the numbers in %s', (text, expectedNumbers) => {
  expect(findPhoneNumbers(text)).toEqual(expectedNumbers);
});
