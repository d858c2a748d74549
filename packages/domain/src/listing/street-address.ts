import {findRegionMentions} from '../geography/region-mentions.ts';
import {formatStreet, parseLeadingStreet, type Street} from '../geography/street.ts';
import type {AdCell} from './ad-cells.ts';
import {getOnlyValue} from './candidates.ts';
import {findNeighbor} from './cell-geometry.ts';

/** The part of an address after its district. */
export interface StreetAddress {
  street: Street;
  /** The alley, house number and floor. */
  houseNumber: string;
  /** More words follow, as in a title. */
  isInSentence: boolean;
  /** A hyphen joins it to its district, which is how listing sites print the home's address: 永和區-中正路. */
  isHyphenated: boolean;
}

export const MAX_STREET_LENGTH = 48;
export const HAN_PATTERN = /[\u3400-\u9FFF]/;

// A recognizer can read the hyphen of 永和區-中正路 as 一.
const STREET_SEPARATOR_PATTERN = /^[ \-|/,>:~.]{1,3}|^一(?=[\u3400-\u9FFF]{2,4}[路街])(?![心德])/;
const STREET_ITEM_PATTERN = /(?:[路段號]|[^老]街|大道|\d巷) ?$/;
const HOUSE_NUMBER_PATTERN =
  /^(?: ?\d{1,3} ?弄)?(?: ?\d{1,4}(?:[之-]\d{1,3})? ?號(?:之\d{1,2})?(?: ?\d{1,2} ?樓(?! ?\/)(?:之\d{1,2})?)?)?/;

export function parseStreetAddress(text: string): StreetAddress | null {
  const streetText = text.slice(0, MAX_STREET_LENGTH).replace(STREET_SEPARATOR_PATTERN, '');
  const match = parseLeadingStreet(streetText);
  // 路段 means a stretch of road, as in 黃金路段.
  if (match === null || streetText.charAt(match.length) === '段') {
    return null;
  }
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(streetText.slice(match.length))?.[0] ?? '';
  return {
    street: match.street,
    houseNumber: houseNumber.replaceAll(' ', ''),
    isInSentence: houseNumber === '' && HAN_PATTERN.test(streetText.charAt(match.length)),
    isHyphenated: /^ ?-/.test(text),
  };
}

/** The street can be in the next cell, and a labeled or full address can wrap in the middle of the road's name. */
export function parseContinuedStreet(
  textAfter: string,
  canWrap: boolean,
  cells: readonly AdCell[],
  cellIndex: number,
): StreetAddress | null {
  if (!(canWrap ? /^[ \-\u3400-\u9FFF]{0,4}$/ : /^[ \-|/]{0,3}$/).test(textAfter)) {
    return null;
  }
  const neighbors = [findNeighbor(cells, cellIndex, 'right', 6), findNeighbor(cells, cellIndex, 'below', 1)];
  const streetAddresses = neighbors
    .filter((neighbor) => neighbor !== undefined)
    .map(({text}) => parseStreetAddress(textAfter + text.replace(/^地址:/, '')));
  return streetAddresses.find(isWholeStreet) ?? null;
}

/** Finds a street that is an item of its own, as in 大安區|整層住家|復興南路二段. Several such streets are a map's. */
export function findOnlyStreetItem(cells: readonly AdCell[]): StreetAddress | null {
  const streetAddresses = cells
    .flatMap(({text}) => text.split(/[區鄉鎮市] /.test(text) ? /[|,() ]|位於/ : /[|,()]|位於/))
    .filter((item) => STREET_ITEM_PATTERN.test(item) && findRegionMentions(item).length === 0)
    .map(parseStreetAddress)
    .filter(isWholeStreet);
  return getOnlyValue(streetAddresses);
}

export function formatStreetAddress(streetAddress: StreetAddress | null): string {
  return streetAddress === null ? '' : formatStreet(streetAddress.street) + streetAddress.houseNumber;
}

export function isWholeStreet(streetAddress: StreetAddress | null): boolean {
  return streetAddress !== null && !streetAddress.isInSentence;
}
