import {formatChineseNumeral, parseNumeral} from '../text/numerals.ts';

/** For example 羅斯福路, 三段 and 283巷, or Roosevelt Rd., Sec. 3 and Ln. 283. */
export interface Street {
  road: string;
  section: string | null;
  lane: string | null;
}

const HAN = '[\\u3400-\\u9FFF]';
const ORDINAL = '(?:[一二三四五六七八九十]{1,3}|[1-9]\\d?)';
const DIRECTION = '[東西南北中]';

// A number before 路口 or 巷子 is a house number followed by directions.
const NOT_DIRECTIONS = '(?![口邊旁底尾角衝沖燈上子內裡弄道])';
const NUMBERED_ROAD_ENDING = `${DIRECTION}?${ORDINAL}${DIRECTION}?[路街]${NOT_DIRECTIONS}`;
const NAMED_LANE_ENDING = `(?<![零〇一二三四五六七八九十百千靜小暗死])巷${NOT_DIRECTIONS}`;
// The stem has at most three characters, so that a person's name or a number cannot pass as a part of the road.
const ROAD_STEM = `(?:(?![號号樓之弄巷段路街的])${HAN}){1,3}?`;
const ROAD = `${ROAD_STEM}(?:園區|工業區?)?(?:${NUMBERED_ROAD_ENDING}|${DIRECTION}?(?:大道|路|街)|${NAMED_LANE_ENDING})`;
const SECTION = '\\s?([1-9一二三四五六七八九])\\s?段';
const LANE = `\\s?(\\d{1,4}|[零〇一二三四五六七八九十百千]{1,7})\\s?巷${NOT_DIRECTIONS}`;
const VILLAGE = `${HAN}{2,3}?[村里](?!${HAN}?${DIRECTION}?${ORDINAL}?[路街巷](?!${HAN}?[路街]))\\s?`;
const NEIGHBORHOOD = '[\\d一二三四五六七八九十]{1,3}鄰\\s?';

const STREET_PATTERNS = [`${HAN}{2}[村里]\\s?(?=${HAN}{2,6}[路街])`, `(?:${VILLAGE})?(?:${NEIGHBORHOOD})?`].map(
  (prefix) => new RegExp(`^${prefix}(${ROAD})(?:${SECTION})?(?:${LANE})?`),
);
const COMMON_NOUN_PATTERN = /(?:網|走|道|線|管|電|迴|面|臨|大馬|^馬|速公|^鐵)路$|(?:逛|臨|商店|美食|老)街$|防火巷$/;

/** Parses the Chinese street at the start of normalized text, after an optional village (村, 里) and 鄰. */
export function parseLeadingStreet(text: string): {street: Street; length: number} | null {
  for (const pattern of STREET_PATTERNS) {
    const [matchedText, road, section, lane] = pattern.exec(text) ?? [];
    if (matchedText !== undefined && road !== undefined && !COMMON_NOUN_PATTERN.test(road)) {
      const street = {
        road: convertToChineseNumerals(road),
        section: section === undefined ? null : `${convertToChineseNumerals(section)}段`,
        lane: lane === undefined ? null : formatLane(lane),
      };
      return {street, length: matchedText.length};
    }
  }
  return null;
}

/** Joins the parts in the order of the street's language. */
export function formatStreet({road, section, lane}: Street): string {
  const parts = [road, section, lane].filter((part) => part !== null);
  return /^[a-z]/i.test(road) ? parts.reverse().join(', ') : parts.join('');
}

function convertToChineseNumerals(text: string): string {
  return text.replace(/\d{1,2}/, (digits) => formatChineseNumeral(Number(digits)));
}

function formatLane(numeral: string): string | null {
  const parsed = parseNumeral(numeral);
  return 'error' in parsed ? null : `${parsed.value}巷`;
}
