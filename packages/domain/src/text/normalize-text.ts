import {normalizeRegionName} from '../geography/districts.ts';

// Zero-width characters, direction marks and variation selectors arrive with text copied from web pages and chats.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u2060\uFEFF]|\uFE0E|\uFE0F/g;

/** Rewrites full-width characters as half-width, ㎡ and m² as m2, and 台 as 臺. */
export function normalizeText(text: string): string {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '');
  // Input methods offer U+5DFF and the Bopomofo letter U+3127, which look like 市 and 一.
  return normalizeRegionName(visibleText.replaceAll('\u5DFF', '市').replaceAll('\u3127', '一'));
}

/** The form in which a query and the searched text are compared. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text).toLowerCase();
}
