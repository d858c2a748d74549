import {formatChineseNumeral, parseNumeral} from '../text/numerals.ts';

/** For example 羅斯福路, 三段 and 283巷, or Roosevelt Rd., Sec. 3 and Ln. 283. */
export interface Street {
  road: string;
  section: string | null;
  lane: string | null;
}

const HAN = '[\\u3400-\\u9FFF]';
const NUMERAL = '[零〇一二兩三四五六七八九十廿卅百千]';
const ORDINAL = '(?:[一二三四五六七八九十]{1,3}|[1-9]\\d?)';
const DIRECTION = '[東西南北中]';

// A number before 路口 or 巷子 is a house number followed by directions.
const NOT_DIRECTIONS = '(?![口邊旁底尾角衝沖燈上子內裡弄道])';
const NUMBERED_ENDING = `${DIRECTION}?${ORDINAL}${DIRECTION}?[路街]${NOT_DIRECTIONS}`;
const PLAIN_ENDING = `${DIRECTION}?(?:大道|(?<!${NUMERAL})[路街])`;
const NAMED_LANE_ENDING = `(?<!${NUMERAL}|[靜小暗死])巷${NOT_DIRECTIONS}`;
const ENDING = `(?:園區|工業區?|山莊|新[村城]|站前|公園)?(?:${NUMBERED_ENDING}|${PLAIN_ENDING}|${NAMED_LANE_ENDING})`;
// Side streets can be named after their road, as in 同源路三街, and a few others have 路 in their name, as in 官路缺街.
const SIDE_STREET = `(?:(?<=路)(?:[一二三四五六七八九十]{1,2}|[中新橫缺])街${NOT_DIRECTIONS})?`;
// The stem is short, so that a person's name or a number before the road cannot pass as a part of it.
const STEM_CHARACTER = `(?:(?![號号樓之弄巷段路街的近靠鄰])${HAN})`;
const STEM = `(?:${STEM_CHARACTER}[路街]頭?|${STEM_CHARACTER}{1,2}?|(?!${NUMERAL})${STEM_CHARACTER}{3}|路${STEM_CHARACTER})`;
// Stems that count historical shares of land, as in 十四張路 and 九份子大道, and names that fit no rule.
const IRREGULAR_STEM =
  '(?:[二三六]?十[一三四六九]?|九)[張結股甲份佃][子仔]?(?=路|大道)|凱達格蘭|高雄大學|五谷王|十三行|三塊厝';
const ROAD = `(?:${IRREGULAR_STEM}|${STEM})${ENDING}${SIDE_STREET}`;
const SECTION = '\\s?([東西南北]?[1-9一二三四五六七八九])\\s?段';
const LANE = `\\s?(\\d{1,4}|${NUMERAL}{1,7})\\s?巷${NOT_DIRECTIONS}`;
const VILLAGE = `(?:${HAN}{2}|(?!${NUMERAL})${HAN}{3})[村里](?!${HAN}?${DIRECTION}?${ORDINAL}?[路街巷](?!${HAN}?[路街]))\\s?`;
const NEIGHBORHOOD = '[\\d一二三四五六七八九十]{1,3}鄰\\s?';

const STREET_PATTERNS = [`${HAN}{2}[村里]\\s?(?=${HAN}{2,6}[路街])`, `(?:${VILLAGE})?(?:${NEIGHBORHOOD})?`].map(
  (prefix) => new RegExp(`^${prefix}(${ROAD})(?:${SECTION})?(?:${LANE})?`),
);
const COMMON_NOUN_PATTERN = /(?:[網走臨]|^[道線管電馬鐵]|(?!馬卡)..道|大馬|速公)路$|(?:[逛臨]|商店|美食)街$|防火巷$/;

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
