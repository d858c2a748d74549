import {TEN_THOUSAND} from '../text/numerals.ts';
import {parseAmount} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {findMentions, getParsedValue, isBound, type Mention} from './candidates.ts';
import {COST_ROLES, type LabelRole} from './labels.ts';

/** A number that may be an amount of money. */
export interface Amount {
  mention: Mention;
  /** TWD, unless the 萬 of a number without a unit was omitted or not recognized. */
  value: number;
  role: LabelRole | undefined;
  hasMultiplier: boolean;
  hasCurrency: boolean;
  isMonthly: boolean;
  /** The amount is the upper bound of a range. */
  isRangeEnd: boolean;
}

const DIGITS = '\\d{1,11}(?:[,.]\\d{1,4}){0,3}';
// After digits, 萬 can also start a name such as 萬華 or 萬大路.
const WAN = '萬(?!華(?!廈)|[芳隆里丹巒榮坪]|[\\u3400-\\u9FFF][路街])';
const NUMERAL_END = '(?![\\d,.萬房廳衛坪樓年個分人f])';
// The smaller terms after the multiplier of a rent, as in 1萬2千5, 1萬8,500 and 1w5.
const JOINED_REMAINDER = `(?<=(?<![\\d,.])\\d{1,2}[萬w])(?:\\d千(?:\\d百?)?|\\d,?\\d{3}|\\d)${NUMERAL_END}`;
// Some writers put spaces around every number, as in 2 萬 8. A number with another unit starts the next item.
const SPACED_REMAINDER = '(?<=(?<![\\d,.])\\d{1,2} 萬) (?:\\d ?千|\\d,?\\d{3}|\\d)(?= ?(?:$|[元含(|、。]|,\\D|/ ?月))';
const RENT_REMAINDER = `(?:${JOINED_REMAINDER}|${SPACED_REMAINDER})?`;
// The terms after 億, as in 1億2,450萬, 1億零800萬, 1億2千萬 and 1億2.
const HUNDRED_MILLIONS = ` ?億(?: ?零?(?:\\d千(?:\\d百)?\\d{0,3}|\\d百|${DIGITS}) ?萬|(?:\\d,?\\d{3}|\\d千?)${NUMERAL_END})?`;
const THOUSANDS = `千(?:(?:\\d百)?\\d{0,3}${WAN}|\\d百|\\d${NUMERAL_END})?`;
const ARABIC_NUMERAL = `${DIGITS}(?:${HUNDRED_MILLIONS}|(?: ?${WAN}|w(?![a-z]))${RENT_REMAINDER}|${THOUSANDS}|k(?![a-z]))?`;
const CHINESE_DIGIT = '[一二兩三四五六七八九十]';
const CHINESE_NUMERAL = `(?:${CHINESE_DIGIT}百零?${CHINESE_DIGIT}{0,3}萬|${CHINESE_DIGIT}{1,3}[億萬千](?:${CHINESE_DIGIT}|[零百千萬]){0,8})(?![房廳])`;
// nt$21,500元/月. The groups are the currency prefix, the numeral, the currency suffix and the monthly suffix.
const AMOUNT_PATTERN = new RegExp(
  `((?:ntd?|twd)[ .]?\\$? ?|\\$ ?)?(?<!\\d[,.]?)(${ARABIC_NUMERAL}|${CHINESE_NUMERAL})( ?[元塊])?` +
    '( ?(?:/|(?<=元)[1l|]?) ?(?:月(?![租付繳])|mo|m\\b)| ?每月(?! ?[:\\d\\u3400-\\u9FFF]))?',
  'g',
);

// What follows a number that is not money, as in 1,500公尺.
const OTHER_UNIT_PATTERN =
  /^ ?(?:[%年號巷弄戶層筆件次人米吋]|坪(?!數)|樓(?![層別高])|m2|公[尺里分]|平方|分鐘|\/ ?(?:度|年|季|天|日|晚|人|半年|學期))/;
// What follows money that is not a price, as in 5元/度 and 200萬裝潢.
const OTHER_PURPOSE_PATTERN =
  /^ ?\/ ?(?:度|年|季|天|日|晚|半年|學期)|^(?:精?裝[潢修]|整[理修]|翻[新修]|有找|人|次|瀏覽|禮|液晶| ?電視)/;
// A presale slogan states the down payment, as in 168萬入主.
const DOWN_PAYMENT_PATTERN = /^[12]\d\d ?萬(?:入主|交屋|成家)/;
const PER_PING_PATTERN = /^ ?\/ ?(?:坪(?!數)|m2|p)|^ ?每坪(?![ :約單價]{0,4}\d)|^[1l|一]?坪(?!數)/;
const RANGE_START_PATTERN = /^ ?[~\-至到] ?\$?\d[\d,.]{0,9}(?:\d{3}|,\d{3}| ?[萬k])/;
const RANGE_END_PATTERN = /\d ?[萬元k]? ?[~\-至到] ?$/;
// A recognizer often reads the comma of 18,000 as a dot. 1.245億 and 2.125萬/月 are real decimals.
const MISREAD_COMMA_PATTERN = /\.(?=\d{3}(?!\d| ?億))/g;

const PRICE_ROLES: readonly LabelRole[] = ['salePrice', 'rentPrice', 'price', 'earlierPrice'];

export function findAmounts(cells: readonly AdCell[]): Amount[] {
  return findMentions(cells, AMOUNT_PATTERN).flatMap((mention) => parseAmountMention(mention) ?? []);
}

export function isPriceRole(role: LabelRole | undefined): boolean {
  return role !== undefined && PRICE_ROLES.includes(role);
}

function parseAmountMention(mention: Mention): Amount | null {
  const {groups, label, textBefore, textAfter} = mention;
  const [currencyPrefix, numeral = '', currencySuffix, monthlySuffix] = groups;
  const hasCurrency = currencyPrefix !== undefined || currencySuffix !== undefined;
  const isMonthly = monthlySuffix !== undefined || /每月[ :約]{0,3}$/.test(textBefore);
  const hasOwnMultiplier = /[萬億千kw]/.test(numeral);
  const hasUnit = hasCurrency || hasOwnMultiplier || monthlySuffix !== undefined;
  const isOtherNumber = (hasUnit ? OTHER_PURPOSE_PATTERN : OTHER_UNIT_PATTERN).test(textAfter);
  const isDownPayment = DOWN_PAYMENT_PATTERN.test(mention.text + textAfter);
  if (isOtherNumber || isDownPayment || isBound(mention) || RANGE_START_PATTERN.test(textAfter)) {
    return null;
  }

  const role = isPerPing(mention) ? 'unitPrice' : getAmountRole(mention, hasUnit);
  const isDecimal = hasOwnMultiplier && (isMonthly || role === 'rentPrice' || role === 'unitPrice');
  const labelUnit = !hasOwnMultiplier && label?.text.includes('(萬') ? '萬' : '';
  const value = getParsedValue(
    parseAmount((isDecimal ? numeral : numeral.replace(MISREAD_COMMA_PATTERN, ',')) + labelUnit),
  );
  if (value === null || (numeral.endsWith('k') && value < TEN_THOUSAND && role === undefined && !isMonthly)) {
    return null;
  }
  const hasMultiplier = hasOwnMultiplier || labelUnit !== '';
  return {mention, value, role, hasMultiplier, hasCurrency, isMonthly, isRangeEnd: RANGE_END_PATTERN.test(textBefore)};
}

/** A line can wrap after the slash, where 萬/ continues with 坪 and 元/ with 月. */
function isPerPing({text, textAfter}: Mention): boolean {
  return PER_PING_PATTERN.test(textAfter) || (textAfter === '/' && text.includes('萬'));
}

/** A label of another quantity, such as 坪數, claims a number only when the number has no unit of money. */
function getAmountRole(
  {label, phraseLabel, trailingLabel, textAfter}: Mention,
  hasUnit: boolean,
): LabelRole | undefined {
  if (label !== undefined && (!hasUnit || isPriceRole(label.role) || COST_ROLES.includes(label.role))) {
    return label.role;
  }
  if (phraseLabel !== undefined && !phraseLabel.isFeature && COST_ROLES.includes(phraseLabel.role)) {
    return phraseLabel.role;
  }
  return trailingLabel?.role === 'managementFee' && textAfter.startsWith('管') ? 'managementFee' : undefined;
}
