import type {BuildingType, DealType, RentalType} from '../notes/note-enums.ts';
import {NOTE_RANGES} from '../notes/note-limits.ts';
import {parseBuildingAge, parseQuantity} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {
  findMentions,
  getOnlyValue,
  getParsedValue,
  isInRange,
  isStandalone,
  type Mention,
  selectBestValue,
  selectProminentMentions,
} from './candidates.ts';
import type {ListingFields} from './listing-fields.ts';

type RoomCounts = Pick<ListingFields, 'bedroomCount' | 'livingRoomCount' | 'bathroomCount'>;

// 23.8年, 1年6個月, 未滿一年. The groups are the word for "less than" and the period.
const AGE_PATTERN =
  /(未滿|不到)?(?<![\d.]|\d,)((?:\d{1,3}(?:\.\d{1,2})?|[一二兩三四五六七八九十]{1,3})(?![\d.])(?: ?年(?: ?\d{1,2} ?個月)?| ?個月)?)/g;
const OTHER_PERIOD_PREFIX_PATTERN = /(?:民國|[押簽貸租滿近前繳]|\d ?年? ?[~-]|[\u3400-\u9FFF]:) ?約?$/;
const OTHER_PERIOD_SUFFIX_PATTERN = /^ ?(?:[前內期]|以[上下內]|[~-] ?\d|\d{1,2} ?月)/;
// Words beside an age without a label are other facts of the home, unlike those of 深耕在地 18年.
const WORD_PATTERN = /(?!個月)[\u3400-\u9FFF]{2}/;
const HOME_FACT_PATTERN = /\b\d ?房|\d ?[樓f萬]|[坪區路街齡]|民國|完[工成]|公寓|大樓|[華大]廈|透天|別墅|套房|住宅/;
// Larger numbers without a label are years of the ROC calendar.
const MAX_UNLABELED_AGE_YEARS = 65;

const ROOM_COUNT = '(\\d{1,2}(?:\\.\\d)?|[一二兩三四五六七八九])';
const ROOMS_PATTERN = new RegExp(
  `(?<![\\d.])${ROOM_COUNT}(?:\\+\\d)? ?大?房(?![東租屋客仲貸價])(?:\\(室\\))?` +
    `(?:[ /,、]{0,3}${ROOM_COUNT} ?廳)?(?:[ /,、]{0,3}${ROOM_COUNT} ?衛)?`,
  'g',
);
const SLASHED_ROOMS_PATTERN = /(\d{1,2}) ?\/ ?(\d) ?\/ ?(\d(?:\.\d)?)/g;

const BUILDING_TYPES_BY_WORD: Record<string, BuildingType> = {
  電梯大樓: 'high_rise',
  住宅大樓: 'high_rise',
  大樓: 'high_rise',
  電梯華廈: 'mid_rise',
  華廈: 'mid_rise',
  無電梯公寓: 'walk_up',
  電梯公寓: 'mid_rise',
  公寓: 'walk_up',
  透天厝: 'townhouse',
  透天: 'townhouse',
  別墅: 'townhouse',
};
const RENTAL_TYPES_BY_WORD: Record<string, RentalType> = {
  整層住家: 'whole_home',
  整層: 'whole_home',
  獨立套房: 'studio',
  獨套: 'studio',
  分租套房: 'shared_suite',
  分套: 'shared_suite',
  雅房: 'room',
};

export function extractBuildingAge(cells: readonly AdCell[], dealType: DealType | null): number | null {
  const candidates = findMentions(cells, AGE_PATTERN).flatMap((mention) => {
    const [upperBoundWord, period = ''] = mention.groups;
    const hasUnit = /[年月]/.test(period);
    const isLabeled = hasUnit
      ? mention.label?.role === 'age' || /^ ?屋齡(?! ?:)/.test(mention.textAfter)
      : mention.label?.role === 'age' && /^(?:$|[ ,|()](?![坪房萬]|樓(?![層別高])))/.test(mention.textAfter);
    if (
      OTHER_PERIOD_SUFFIX_PATTERN.test(mention.textAfter) ||
      !(isLabeled || (hasUnit && isBareAge(mention, dealType)))
    ) {
      return [];
    }
    const years = getParsedValue(parseBuildingAge(period));
    if (years === null || (!isLabeled && years > MAX_UNLABELED_AGE_YEARS)) {
      return [];
    }
    return [
      {value: upperBoundWord === undefined ? years : years - 1, score: isLabeled ? 2 : Number(period.includes('.'))},
    ];
  });
  const age = selectBestValue(candidates);
  return isInRange(age, NOTE_RANGES.buildingAgeYears) ? age : null;
}

/** The most complete layout wins, so that 3房2廳2衛 in the details outranks 三房 in the title. */
export function extractRoomCounts(cells: readonly AdCell[]): RoomCounts {
  const mentions = [
    ...findMentions(cells, ROOMS_PATTERN).filter(({textBefore}) => !/\d[~\-、]$/.test(textBefore)),
    ...findMentions(cells, SLASHED_ROOMS_PATTERN).filter(({label}) => label?.role === 'rooms'),
  ];
  const candidates = mentions.map((mention) => ({
    value: mention.groups.map(parseRoomCount),
    score: 2 * mention.groups.filter((group) => group !== undefined).length + Number(isStandalone(mention)),
  }));
  const [bedroomCount = null, livingRoomCount = null, bathroomCount = null] = selectBestValue(candidates) ?? [];
  return {bedroomCount, livingRoomCount, bathroomCount};
}

export function extractBuildingType(cells: readonly AdCell[]): BuildingType | null {
  return extractCategory(cells, BUILDING_TYPES_BY_WORD);
}

export function extractRentalType(cells: readonly AdCell[]): RentalType | null {
  return extractCategory(cells, RENTAL_TYPES_BY_WORD);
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
    /^\d/.test(text) && !isOtherPeriod && (isInFactList || text.includes('.') || /^新?成?屋(?!主)/.test(textAfter))
  );
}

/** Counts are stored as integers, so the half bathroom of 1.5衛 is dropped. */
function parseRoomCount(text: string | undefined): number | null {
  const count = text === undefined ? null : getParsedValue(parseQuantity(text));
  return count === null ? null : Math.floor(count);
}

/** Words that stand alone outrank words in a sentence. Words that disagree, as in a site's menu, give null. */
function extractCategory<Category>(
  cells: readonly AdCell[],
  categoriesByWord: Record<string, Category>,
): Category | null {
  const mentions = findMentions(cells, new RegExp(Object.keys(categoriesByWord).join('|'), 'g')).filter(
    ({textBefore, textAfter}) => !/(?:非|科技|臺電|辦公|商業)$/.test(textBefore) && !textAfter.startsWith('站'),
  );
  return getOnlyValue(selectProminentMentions(mentions).map(({text}) => categoriesByWord[text] ?? null));
}
