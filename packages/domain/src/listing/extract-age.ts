import type {DealType} from '../notes/note-enums.ts';
import {NOTE_RANGES} from '../notes/note-limits.ts';
import {parseBuildingAge} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {
  findMentions,
  getParsedValue,
  isBound,
  isInRange,
  isStandalone,
  type Mention,
  selectBestValue,
} from './candidates.ts';

// 23.8年, 1年6個月, 未滿一年. The groups are the word for "less than" and the period.
const AGE_PATTERN =
  /(未滿|不到)?(?<![\d.]|\d,)((?:\d{1,3}(?:\.\d{1,2})?|[一二兩三四五六七八九十]{1,3})(?![\d.])(?: ?年(?: ?\d{1,2} ?個月)?| ?個月)?)/g;
const OTHER_PERIOD_PREFIX_PATTERN =
  /(?:民國|持有|剩餘|(?:^|已)(?:刊登|上架)|[押簽貸租滿近前繳]|\d ?年? ?[~-]|[\u3400-\u9FFF]:) ?約?$/;
const OTHER_PERIOD_SUFFIX_PATTERN = /^ ?(?:[前內期]|[~-] ?\d|\d{1,2} ?月)/;
// Words beside an age without a label are other facts of the home, unlike those of 深耕在地 18年.
const WORD_PATTERN = /(?!個月)[\u3400-\u9FFF]{2}/;
const HOME_FACT_PATTERN = /\b\d ?房|\d ?[樓f萬]|[坪區路街齡]|民國|完[工成]|公寓|大樓|[華大]廈|透天|別墅|套房|住宅/;

/** Only low houses are older. A larger number is more often a year of the ROC calendar, where 83 is 1994. */
const MAX_USUAL_AGE_YEARS = 65;
// 83年完工, and 83年(約31年), where the age follows the year.
const CALENDAR_YEAR_SUFFIX_PATTERN =
  /^ ?(?:完[工成]|竣工|落成|交屋|興建|建(?![坪物])|\((?:屋齡)?約?\d{1,2}(?:\.\d)?年)/;
const APARTMENT_BUILDING_PATTERN = /電梯|大樓|[華大]廈|公寓|公設|\/ ?(?:[4-9]|\d\d) ?[f樓]/;
const SCORES = {label: 4, decimal: 2, standalone: 1};

export function extractBuildingAge(cells: readonly AdCell[], dealType: DealType | null): number | null {
  const isApartmentBuilding = cells.some(({text}) => APARTMENT_BUILDING_PATTERN.test(text));
  const candidates = findMentions(cells, AGE_PATTERN)
    .filter((mention) => !isBound(mention) && !OTHER_PERIOD_SUFFIX_PATTERN.test(mention.textAfter))
    .filter((mention) => isLabeledAge(mention) || isBareAge(mention, dealType))
    .flatMap((mention) => {
      const [upperBoundWord, period = ''] = mention.groups;
      const years = getParsedValue(parseBuildingAge(period));
      if (years === null || (years > MAX_USUAL_AGE_YEARS && (isApartmentBuilding || isWordedAsYear(mention)))) {
        return [];
      }
      return [{value: upperBoundWord === undefined ? years : years - 1, score: scoreAge(mention)}];
    });
  const age = selectBestValue(candidates);
  return isInRange(age, NOTE_RANGES.buildingAgeYears) ? age : null;
}

function isLabeledAge({text, label, textAfter}: Mention): boolean {
  return /[年月]/.test(text)
    ? label?.role === 'age' || /^ ?屋齡(?! ?:)/.test(textAfter)
    : label?.role === 'age' && /^(?:$|y|[ ,|()](?![坪房萬]|樓(?![層別高])))/.test(textAfter);
}

/** In a rental ad, a short period without a label is the lease term or the deposit. */
function isBareAge(mention: Mention, dealType: DealType | null): boolean {
  const {cell, text, textBefore, textAfter, phraseLabel} = mention;
  const isOtherPeriod =
    phraseLabel?.role === 'duration' ||
    phraseLabel?.role === 'otherAmount' ||
    OTHER_PERIOD_PREFIX_PATTERN.test(textBefore) ||
    (dealType === 'rent' && /^[123] ?年|月/.test(text));
  const isInFactList = isStandalone(mention) && (HOME_FACT_PATTERN.test(cell.text) || !WORD_PATTERN.test(cell.text));
  return (
    /^\d.{0,12}[年月]$/.test(text) &&
    !isOtherPeriod &&
    (isInFactList || text.includes('.') || /^新?成?屋(?!主)/.test(textAfter))
  );
}

function isWordedAsYear(mention: Mention): boolean {
  return !isLabeledAge(mention) || CALENDAR_YEAR_SUFFIX_PATTERN.test(mention.textAfter);
}

function scoreAge(mention: Mention): number {
  if (isLabeledAge(mention)) {
    return SCORES.label;
  }
  return (mention.text.includes('.') ? SCORES.decimal : 0) + (isStandalone(mention) ? SCORES.standalone : 0);
}
