import {TEN_THOUSAND} from '../text/numerals.ts';
import type {Amount} from './amounts.ts';
import {isInRange, selectBestValue} from './candidates.ts';

const PLAUSIBLE_MANAGEMENT_FEES = {min: 100, max: 100_000};
const PLAUSIBLE_PARKING_PRICES = {min: 100_000, max: 30_000_000};
const NO_MANAGEMENT_FEE_PATTERN = /(?<!有)[免無]管理費|管理費[ :】]{0,3}(?:無|免|0(?![\d,.]))/;

/** Returns the monthly fee on top of the price. A fee that the rent includes (含管理費) would be counted twice. */
export function extractManagementFee(amounts: readonly Amount[], adText: string): number | null {
  const candidates = amounts
    .filter(({role, mention}) => role === 'managementFee' && !/(?<!不)[含包]管/.test(mention.textBefore))
    .filter(({value, isRangeEnd}) => isInRange(value, PLAUSIBLE_MANAGEMENT_FEES) && !isRangeEnd)
    .filter(({mention}) => !/(?:[季年]繳?|每坪|[兩二三]個月)[ :約)]{0,3}$/.test(mention.textBefore))
    .map(({value, mention}) => ({value: Math.round(value), score: mention.label === undefined ? 0 : 1}));
  return selectBestValue(candidates) ?? (NO_MANAGEMENT_FEE_PATTERN.test(adText) ? 0 : null);
}

/** Returns the part of a sale's total price that pays for parking; a space sold separately is no part of it. */
export function extractParkingPrice(amounts: readonly Amount[], totalPrice: number | null): number | null {
  const candidates = amounts
    .filter(
      ({role, isMonthly, mention}) => role === 'parking' && !isMonthly && !/另|不含|加購/.test(mention.textBefore),
    )
    .filter(({hasMultiplier, mention}) => hasMultiplier || mention.label?.text.includes('價'))
    .map(({value, hasMultiplier, mention}) => ({
      value: Math.round(hasMultiplier || value >= TEN_THOUSAND ? value : value * TEN_THOUSAND),
      score: mention.label === undefined ? 0 : 1,
    }))
    .filter(({value}) => isInRange(value, PLAUSIBLE_PARKING_PRICES) && value < (totalPrice ?? Infinity) / 2);
  return selectBestValue(candidates);
}
