export type ParsedNumber = {value: number} | {error: 'not_a_number' | 'ambiguous_number'};

const NOT_A_NUMBER: ParsedNumber = {error: 'not_a_number'};
export const AMBIGUOUS_NUMBER: ParsedNumber = {error: 'ambiguous_number'};

export const TEN_THOUSAND = 10_000;
const HUNDRED_MILLION = 100_000_000;

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHARACTER_ALIASES: Record<string, string> = {〇: '0', 兩: '2', 點: '.', 廿: '2十', 卅: '3十'};
const MULTIPLIERS: Record<string, number> = {
  十: 10,
  百: 100,
  佰: 100,
  千: 1000,
  仟: 1000,
  k: 1000,
  萬: TEN_THOUSAND,
  万: TEN_THOUSAND,
  w: TEN_THOUSAND,
  億: HUNDRED_MILLION,
  亿: HUNDRED_MILLION,
};

const MULTIPLIER_CHARACTERS = Object.keys(MULTIPLIERS).join('');
const NUMERAL_PATTERN = new RegExp(`^(?=\\.?\\d|十)[\\d,.${MULTIPLIER_CHARACTERS}]{1,40}$`);
const TERM_PATTERN = new RegExp(`([\\d,.]{0,40})([${MULTIPLIER_CHARACTERS}]|$)`, 'g');
const DECIMAL_PATTERN = /^(?=\.?\d)(?:\d{0,40}|[1-9]\d{0,2}(?:,\d{3}){1,9}|[1-9]\d{0,3}(?:,0000){1,3})(?:\.\d{0,40})?$/;

/** Removes the binary rounding error of a product or sum of decimals: 1.13 × 10,000 is 11,300, not 11,299.99…. */
export function correctRoundingError(value: number): number {
  return Number(value.toPrecision(15));
}

/** Parses an unsigned, lowercase numeral without spaces: `2,980`, `1億2,450萬`, `兩萬二`, `22k`. */
export function parseNumeral(numeral: string): ParsedNumber {
  const text = convertChineseDigits(numeral);
  if (!NUMERAL_PATTERN.test(text)) {
    return NOT_A_NUMBER;
  }

  let total = 0;
  // The sum of the terms since the last 萬 or 億, which the next 萬 or 億 multiplies.
  let groupValue = 0;
  let groupMultiplier = Infinity;
  let previousMultiplier = Infinity;
  for (const [term, digits = '', multiplierCharacter = ''] of text.matchAll(TERM_PATTERN)) {
    if (term === '') {
      break;
    }
    if (digits !== '' && !DECIMAL_PATTERN.test(digits)) {
      return AMBIGUOUS_NUMBER;
    }
    const coefficient = Number(digits.replaceAll(',', ''));
    const multiplier = MULTIPLIERS[multiplierCharacter] ?? 1;
    if (multiplier > 1 && multiplier < TEN_THOUSAND) {
      if (multiplier >= previousMultiplier || (digits === '' && multiplier !== 10)) {
        return NOT_A_NUMBER;
      }
      groupValue += (digits === '' ? 1 : coefficient) * multiplier;
    } else {
      if (multiplier >= groupMultiplier || (digits === '' && groupValue === 0)) {
        return NOT_A_NUMBER;
      }
      const impliedMultiplier = getImpliedMultiplier(digits, previousMultiplier, multiplier);
      if (impliedMultiplier === null) {
        return AMBIGUOUS_NUMBER;
      }
      total += (groupValue + coefficient * impliedMultiplier) * multiplier;
      groupValue = 0;
      groupMultiplier = multiplier;
    }
    previousMultiplier = multiplier;
  }
  return {value: correctRoundingError(total + groupValue)};
}

/** Formats an integer from 1 to 99, as road names and sections write it. */
export function formatChineseNumeral(value: number): string {
  const tens = Math.floor(value / 10);
  const ones = value % 10;
  return `${tens > 1 ? CHINESE_DIGITS[tens] : ''}${tens > 0 ? '十' : ''}${ones > 0 ? CHINESE_DIGITS[ones] : ''}`;
}

function convertChineseDigits(numeral: string): string {
  return numeral.replace(
    /[零一二三四五六七八九〇兩點廿卅]/g,
    (character) => CHARACTER_ALIASES[character] ?? String(CHINESE_DIGITS.indexOf(character)),
  );
}

/** Speech omits the last unit: 1萬8 is 1萬8千 and 1億2450 is 1億2450萬. Returns null for 1萬85, which has two readings. */
function getImpliedMultiplier(digits: string, previousMultiplier: number, nextMultiplier: number): number | null {
  const isAfterGroup = previousMultiplier >= TEN_THOUSAND;
  if (previousMultiplier === Infinity || (isAfterGroup && nextMultiplier > 1)) {
    return 1;
  }
  if (digits.length === 1) {
    return previousMultiplier / 10;
  }
  if (isAfterGroup && Number(digits.replaceAll(',', '')) < 100) {
    return null;
  }
  return previousMultiplier === HUNDRED_MILLION ? TEN_THOUSAND : 1;
}
