import maxBy from 'lodash/maxBy.js';
import type {DealType} from '../notes/note-enums.ts';
import {NOTE_RANGES, type NumberRange} from '../notes/note-limits.ts';
import {TEN_THOUSAND} from '../text/numerals.ts';
import {type Amount, isPriceRole} from './amounts.ts';
import {isInRange, isStandalone} from './candidates.ts';
import {isPriceChange, isStruckThrough} from './price-change.ts';

interface Price {
  dealType: DealType;
  value: number;
}

export interface PriceCandidate extends Price {
  score: number;
  amount: Amount;
}

export interface PriceEvidence {
  /** The deal type that the ad's wording suggests. */
  wordingDealType: DealType | null;
  hasArea: boolean;
  /** Tells whether a price equals a stated price per ping times a stated area. */
  isConfirmed(price: number): boolean;
}

const PLAUSIBLE_PRICES: Record<DealType, NumberRange> = {
  rent: {min: 1500, max: 999_999},
  buy: {min: 500_000, max: NOTE_RANGES.price.max},
};
const MIN_UNLABELED_SALE_PRICE = 1_000_000;
const MAX_USUAL_PARKING_PRICE = 5_000_000;
const MAX_UNLABELED_FEE = 6000;
const UNMARKED_RENT_RANGE = {min: 3000, max: 200_000};

const SCORES = {
  label: 4,
  confirmed: 4,
  fullUnit: 3,
  currency: 2,
  roundedRent: 1,
  largeText: 3,
  standalone: 1,
  smallShare: -2,
  doubtfulLabel: -2,
};
const LARGE_TEXT_SIZE = 1.25;
const MAX_SMALL_SHARE = 0.25;

// A number without a unit has its cell to itself, apart from an icon, a separator or another price.
const BARE_PRICE_PREFIX_PATTERN =
  /^[^\w\u3400-\u9FFF]{0,3}$|[萬|] ?$|\D ?(?:\/ |, ?)$|\d00 ?[~-] ?$|[\u3400-\u9FFF] ?- ?$|[\d,]\d{3} $/;
const BARE_PRICE_SUFFIX_PATTERN = /^\D?$|^ ?[(|]|^,\D|^ \/ |^ ?- ?[\u3400-\u9FFF]|^ [\d,.]{1,6}(?: ?萬|$)/;

/** Lists the amounts that can be the price, in reading order. */
export function listPriceCandidates(amounts: readonly Amount[], evidence: PriceEvidence): PriceCandidate[] {
  const prices = removePriceWithoutParking(amounts).flatMap((amount) => {
    const price = interpretAmount(amount, evidence);
    const isPlausible = price !== null && isInRange(price.value, PLAUSIBLE_PRICES[price.dealType]);
    return isPlausible && !isRangeOfHomes(amount, price.dealType) ? [{...price, amount}] : [];
  });
  const largestSize = prices.reduce((size, price) => Math.max(size, getTextSize(price)), 0);
  const highestValue = prices.reduce((value, price) => Math.max(value, price.value), 0);
  return prices
    .filter((price) => !isStartingPrice(price, highestValue))
    .map((price) => {
      const sizeScore = getTextSize(price) * LARGE_TEXT_SIZE >= largestSize ? SCORES.largeText : 0;
      const shareScore = isSmallShare(price, highestValue) ? SCORES.smallShare : 0;
      return {...price, value: Math.round(price.value), score: scoreNotation(price.amount) + sizeScore + shareScore};
    });
}

/** Raises the score of each price that equals a stated price per ping times a stated area. */
export function promoteConfirmedPrices(
  candidates: readonly PriceCandidate[],
  evidence: PriceEvidence,
): PriceCandidate[] {
  return candidates.map((candidate) =>
    evidence.isConfirmed(candidate.value) ? {...candidate, score: candidate.score + SCORES.confirmed} : candidate,
  );
}

/** Selects the price with the highest score, or the reduced price beside it. */
export function selectPrice(
  candidates: readonly PriceCandidate[],
  wordingDealType: DealType | null,
): PriceCandidate | null {
  const [rent, sale] = (['rent', 'buy'] as const).map((dealType) =>
    maxBy(
      candidates.filter((candidate) => candidate.dealType === dealType),
      'score',
    ),
  );
  const best =
    rent !== undefined && sale !== undefined ? chooseRentOrSale(rent, sale, wordingDealType) : (rent ?? sale);
  if (best === undefined) {
    return null;
  }
  const reducedPrice = candidates.find(
    (candidate) => candidate.value < best.value && isPriceChange(best, candidate) && !isStruckThrough(candidate, best),
  );
  return reducedPrice ?? best;
}

/** A sheet can itemize its total as 房屋價格 plus 車位價格. */
function removePriceWithoutParking(amounts: readonly Amount[]): readonly Amount[] {
  const homePrice = amounts.find(({mention}) => /^房[屋價]/.test(mention.label?.text ?? ''));
  const parkingPrice = amounts.find(({role, mention}) => role === 'parking' && mention.label?.text.includes('價'));
  if (homePrice === undefined || parkingPrice === undefined || parkingPrice.value === 0) {
    return amounts;
  }
  const hasTotal = amounts.some(
    ({role, value}) => role !== 'earlierPrice' && value === homePrice.value + parkingPrice.value,
  );
  return hasTotal ? amounts.filter((amount) => amount !== homePrice) : amounts;
}

/** Sale ads often mention a rent or a monthly payment, whereas rental ads seldom mention millions. */
function chooseRentOrSale(
  rent: PriceCandidate,
  sale: PriceCandidate,
  wordingDealType: DealType | null,
): PriceCandidate {
  const isRentLarger = getTextSize(rent) >= LARGE_TEXT_SIZE * getTextSize(sale);
  const isCurrentTenancy = /目前|現|帶租/.test(rent.amount.mention.textBefore);
  const isRentLikelier = isRentLarger || (wordingDealType === 'rent' && sale.amount.role === undefined);
  return isRentLikelier && rent.score >= sale.score && !isCurrentTenancy ? rent : sale;
}

/** Beside a much higher sale price, an unlabeled amount is a reduction, a price per ping or the price of parking. */
function isSmallShare({dealType, value, amount}: Omit<PriceCandidate, 'score'>, highestValue: number): boolean {
  const maxValue = Math.min(MAX_SMALL_SHARE * highestValue, MAX_USUAL_PARKING_PRICE);
  return dealType === 'buy' && amount.role === undefined && value <= maxValue;
}

/** A title can advertise the lowest price of a building, as in 月租9999起, above the home's own price. */
function isStartingPrice({value, amount}: Omit<PriceCandidate, 'score'>, highestValue: number): boolean {
  return amount.mention.textAfter.startsWith('起') && !amount.isMonthly && value < highestValue;
}

/** A range of sale prices or of round rents describes a development or a search filter, not one home. */
function isRangeOfHomes({isRangeEnd, value, mention}: Amount, dealType: DealType): boolean {
  return isRangeEnd && (dealType === 'buy' || (value % 10_000 === 0 && /[05],?000\D{1,4}$/.test(mention.textBefore)));
}

function interpretAmount(amount: Amount, evidence: PriceEvidence): Price | null {
  const {value, role} = amount;
  if (isOtherQuantity(amount)) {
    return null;
  }
  if (role === 'rentPrice' || amount.isMonthly) {
    const isFeeLike = role === undefined ? value < MAX_UNLABELED_FEE : !isPriceRole(role);
    return isFeeLike && evidence.wordingDealType === 'buy' ? null : {dealType: 'rent', value};
  }
  if (!amount.hasMultiplier && !amount.hasCurrency && !isPriceRole(role) && !isBarePrice(amount, evidence)) {
    return null;
  }
  // The $ of $68萬 can be a misread 8.
  const isCertainSalePrice = role === 'salePrice' && !amount.mention.text.startsWith('$');
  if (value >= (isCertainSalePrice ? PLAUSIBLE_PRICES.buy.min : MIN_UNLABELED_SALE_PRICE)) {
    return {dealType: 'buy', value};
  }
  if (isMultiplierMissing(amount, evidence)) {
    return {dealType: 'buy', value: value * TEN_THOUSAND};
  }
  if (isDealTypeAmbiguous(amount, evidence)) {
    return null;
  }
  return evidence.wordingDealType !== 'buy' && isInRange(value, UNMARKED_RENT_RANGE) ? {dealType: 'rent', value} : null;
}

/** Tells whether the amount's label certainly names something other than the price. */
function isOtherQuantity({role, value, isMonthly, mention: {label, phraseLabel}}: Amount): boolean {
  const isRentAfterDeposit = label === undefined && isMonthly && phraseLabel?.text.startsWith('押金');
  const isTooHighForParking = role === 'parking' && value > MAX_USUAL_PARKING_PRICE;
  return role !== undefined && !isPriceRole(role) && !label?.isFeature && !isRentAfterDeposit && !isTooHighForParking;
}

/** Tables omit the 萬 of a sale price, and a recognizer misses a small 萬 beside large digits. */
function isMultiplierMissing({value, role, hasMultiplier, mention}: Amount, evidence: PriceEvidence): boolean {
  if (hasMultiplier) {
    return false;
  }
  if (evidence.isConfirmed(value * TEN_THOUSAND)) {
    return true;
  }
  const isLargeText = mention.cell.relativeSize >= LARGE_TEXT_SIZE;
  if (mention.text.includes('元') && !(isLargeText && evidence.wordingDealType === 'buy')) {
    return false;
  }
  if (evidence.wordingDealType === null) {
    const isProminent = isPriceRole(role) || isLargeText;
    return role === 'salePrice' || (isProminent && evidence.hasArea && value < UNMARKED_RENT_RANGE.min);
  }
  const isTypicalRent = value >= TEN_THOUSAND && value % 500 === 0;
  return evidence.wordingDealType === 'buy' && !isTypicalRent;
}

/** Low rents are round numbers, so a bare 3,399 may as well be a sale price whose 萬 was not recognized. */
function isDealTypeAmbiguous({value, role, hasMultiplier, hasCurrency}: Amount, evidence: PriceEvidence): boolean {
  const isUnmarked = !hasMultiplier && !hasCurrency && !isPriceRole(role) && evidence.wordingDealType === null;
  return isUnmarked && value < TEN_THOUSAND && value % 100 !== 0;
}

/** A number without a unit or label must look unlike an ID, a year, a counter and the logo of 591. */
function isBarePrice({mention, value}: Amount, evidence: PriceEvidence): boolean {
  const isRoundRent = value % 100 === 0 && isInRange(value, UNMARKED_RENT_RANGE) && evidence.wordingDealType !== 'buy';
  if (!BARE_PRICE_PREFIX_PATTERN.test(mention.textBefore) || !BARE_PRICE_SUFFIX_PATTERN.test(mention.textAfter)) {
    const isOwnWord = /(?:^[[【]?|[^號覽:] )$/.test(mention.textBefore) && /^(?:$|[ 含\]】])/.test(mention.textAfter);
    return isOwnWord && isRoundRent && (evidence.wordingDealType === 'rent' || evidence.hasArea);
  }
  const isGrouped = /\d[,.]\d{3}$/.test(mention.text);
  const isHeadline = mention.cell.relativeSize >= LARGE_TEXT_SIZE && /^(?!591$|202\d$|0)\d{3,5}$/.test(mention.text);
  return isGrouped || isRoundRent || isHeadline || evidence.isConfirmed(value * TEN_THOUSAND);
}

function scoreNotation({value, role, mention, isMonthly, hasMultiplier, hasCurrency}: Amount): number {
  let score = isStandalone(mention) ? SCORES.standalone : 0;
  if (role !== undefined) {
    score += isPriceRole(role) && role !== 'earlierPrice' ? SCORES.label : SCORES.doubtfulLabel;
  }
  if (isMonthly || (hasMultiplier && value >= PLAUSIBLE_PRICES.buy.min)) {
    return score + SCORES.fullUnit;
  }
  if (hasCurrency) {
    return score + SCORES.currency;
  }
  // Titles and map markers round a rent, as in 1.8萬.
  return hasMultiplier ? score + SCORES.roundedRent : score;
}

function getTextSize({amount}: {amount: Amount}): number {
  return amount.mention.cell.relativeSize;
}
