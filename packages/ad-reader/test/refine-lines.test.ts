import {expect, test} from 'vitest';
import {decodeRgbImage} from '../src/image/rgb-image.ts';
import {joinCharacters} from '../src/recognition/decode-frames.ts';
import {readOutputLayer} from '../src/recognition/output-layer.ts';
import {loadTextRecognizer} from '../src/recognition/text-recognizer.ts';
import {refineLines} from '../src/refinement/refine-lines.ts';
import {renderAdImage} from './support/render-ad-image.ts';

const recognizeLine = await loadTextRecognizer(await readOutputLayer());

/** Renders `text` from x = 40 with 22-pixel digits, and reads it as if the detector had marked only `spans`. */
async function readSpans(text, spans) {
  const image = await decodeRgbImage(await renderAdImage([text]));
  const recognizeRegion = (region) => recognizeLine(image, region);
  const lines = [];
  for (const [left, right] of spans) {
    const region = {centerX: (left + right) / 2, centerY: 98, width: right - left, height: 48, angle: 0};
    lines.push({region, characters: await recognizeRegion(region)});
  }
  return (await refineLines(recognizeRegion, lines)).map(({characters}) => joinCharacters(characters).trim());
}

test('restores leading digits that the detector missed', async () => {
  expect(await readSpans('1,388萬', [[72, 190]])).toEqual(['1,388萬']);
});

test('restores trailing digits that the detector missed', async () => {
  expect(await readSpans('21,500', [[28, 120]])).toEqual(['21,500']);
});

test('does not join a number in the next cell', async () => {
  expect(await readSpans('2<tspan x="100">880萬</tspan>', [[88, 216]])).toEqual(['880萬']);
});

test('removes a digit that a label takes from the adjacent value', async () => {
  expect(
    await readSpans('樓層<tspan x="130">12F/15F</tspan>', [
      [28, 149],
      [120, 290],
    ]),
  ).toEqual(['樓層', '12F/15F']);
});

test('keeps a whole number when a part of it is also detected separately', async () => {
  expect(
    await readSpans('1,288萬', [
      [38, 190],
      [26, 100],
    ]),
  ).toEqual(['1,288萬']);
});
