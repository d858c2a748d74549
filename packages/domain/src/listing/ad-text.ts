import {normalizeText} from '../text/normalize-text.ts';

// Each pair is a Simplified or variant character and its Traditional form. Characters that are also correct in
// Traditional names, such as 里, 后, 庄 and 朴, are absent on purpose.
const VARIANT_PAIRS =
  '万萬 亿億 价價 总總 单單 权權 状狀 楼樓 层層 龄齡 厅廳 卫衛 衞衛 车車 费費 区區 乡鄉 镇鎮 县縣 号號 积積 数數 ' +
  '属屬 阳陽 设設 记記 录錄 实實 约約 顶頂 盖蓋 电電 华華 厦廈 独獨 别別 个個 间間 门門 预預 贷貸 备備 额額 补補 ' +
  '东東 内內 兴興 义義 桥橋 园園 龙龍 凤鳳 丰豐 湾灣 复復 国國 庆慶 罗羅 长長 宁寧 乐樂 树樹 头頭 荣榮 学學 ' +
  '芦蘆 坜壢 龟龜 杨楊 莺鶯 峡峽 云雲 兰蘭 莲蓮 营營 冈岡 观觀 关關 业業 爱愛 开開 买買 卖賣 户戶 机機 荐薦';
const TRADITIONAL_CHARACTERS = new Map(VARIANT_PAIRS.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]));
const VARIANT_PATTERN = new RegExp(`[${[...TRADITIONAL_CHARACTERS.keys()].join('')}]`, 'g');

/** Stands in for a phone number, so that its digits cannot be read as an amount. */
export const PHONE_NUMBER_MARK = '☎';

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Emoji, arrows, bullets and Markdown emphasis.
  [/[\uD800-\uDFFF\u2190-\u21FF\u2500-\u27BF\u2B00-\u2BFF*_]/g, ' '],
  [/[−–—‐]/g, '-'],
  [/[-=]>/g, ' '],
  [/[〜∼]/g, '~'],
  // A middle dot separates items, unless it is the decimal point of an area.
  [/[丨·・•‧](?!\d{1,2}坪)|(?<=\D|^|[\d,]\d{3})[丨·・•‧]/g, '|'],
  [/[·・•‧]/g, '.'],
  [/\s+/g, ' '],
  // The host of a link tells the deal type; its path holds only IDs.
  [/(https?:\/\/[\w.-]{1,80})[!-~]{0,2000}/g, '$1'],
  [/(?<![\d,.])(?:09\d{2}[- ]?\d{3}[- ]?\d{3}|\(?0[2-8]\d?\)?[- ]?\d{3,4}[- ]?\d{4})(?!\d)/g, PHONE_NUMBER_MARK],
  // Dates and times of day.
  [/(?<![\d,.])\d{2,4}([/.-])[01]?\d\1[0-3]?\d(?![\d坪房])|(?<![\d,.])[0-2]?\d:[0-5]\d(?![\d,.坪])/g, ' '],
  // A divider between two items, read as a letter.
  [/(?<=[坪房衛家區樓寓廈年段路街F]) ?[lI] ?(?=[\d$])(?!\d?,\d{3})/g, '|'],
  // Letters that a recognizer confuses with digits, and spaces that it inserts in numbers.
  [/(?<=\d[\d,.Oo]{0,8})[Oo](?![a-np-z]{2})/g, '0'],
  [/(?<=\d[,.]?)[lI](?=[\d,.坪萬F樓])|(?<![A-Za-z])[lI](?=\d{0,2},\d{3}|F\/)|(?<=\bB|\/)[lI](?=\d?[F/樓])/g, '1'],
  [/(?<=(?<![\d,./])\d{1,3}),[ ,](?=\d{3}(?!\d))/g, ','],
  [/(?<=[^\d.]\d|\d\d) ?\. (?=\d{1,3} ?[坪年萬])/g, '.'],
  [/(?<=\d ?)[圷呯抨評秤枰]|(?<=\d\.\d{1,3})平(?![方米面車])/g, '坪'],
  // A struck-through price that lost its first digit.
  [/^\D?,\d{3} ?萬/g, ''],
  // Other misreadings of blurred print.
  [/(?<!梧)棲(?=[層別高])|(?<=\d ?)棲|^棲$/g, '樓'],
  [/(?<=\d ?|^)禺/g, '萬'],
  [/(?<=屋齡: ?[\d.]{1,4} ?)坪/g, '年'],
  [/(?<=(?<![\d/])\d{1,2}),(?=\d ?年)/g, '.'],
  [/(?<=^\d{1,2})\.$/g, ''],
  // An area without a unit that ran into the next item, as in 28.153房 and 28.1510/15樓.
  [/(?<=\d\.\d{1,2})(?=[1-9]房)|(?<=\d\.\d\d)(?=[1-9]\d?(?:~\d{1,2})?[F樓]?\/\d)/g, ' '],
  // 廳 has so many strokes that small text loses it.
  [/(?<=(?<!\d)\d房\d)(?!室)[\u3400-\u9FFF]?(?=\d衛)/g, '廳'],
  // 頂層加蓋 with one misread character.
  [/頂(?:[^樓層]加蓋|[樓層]加[^蓋](?=\/))/g, '頂層加蓋'],
  // A basement written as 樓層 -1, or as 地下室/5樓.
  [/(?<=樓[層別][ :]{1,2})-(?=[1-5])/g, 'B'],
  [/地下室(?= ?\/ ?\d{1,2} ?[Ff樓])/g, 'B1'],
  // A middle dot or an ellipsis before a number is no decimal point.
  [/(?<=[F\u3400-\u9FFF])\.{1,6}(?=\d)/g, ' '],
  // An underline fills the space between a name and its floor, and is read as a dot.
  [/(?<=(?![天墅厝樓層共])[A-Za-z\u3400-\u9FFF]\d{0,4})\.(?=\d{1,2}F)/g, ' '],
  // 一 has so little ink that a space is read before it.
  [/(?<=[\u3400-\u9FFF]) (?=一[路街段])/g, ''],
  // 建坪 also serves as a unit.
  [/(?<=\d) ?建坪(?![ :數約]{0,3}\d)/g, '坪(建坪)'],
  // Justified labels, such as 屋 齡 and 管 理 費.
  [/(?<=(?:^|[^\u3400-\u9FFF])(?<!\d ?)[\u3400-\u9FFF]) (?=[\u3400-\u9FFF](?:$|[^\u3400-\u9FFF]))/g, ''],
  // Of all upper bounds, only one year tells the age.
  [/(?<=屋齡[ :]{0,2}|^)[1一] ?年以?內(?![\u3400-\u9FFF])|(?<=屋齡[ :約]{0,3})半年/g, '未滿1年'],
  // 8年5月 is a period, whereas 85年5月 is a date of the ROC calendar.
  [/(?<=(?:^|屋齡[ :約]{0,3})[1-4]?\d ?年 ?\d{1,2} ?)月(?! ?\d{1,2} ?日)/g, '個月'],
];

/** Returns one line of an ad in lowercase Traditional Chinese, without numbers that never describe a home. */
export function normalizeAdText(text: string): string {
  let result = normalizeText(text).replace(
    VARIANT_PATTERN,
    (variant) => TRADITIONAL_CHARACTERS.get(variant) ?? variant,
  );
  for (const [pattern, replacement] of REPLACEMENTS) {
    result = result.replace(pattern, replacement);
  }
  return result.trim().toLowerCase();
}
