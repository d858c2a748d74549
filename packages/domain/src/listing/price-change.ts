import {type Amount, isPriceRole} from './amounts.ts';
import {isSameRow, measureGap} from './cell-geometry.ts';

interface StatedPrice {
  value: number;
  amount: Amount;
}

const MIN_HEADLINE_SIZE_RATIO = 1.6;
const MIN_REDUCED_PRICE_RATIO = 0.7;
/** How far apart an earlier and a current price can be, in characters within a cell and in text heights otherwise. */
const MAX_DISTANCES = {cell: 24, row: 5, column: 2};
const REDUCTION_WORD_PATTERN = /[降特惠]|現(?!值)/;

/** An earlier and a current price are close in value and stand together. */
export function isPriceChange(first: StatedPrice, second: StatedPrice): boolean {
  const [firstMention, secondMention] = [first.amount.mention, second.amount.mention];
  if (Math.min(first.value, second.value) < MIN_REDUCED_PRICE_RATIO * Math.max(first.value, second.value)) {
    return false;
  }
  // Other words or an area before the second price, as in 同棟 1,320萬, introduce another home.
  const wordsBefore = secondMention.textBefore.split(/[萬元月]|\d{3}/).at(-1) ?? '';
  const hasOtherWords = /[\u3400-\u9FFF]/.test(wordsBefore) && !REDUCTION_WORD_PATTERN.test(wordsBefore);
  if (hasOtherWords && !isPriceRole(second.amount.role)) {
    return false;
  }
  if (firstMention.cell === secondMention.cell) {
    return Math.abs(firstMention.start - secondMention.start) <= MAX_DISTANCES.cell;
  }
  const layout = isSameRow(firstMention.cell.box, secondMention.cell.box) ? 'row' : 'column';
  return measureGap(firstMention.cell.box, secondMention.cell.box) <= MAX_DISTANCES[layout];
}

/** A tiny unlabeled price beside the headline is the earlier one, even if its strikethrough made it read as lower. */
export function isStruckThrough(price: StatedPrice, headline: StatedPrice): boolean {
  const {textBefore, cell} = price.amount.mention;
  const isUnlabeled = !/[\u3400-\u9FFF]/.test(textBefore);
  return isUnlabeled && headline.amount.mention.cell.relativeSize >= MIN_HEADLINE_SIZE_RATIO * cell.relativeSize;
}
