import maxBy from 'lodash/maxBy.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import type {NumberRange} from '../notes/note-limits.ts';
import type {ParsedNumber} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import type {Label} from './labels.ts';

/** One match of a pattern in a cell, with its surroundings. */
export interface Mention {
  cell: AdCell;
  text: string;
  groups: (string | undefined)[];
  start: number;
  textBefore: string;
  textAfter: string;
  /** The label directly before the match. */
  label: Label | undefined;
  /** The last label before the match in the same phrase, as in 管理費:全天候/每月約1943元. */
  phraseLabel: Label | undefined;
  /** A label directly after the match that has no value of its own, as in 35坪(權狀). */
  trailingLabel: Label | undefined;
}

export interface Candidate<Value> {
  value: Value;
  score: number;
}

const CONTEXT_LENGTH = 12;
// Words or the start of a range can stand between a label and the number that it applies to.
const PHRASE_GAP_PATTERN = /^[^\d ,|、;。!()]{0,8} ?$|^\$?[\d,.]{1,7} ?[萬元k]? ?[~\-至到] ?$/;

/** Finds every match of a global `pattern`, in reading order. */
export function findMentions(cells: readonly AdCell[], pattern: RegExp): Mention[] {
  return cells.flatMap((cell) => [...cell.text.matchAll(pattern)].map((match) => createMention(cell, match)));
}

/** Returns the value with the highest score. The first in reading order wins a tie. */
export function selectBestValue<Value>(candidates: readonly Candidate<Value>[]): Value | null {
  return maxBy(candidates, 'score')?.value ?? null;
}

/** Returns null when `values` is empty or its values disagree. */
export function getOnlyValue<Value>(values: readonly Value[]): Value | null {
  const [value = null, ...otherValues] = new Set(values);
  return otherValues.length === 0 ? value : null;
}

/** Returns the standalone mentions, or all mentions if none stands alone. */
export function selectProminentMentions(mentions: readonly Mention[]): readonly Mention[] {
  return mentions.some(isStandalone) ? mentions.filter(isStandalone) : mentions;
}

/** Tells whether a mention is an item of its own, rather than a part of a title or sentence. */
export function isStandalone({textBefore, textAfter}: Mention): boolean {
  return (
    /(?:^|[^\u3400-\u9FFF]|[約坪房廳衛室樓棟年家寓廈段路街巷萬])$/.test(textBefore) &&
    /^(?:$|[^\u3400-\u9FFF]|電梯|大樓|公寓|華廈|透天|已?降|[元萬](?![\u3400-\u9FFF]))/.test(textAfter)
  );
}

/** Tells whether a number is the limit of a search or a budget, as in 750萬以下 and 屋齡≤20年. */
export function isBound({textBefore, textAfter}: Mention): boolean {
  return /(?:[≤≥≦≧]|[<>]=|[\u3400-\u9FFF] ?<) ?$/.test(textBefore) || /^ ?以[上下內]/.test(textAfter);
}

export function getParsedValue(parsed: ParsedNumber): number | null {
  return 'value' in parsed ? parsed.value : null;
}

export function isInRange(value: number | null, {min, max}: NumberRange): value is number {
  return value !== null && value >= min && value <= max;
}

function createMention(cell: AdCell, match: RegExpExecArray): Mention {
  const [text, ...groups] = match;
  const start = match.index;
  const end = start + text.length;
  const nextLabelIndex = sortedLastIndexBy<Pick<Label, 'start'>>(cell.labels, {start: start - 1}, 'start');
  const previousLabel = cell.labels[nextLabelIndex - 1];
  const nextLabel = cell.labels[nextLabelIndex];
  const isInPhrase =
    previousLabel !== undefined &&
    start - previousLabel.end < CONTEXT_LENGTH &&
    PHRASE_GAP_PATTERN.test(cell.text.slice(previousLabel.end, start));
  const isTrailing =
    nextLabel !== undefined &&
    nextLabel.start - end < CONTEXT_LENGTH &&
    /^ ?\(?$/.test(cell.text.slice(end, nextLabel.start)) &&
    !nextLabel.text.includes(':') &&
    !/[\d$一二兩三]/.test(cell.text.charAt(nextLabel.end));
  return {
    cell,
    text,
    groups,
    start,
    textBefore: cell.text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    textAfter: cell.text.slice(end, end + CONTEXT_LENGTH),
    label: isInPhrase && previousLabel.end >= start ? previousLabel : undefined,
    phraseLabel: isInPhrase ? previousLabel : undefined,
    trailingLabel: isTrailing ? nextLabel : undefined,
  };
}
