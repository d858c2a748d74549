import type {BuildingType, RentalType} from '../notes/note-enums.ts';
import {parseQuantity} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {
  findMentions,
  getOnlyValue,
  getParsedValue,
  isStandalone,
  selectBestValue,
  selectProminentMentions,
} from './candidates.ts';
import type {ListingFields} from './listing-fields.ts';

type RoomCounts = Pick<ListingFields, 'bedroomCount' | 'livingRoomCount' | 'bathroomCount'>;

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
