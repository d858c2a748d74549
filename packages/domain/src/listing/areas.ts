import {parseArea} from '../text/parse-number.ts';
import type {AdCell} from './ad-cells.ts';
import {findMentions, getParsedValue, isBound, type Mention} from './candidates.ts';
import {AREA_ROLES, type Label} from './labels.ts';
import {PRICE_PATTERN} from './main-listing.ts';

/** A number that may be the area of the home or of a part of it. */
export interface Area {
  mention: Mention;
  /** Ping, not rounded. */
  value: number;
  label: Label | undefined;
}

const ARABIC_NUMERAL = '\\d{1,5}(?:[,.]\\d{1,4}){0,2}';
// Two adjacent digits are an estimate, as in 七八坪, and the digit after 點 or 零 is a part of a longer numeral.
const CHINESE_NUMERAL =
  '(?<![一二兩三四五六七八九十廿卅百千零點])(?:[二三四五六七八九]?十[一二三四五六七八九]?|[一二兩三四五六七八九])(?=坪)';
// 35.2坪, 九坪, 66m2. The groups are the numeral and its optional unit.
const AREA_PATTERN = new RegExp(
  `(?<![\\d.li]|(?<![\\d,])\\d{1,3},)(${ARABIC_NUMERAL}|${CHINESE_NUMERAL})( ?(?:坪|m2|平方公尺|平方米|平米|ping))?`,
  'g',
);
// Ranges and lists describe several homes: 22~30坪, 26坪起, 28、35坪, 26/32/38坪.
const RANGE_START_PATTERN = /^ ?[~\-至到、] ?\d[\d.]{0,6} ?坪|^起/;
const LOWER_BOUND_PATTERN = /(?<![\d,./])([\d.]{1,6}) ?坪? ?[~\-至到] ?$/;
const LIST_END_PATTERN = /(?<![\d,])\d\d坪?、$|(?<![\d,])[2-9]\d ?([/|]) ?[2-9]\d ?\1 ?$/;
// A development lists its floor plans, as in 2房(28坪)、3房(42坪).
const FLOOR_PLANS_PATTERN = /房[ (]{0,2}[\d.~-]{1,9} ?坪[ )、,|/]{1,4}[正大小]?[\d二兩三四]房[ (]{0,2}[\d.~-]{1,9} ?坪/;
const FLOOR_PLAN_CELL_PATTERN = /^\D{0,2}[\d二兩三四]房 ?\d\d ?坪$/;
const OTHER_UNIT_PATTERN = /^ ?(?:[%萬元年個房廳衛米f]|樓(?![層別高])|[/~-]\d)/;
const OUTDOOR_SPACE_PATTERN = /^(?:超?大)?(?:露臺|庭院|中庭|基地)(?![宅戶景]| ?\d)/;
/** Slogans give the area of a site or a park, as in 800坪森林院落. */
const MAX_SLOGAN_HOME_AREA_PING = 250;

export function findAreas(cells: readonly AdCell[]): Area[] {
  return findMentions(removeFloorPlans(cells), AREA_PATTERN).flatMap((mention) => {
    const [numeral = '', unit] = mention.groups;
    const label = findAreaLabel(mention);
    const isRange = RANGE_START_PATTERN.test(mention.textAfter) || isRangeEnd(mention);
    if (isRange || isBound(mention) || (unit === undefined && !isAreaWithoutUnit(mention))) {
      return [];
    }
    const labelUnit = /m2|平方/.test(label?.text ?? '') ? 'm2' : '';
    // Homes have fewer than 1,000 ping, so a comma before one or two digits is a misread decimal point.
    const value = getParsedValue(parseArea(numeral.replace(/,(?=\d{1,2}$)/, '.') + (unit ?? labelUnit)));
    return value === null || (label === undefined && isOutdoorSpace(mention, value)) ? [] : [{mention, value, label}];
  });
}

/** Floor plans can also have a cell each. Unlike the cards of a list, they have no prices. */
function removeFloorPlans(cells: readonly AdCell[]): AdCell[] {
  const planCount = cells.filter(({text}) => FLOOR_PLAN_CELL_PATTERN.test(text)).length;
  const hasPlanCells = planCount > 1 && !cells.some(({text}) => PRICE_PATTERN.test(text));
  return cells.filter(
    ({text}) => !FLOOR_PLANS_PATTERN.test(text) && !(hasPlanCells && FLOOR_PLAN_CELL_PATTERN.test(text)),
  );
}

function isRangeEnd({text, textBefore}: Mention): boolean {
  const lowerBound = LOWER_BOUND_PATTERN.exec(textBefore)?.[1];
  return LIST_END_PATTERN.test(textBefore) || (lowerBound !== undefined && parseFloat(lowerBound) < parseFloat(text));
}

function isOutdoorSpace({textAfter}: Mention, areaPing: number): boolean {
  const isInSlogan = /^[\u3400-\u9FFF]{2}\D{0,10}$/.test(textAfter) && areaPing % 10 === 0;
  return OUTDOOR_SPACE_PATTERN.test(textAfter) || (isInSlogan && areaPing > MAX_SLOGAN_HOME_AREA_PING);
}

/** The name of a part can start the next item or describe the home, as in 8坪 陽臺, 8坪陽臺套房 and 8坪(陽臺另計). */
function findAreaLabel({label, trailingLabel, textAfter}: Mention): Label | undefined {
  const isNextItem = /^ [^(]|^陽臺(?:.{0,2}房|獨)|^\(..另/.test(textAfter) && trailingLabel?.role !== 'totalArea';
  return [label, isNextItem ? undefined : trailingLabel].find(
    (candidate) => candidate && AREA_ROLES.includes(candidate.role),
  );
}

/** `車位 1` and `陽臺 2` are counts, so the number of a part needs decimals or a label that says 坪 or 面積. */
function isAreaWithoutUnit({label, text, textAfter}: Mention): boolean {
  if (label === undefined || !AREA_ROLES.includes(label.role) || OTHER_UNIT_PATTERN.test(textAfter)) {
    return false;
  }
  return text.includes('.') || /坪|面積|權狀|大小|area|size|ping/.test(label.text);
}
