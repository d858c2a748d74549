import type {Language} from '../language.ts';
import type {DealType} from '../notes/note-enums.ts';
import {TEN_THOUSAND} from '../text/numerals.ts';
import {formatNumber, formatTenths, MAX_FRACTION_DIGITS} from './format-number.ts';

const THOUSAND = 1000;
const MILLION = 1_000_000;
const HUNDRED_MILLION = 100_000_000;

/** Screens set `unit` in smaller type than `amount`. */
interface PriceParts {
  amount: string;
  unit: string;
}

export function formatPriceParts(price: number, dealType: DealType, language: Language): PriceParts {
  if (dealType === 'buy') {
    return language === 'zh-TW' ? formatChineseSalePrice(price) : formatEnglishSalePrice(price);
  }
  return language === 'zh-TW'
    ? {amount: formatNumber(price), unit: '元/月'}
    : {amount: formatAmount(price, language), unit: '/mo'};
}

/** A total price (`2,980萬`, `NT$29.8M`) or a monthly rent (`18,000元/月`, `NT$18,000/mo`). */
export function formatPrice(price: number, dealType: DealType, language: Language): string {
  const {amount, unit} = formatPriceParts(price, dealType, language);
  return amount + unit;
}

/** Whole TWD: `1,200元` or `NT$1,200`. */
export function formatAmount(amount: number, language: Language): string {
  return language === 'zh-TW' ? `${formatNumber(amount)}元` : `NT$${formatNumber(amount)}`;
}

export function formatPricePerPing(pricePerPing: number, dealType: DealType, language: Language): string {
  return formatUnitPrice(pricePerPing, dealType, language) + (language === 'zh-TW' ? '/坪' : '/ping');
}

/** A price per ping without its `/坪`: `84.7萬`, `NT$847K` or `2,250元`. */
export function formatUnitPrice(pricePerPing: number, dealType: DealType, language: Language): string {
  if (dealType === 'rent' || pricePerPing < TEN_THOUSAND) {
    return formatAmount(pricePerPing, language);
  }
  return language === 'zh-TW'
    ? `${formatTenths(pricePerPing / TEN_THOUSAND)}萬`
    : `NT$${formatNumber(pricePerPing / THOUSAND)}K`;
}

function formatChineseSalePrice(price: number): PriceParts {
  if (price < TEN_THOUSAND) {
    return {amount: formatNumber(price), unit: '元'};
  }
  const yiCount = Math.floor(price / HUNDRED_MILLION);
  const wanCount = (price % HUNDRED_MILLION) / TEN_THOUSAND;
  if (wanCount === 0) {
    return {amount: formatNumber(yiCount), unit: '億'};
  }
  const yiPrefix = yiCount > 0 ? `${yiCount}億` : '';
  return {amount: yiPrefix + formatNumber(wanCount, MAX_FRACTION_DIGITS), unit: '萬'};
}

function formatEnglishSalePrice(price: number): PriceParts {
  return price < MILLION
    ? {amount: formatAmount(price, 'en'), unit: ''}
    : {amount: `NT$${formatNumber(price / MILLION, MAX_FRACTION_DIGITS)}M`, unit: ''};
}
