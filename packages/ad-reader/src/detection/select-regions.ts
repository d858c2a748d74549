import sortBy from 'lodash/sortBy.js';
import {getLineLength, type TextRegion} from '../text-region.ts';

/** About 2,000 Chinese characters. This bounds recognition time, which is proportional to the length of the text. */
const MAX_TOTAL_LINE_LENGTH = 1600;
const MIN_PROSE_LINE_LENGTH = 14;
const PROSE_DISTANCE_WEIGHT = 3;

/** Selects the regions to read. On a page with too much text, prose and lines far from the top are dropped first. */
export function selectRegions(regions: TextRegion[]): TextRegion[] {
  const prioritizedRegions = sortBy(
    regions,
    (region) => region.centerY * (getLineLength(region) >= MIN_PROSE_LINE_LENGTH ? PROSE_DISTANCE_WEIGHT : 1),
  );
  const selectedRegions: TextRegion[] = [];
  let totalLength = 0;
  for (const region of prioritizedRegions) {
    totalLength += getLineLength(region);
    if (totalLength > MAX_TOTAL_LINE_LENGTH) {
      break;
    }
    selectedRegions.push(region);
  }
  return sortBy(selectedRegions, 'centerY');
}
