import type {DealType} from '../notes/note-enums.ts';
import {NOTE_RANGES} from '../notes/note-limits.ts';
import {normalizeSearchText} from './normalize-text.ts';
import {AMBIGUOUS_NUMBER, correctRoundingError, type ParsedNumber, parseNumeral, TEN_THOUSAND} from './numerals.ts';

export type {ParsedNumber};

export const SQUARE_METERS_PER_PING = 3.3058;

const MAX_NUMBER_TEXT_LENGTH = 100;

const CURRENCY_PATTERN = /^(?:ntd?\$?|twd|新?臺幣|\$)|(?:元整?|塊|ntd?|twd|\$)$/g;
const PER_MONTH_PATTERN = /^每月|(?:\/|每|per)(?:月|month|mo)$/g;
const LARGE_MULTIPLIER_PATTERN = /[萬万w億亿]/;
const DOT_GROUPED_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const SQUARE_METER_PATTERN = /(?:m\^?2|sqm|平方公尺|平方米|平米)$/;
const BASEMENT_PATTERN = /^(?:b|地下)/;
const QUANTITY_UNIT_PATTERN =
  /(?:\/?度|\/?kwh|年|個?月|[房廳衛間樓層個%f]|years?|yrs?|months?|floors?|(?:bed|bath)?rooms?)$/;
const NUMBER_PAIR_PATTERN = /^[\d,.]{1,20}[萬kf樓]?[-~/][\d,.]{1,20}[萬k]?$/;

/**
 * Parses a monthly rent or a total price into TWD. A sale price without a unit is in 萬, unless it would exceed the
 * maximum price in that unit. No function in this file rounds its result or checks its range.
 */
export function parsePrice(text: string, dealType: DealType): ParsedNumber {
  const compactText = compactNumberText(text);
  const hasUnit = LARGE_MULTIPLIER_PATTERN.test(compactText) || removeCurrency(compactText) !== compactText;
  if (dealType === 'rent' || hasUnit) {
    return parseAmount(text);
  }
  return mapValue(parseSignedNumeral(compactText), (value) =>
    value * TEN_THOUSAND > NOTE_RANGES.price.max ? value : correctRoundingError(value * TEN_THOUSAND),
  );
}

/** Parses an amount of TWD. `18.000` is ambiguous, because its dot may separate thousands. */
export function parseAmount(text: string): ParsedNumber {
  const numeral = removeCurrency(compactNumberText(text));
  return DOT_GROUPED_PATTERN.test(numeral) ? AMBIGUOUS_NUMBER : parseSignedNumeral(numeral);
}

/** Parses an area into ping, which is also the default unit. */
export function parseArea(text: string): ParsedNumber {
  const compactText = compactNumberText(text);
  if (SQUARE_METER_PATTERN.test(compactText)) {
    const squareMeters = parseSignedNumeral(compactText.replace(SQUARE_METER_PATTERN, ''));
    return mapValue(squareMeters, (value) => value / SQUARE_METERS_PER_PING);
  }
  return parseSignedNumeral(compactText.replace(/(?:坪|pings?|p)$/, ''));
}

/** Parses `3`, `3F`, `三樓` or `3rd`; `B1` and `地下一樓` are -1. */
export function parseFloor(text: string): ParsedNumber {
  const numeral = compactNumberText(text).replace(/^[第共]|(?:st|nd|rd|th)?(?:層樓|[樓層f]|floors?)?$/g, '');
  return parseSignedNumeral(numeral.replace(BASEMENT_PATTERN, '-'));
}

/** Parses a number whose unit, such as 年, 個月, 房, % or 元/度, does not change its value. */
export function parseQuantity(text: string): ParsedNumber {
  return parseSignedNumeral(removeCurrency(compactNumberText(text).replace(QUANTITY_UNIT_PATTERN, '')));
}

/** Parses a building's age into completed years: `23.8年` is 23, `1年6個月` is 1 and `7個月` is 0. */
export function parseBuildingAge(text: string): ParsedNumber {
  const match = /^(?:(.{1,20})年)?(.{1,20}?)(?:個?月|months?)$/.exec(compactNumberText(text));
  if (match === null) {
    return mapValue(parseQuantity(text), Math.floor);
  }
  const years = parseNumeral(match[1] ?? '0');
  const months = parseNumeral(match[2] ?? '');
  return 'error' in years ? years : mapValue(months, (monthCount) => Math.floor(years.value + monthCount / 12));
}

/** A space between digits becomes a group separator, so that `18 000` parses and `1 5` is ambiguous. */
function compactNumberText(text: string): string {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return '';
  }
  return normalizeSearchText(text)
    .replace(/(\d)\s{1,100}(?=\d)/g, '$1,')
    .replace(/\s/g, '')
    .replace(/^大?約|左右$/g, '')
    .replace(/[−–—]/g, '-')
    .replaceAll('。', '.');
}

function removeCurrency(compactText: string): string {
  return compactText.replace(PER_MONTH_PATTERN, '').replace(CURRENCY_PATTERN, '');
}

function parseSignedNumeral(numeral: string): ParsedNumber {
  if (NUMBER_PAIR_PATTERN.test(numeral)) {
    return AMBIGUOUS_NUMBER;
  }
  // Subtracting from 0 avoids the value -0.
  return numeral.startsWith('-')
    ? mapValue(parseNumeral(numeral.slice(1)), (value) => 0 - value)
    : parseNumeral(numeral);
}

function mapValue(parsed: ParsedNumber, convertValue: (value: number) => number): ParsedNumber {
  return 'error' in parsed ? parsed : {value: convertValue(parsed.value)};
}
