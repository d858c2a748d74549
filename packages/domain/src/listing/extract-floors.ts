import {NOTE_RANGES} from '../notes/note-limits.ts';
import {parseFloor} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {
  type Candidate,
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

type Floors = Pick<ListingFields, 'floor' | 'totalFloors'>;

const COUNT = '(?:\\d{1,3}|[一二三四五六七八九十]{1,3})';
const LEVEL = `(?:b|地下 ?)?${COUNT}`;
const UNIT = '(?: ?(?:f(?![a-z])|[樓層]))';
// The 3 of A3-15F belongs to the name of the unit, and starts no range.
const NUMBER_START = '(?<![\\d.一二三四五六七八九十]|\\d,(?=\\d{3})|[ac-z](?=\\d{1,2}-))';
const LEVEL_RANGE = `(${LEVEL})${UNIT}?(?: ?之 ?\\d{1,2})?(?: ?(?:[~\\-+至]|、(?=.{1,3}/)) ?${LEVEL}${UNIT}?)?`;
const UNNUMBERED_LEVEL = '整棟|全棟?|頂[樓層]?加蓋?|頂樓|[高中低]樓層|--';
const PAIR_SEPARATOR =
  '(?: ?\\([^()\\d]{1,4}\\))? ?/ ?| of | ?[/(,]? ?(?:總?共|總樓[層高]|總高?):? ?|(?<=[f樓]) ?\\((?=\\d{1,2}[f樓]\\))';
const OTHER_UNIT = '[廳衛年人h]|月(?!租)|小時|萬(?!華)|分(?!租)|房(?![型東屋])|坪(?!數)';
// 6f/14f, 3~4/4樓, 六樓(共十四層), 整棟/4f. The groups are the first floor and the total.
const FLOOR_PAIR_PATTERN = new RegExp(
  `${NUMBER_START}(?:${LEVEL_RANGE}|${UNNUMBERED_LEVEL})` +
    `(?:${PAIR_SEPARATOR})(${COUNT})(?![\\d.]| ?(?:${OTHER_UNIT})|,\\d{3})${UNIT}?`,
  'g',
);
const SINGLE_FLOOR_PATTERN = new RegExp(`${NUMBER_START}${LEVEL_RANGE}(?![\\d.](?<![f樓層].))`, 'g');
const UNIT_PATTERN = /[f樓層棟]/;

// Floors of parking spaces and shared facilities, heights of buildings, and phrases such as 一層兩戶.
const OTHER_FLOOR_PREFIX_PATTERN = /(?:\b[a-z]|[非近]|平面|機械|坡平|(?:車位?|同棟|同社區)[ :]?)$/;
const OTHER_FLOOR_SUFFIX_PATTERN =
  /^(?:[為是設高半中內上下]|有(?!電梯|[陽窗對])|以[上下]|即|就| ?(?:平面|機械|坡|平車|停?車|機車)|透天|別墅|建築|大廳|門廳|垃圾|管理|曬衣|洗衣|健身|[\d一兩二三四]{1,2}戶)/;
const BUILDING_SUFFIX_PATTERN = /^樓?的?(?:電梯)?(?:公寓|華廈|大樓|透天|別墅)/;
const NUMBER_END_PATTERN = /^(?:$|[ ,|(;)/](?![米m坪年萬]))/;
const ROOFTOP_PATTERN = /頂[樓層]?加蓋|頂加/g;
const PAIR_SCORES = {label: 2, standalone: 1};

export function extractFloors(cells: readonly AdCell[]): Floors {
  const singleMentions = findFloorMentions(cells, SINGLE_FLOOR_PATTERN).filter(isFloorNumber);
  const {floor, totalFloors} = selectBestValue(
    findFloorMentions(cells, FLOOR_PAIR_PATTERN).flatMap(createPairCandidate),
  ) ?? {
    floor: selectSingleFloor(singleMentions.filter((mention) => !isTotalFloors(mention))),
    totalFloors: selectTotalFloors(singleMentions.filter(isTotalFloors)),
  };
  const validTotal = isInRange(totalFloors, NOTE_RANGES.totalFloors) ? totalFloors : null;
  const isFloorValid = isInRange(floor, NOTE_RANGES.floor) && floor !== 0 && floor <= (validTotal ?? Infinity);
  return {floor: isFloorValid ? floor : null, totalFloors: validTotal};
}

/** A home sold together with an addition (含頂加) is not itself one, so that wording gives null. */
export function extractIsRooftopAddition(cells: readonly AdCell[]): boolean | null {
  const candidates = findMentions(cells, ROOFTOP_PATTERN)
    .filter(({textBefore}) => !/(?:[含附送+]|排除)$/.test(textBefore))
    .map(({textBefore, textAfter}) => {
      const isDenied =
        /(?:[非無]|不是|沒有)(?:[\u3400-\u9FFF]{2,3}[、/或及])?$/.test(textBefore) ||
        /^[ :]{1,2}[否無]/.test(textAfter);
      return {value: !isDenied, score: /^ ?\//.test(textAfter) ? 1 : 0};
    });
  return selectBestValue(candidates);
}

/** Skips the count of basement floors, and the floor of a past transaction, as in 9F成交1,850萬. */
function findFloorMentions(cells: readonly AdCell[], pattern: RegExp): Mention[] {
  return findMentions(cells, pattern).filter(({text, label, textBefore, textAfter}) => {
    const isBasementCount =
      label?.role === 'basementFloors' || (text.startsWith('地下') && /^[ /、,;]*地上/.test(textAfter));
    const isTransaction =
      /成交[價:\d/ ]*$/.test(textBefore) || /^ ?[\u3400-\u9FFF]{0,2}成交[價約: ]*\d/.test(textAfter);
    return !isBasementCount && !isTransaction;
  });
}

/** Without a unit or a label, a pair such as 1/8 is a page counter, a date or a score, unless it follows the area. */
function createPairCandidate(mention: Mention): Candidate<Floors>[] {
  const {text, groups, label, phraseLabel, textBefore, textAfter} = mention;
  const isItemAfterArea = /坪 ?\| ?$/.test(textBefore) && /^ ?(?:\||$)/.test(textAfter);
  const isLabeled = label?.role === 'floor' || label?.role === 'totalFloors';
  const isParking = phraseLabel?.role === 'parking' && !phraseLabel.isFeature && text.startsWith('b');
  if (isParking || !(isLabeled || isItemAfterArea || UNIT_PATTERN.test(text))) {
    return [];
  }
  const floor = isJoinedToName(mention) ? null : parseLevel(groups[0]);
  const score = (isLabeled ? PAIR_SCORES.label : 0) + (isStandalone(mention) ? PAIR_SCORES.standalone : 0);
  return [{value: {floor, totalFloors: parseLevel(groups[1])}, score}];
}

/** The first digit of PARK13F can end the name of the complex or start the floor. */
function isJoinedToName({text, textBefore}: Mention): boolean {
  return /[a-z]{2}$/.test(textBefore) && /^\d\d/.test(text);
}

function isFloorNumber({text, label, textAfter}: Mention): boolean {
  const isLabeled = label?.role === 'floor' || label?.role === 'totalFloors';
  return UNIT_PATTERN.test(text) || (isLabeled && NUMBER_END_PATTERN.test(textAfter));
}

/** Beside a building type, 層 counts the floors (5層公寓), whereas 樓 names one of them (5樓公寓). */
function isTotalFloors({text, label, textBefore, textAfter}: Mention): boolean {
  const isBesideBuildingType = BUILDING_SUFFIX_PATTERN.test(textAfter) || /(?:透天|別墅) ?$/.test(textBefore);
  return (
    label?.role === 'totalFloors' ||
    (label?.role !== 'floor' && /^(?![1一]層)[^~+-]{1,4}層$/.test(text) && isBesideBuildingType) ||
    /(?:共|整棟) ?$/.test(textBefore) ||
    /^(?:公寓|華廈)的.{1,2}樓/.test(textAfter)
  );
}

/** 總樓層 outranks 建物樓層, which some sheets use for the home's own floor. */
function selectTotalFloors(mentions: readonly Mention[]): number | null {
  const mention = mentions.find(({label}) => label?.text.startsWith('總')) ?? mentions[0];
  return parseLevel(mention?.groups[0]);
}

/** Floors without a label count only when the most prominent ones agree. */
function selectSingleFloor(mentions: readonly Mention[]): number | null {
  const labeledMention = mentions.find(({label}) => label?.role === 'floor');
  if (labeledMention !== undefined) {
    return parseLevel(labeledMention.groups[0]);
  }
  const homeMentions = mentions
    .filter((mention) => !isJoinedToName(mention))
    .filter(
      ({text, textBefore, textAfter, phraseLabel}) =>
        !/層|^地下|^b/.test(text) &&
        (phraseLabel?.role !== 'parking' || phraseLabel.isFeature) &&
        !OTHER_FLOOR_PREFIX_PATTERN.test(textBefore) &&
        !OTHER_FLOOR_SUFFIX_PATTERN.test(textAfter),
    );
  return getOnlyValue(selectProminentMentions(homeMentions).map(({groups}) => parseLevel(groups[0])));
}

function parseLevel(text: string | undefined): number | null {
  return text === undefined ? null : getParsedValue(parseFloor(text));
}
