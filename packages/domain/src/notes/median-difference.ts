import type {PriceReference} from '../api/prices.ts';
import {calculateComparablePricePerPing} from '../prices/price-basis.ts';
import type {HomeDescription} from './note-content.ts';

/** The asking price per ping relative to the registered median: -0.05 is 5% below it. */
export function calculateMedianDifference(home: HomeDescription, reference: PriceReference | null): number | null {
  const pricePerPing = calculateComparablePricePerPing(home);
  const median = reference?.medianPricePerPing ?? null;
  return pricePerPing === null || median === null ? null : pricePerPing / median - 1;
}
