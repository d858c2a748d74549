import {expect, test} from 'vitest';
import {decodeFrames, joinCharacters} from '../src/recognition/decode-frames.ts';

const CLASS_TEXTS = ['', ' ', '0', '1', '壢', '瀝', '歷'];

/** Each frame lists the probabilities of its characters; the rest is the blank's. */
function decodeText(...frames) {
  const rows = frames.flatMap((frame) => {
    const probabilities = CLASS_TEXTS.slice(1).map((text) => frame[text] ?? 0);
    return [1 - probabilities.reduce((sum, probability) => sum + probability), ...probabilities];
  });
  return joinCharacters(decodeFrames(Float32Array.from(rows), CLASS_TEXTS, 100));
}

test('merges a character that spans two frames', () => {
  expect(decodeText({1: 1}, {0: 1}, {0: 1})).toBe('10');
});

test('keeps a character that repeats after a blank', () => {
  expect(decodeText({1: 1}, {0: 1}, {}, {0: 1})).toBe('100');
});

test('keeps a glyph whose readings only together outweigh the blank', () => {
  expect(decodeText({壢: 0.3, 瀝: 0.2, 歷: 0.1})).toBe('壢');
});

test('keeps the more probable of two Chinese characters in adjacent frames', () => {
  expect(decodeText({瀝: 0.6, 壢: 0.4}, {壢: 0.9})).toBe('壢');
});

test('finds a space whose probability is spread over a gap', () => {
  expect(decodeText({1: 1}, {' ': 0.3}, {' ': 0.3}, {0: 1})).toBe('1 0');
});
