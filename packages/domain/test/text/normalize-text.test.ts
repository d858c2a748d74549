import {expect, test} from 'vitest';
import {normalizeSearchText} from '../../src/text/normalize-text.ts';

test.each([
  ['台北', '臺北'],
  ['屏東\u5DFF', '屏東市'],
  ['ＭＲＴ　１０１', 'mrt 101'],
  ['大\u200B安', '大安'],
  ["100%_'", "100%_'"],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
