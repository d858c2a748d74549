import times from 'lodash/times.js';
import {expect, test} from 'vitest';
import {selectRegions} from '../src/detection/select-regions.ts';

function createRegion(rowIndex, lineLength) {
  return {centerX: 500, centerY: 50 * rowIndex, width: 40 * lineLength, height: 40, angle: 0};
}

test('keeps every region of a full screen of text', () => {
  const regions = times(40, (rowIndex) => createRegion(rowIndex, 20));

  expect(selectRegions(regions)).toEqual(regions);
});

test('drops the lowest prose of a very long page before a short line below it', () => {
  const proseRegions = times(200, (rowIndex) => createRegion(rowIndex, 20));
  const shortRegion = createRegion(200, 5);

  expect(selectRegions([...proseRegions, shortRegion])).toEqual([...proseRegions.slice(0, 79), shortRegion]);
});
