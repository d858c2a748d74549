import {CITIES} from '@viewing-notes/domain/geography/districts';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import {ASCII_CHARACTERS, CHINESE_CHARACTERS, SYMBOLS, TOPONYM_CHARACTERS} from './character-set.ts';
import type {SeededRandom} from './seeded-random.ts';

/** Rendered as a pictogram, which the recognizer learns to skip. */
export const ICON_PLACEHOLDER = '\ufffc';

export interface TextRun {
  text: string;
  /** Font size relative to the line's. */
  sizeScale?: number;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const LABELS = splitWords(`
  租金 月租 房租 售價 總價 開價 原價 特價 降價 價格 單價 每坪 坪數 權狀 權狀坪數 建坪 總建坪 建物登記 登記面積 使用坪數
  主建物 附屬建物 主+陽 室內 公設 公設比 共有部分 地坪 土地 車位 含車位 樓層 樓別 樓高 總樓層 所在樓層 地上 地下 共 約
  屋齡 屋齡 格局 型態 類型 現況 地址 位置 地點 座落 門牌 社區 管理費 押金 電費 水費 額外費用 自備款 貸款 月付 預算
  完工 建築完成日 謄本用途 朝向 編號 電話 門市 加盟店 公司地址 經紀人 實價登錄 成交 租補 售 租 建`);
const AD_WORDS = splitWords(`
  出租 出售 求租 租屋 買屋 售屋 預售 新成屋 中古屋 整層住家 獨立套房 分租套房 雅房 電梯大樓 華廈 公寓 透天厝 別墅 店面
  頂樓加蓋 頂層加蓋 頂加 非頂加 整棟 樓中樓 陽台 露臺 雨遮 坡道平面 機械車位 近捷運 火車站 商圈 學區 公園 市場 夜市
  可養寵物 可開伙 可短租 隨時可遷入 拎包入住 屋主直租 自售 仲介 服務費 採光佳 通風 邊間 景觀 全新裝潢 溫馨 精緻 優質
  稀有 生活機能 交通便利 冷氣 冰箱 洗衣機 熱水器 天然瓦斯 網路 第四台 沙發 衣櫃 雙人床 垃圾代收 歡迎預約看屋 聯絡
  房東 先生 小姐 不動產 房屋 有限公司 更新 瀏覽 收藏 分享 查看詳情 已讀 上午 下午 鋼筋混凝土 住宅區 民國 面議 含 無
  三房兩廳 兩房一廳 四房雙衛 一萬五 兩萬二千 九坪 十八坪 六樓 七樓 二個月 一年 平方公尺 衛浴 廚房 臥室 客廳`);
const UNITS = splitWords(`
  萬 萬 萬 萬 萬元 萬/坪 萬/月 億 千 元 元/月 元/月 /月 坪 坪 坪 坪 年 年 個月 樓 樓 層 F F K m² ㎡ % 公尺 分鐘 戶 人 起`);
const ROAD_STEMS = splitWords(`
  中山 中正 中華 中興 民生 民權 民族 忠孝 仁愛 信義 和平 復興 建國 敦化 光復 南京 長安 八德 羅斯福 重慶 承德 延平
  基隆 辛亥 木柵 成功 文化 自強 自由 博愛 四維 五權 三民 公園 環河 館前 林森 松江 新生 金山 健康 崇德 文心 青海
  漢口 學府 經國 勝利 裕誠 鼎山 凱旋 瑞隆 興隆 龍江 錦州 福德 廈門 寧夏 濟南 臨沂 麗水 溫州 潮州 歸綏 莊敬 莒光`);
const LATIN_WORDS = splitWords('LINE ID MRT https:// www. .com.tw rent sale house Wi-Fi TEL No. NT$ 4G 5G AI VR Park');
const SEPARATORS = [
  ' ',
  ' ',
  ' ',
  '  ',
  '  ',
  '\u3000',
  ' | ',
  '｜',
  ' / ',
  '/',
  ' · ',
  '，',
  '、',
  '。',
  '',
  '',
  '！',
];

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

function generateNumber({nextInteger, nextFloat, nextBoolean, pickItem}: SeededRandom): string {
  const amount = nextInteger(10, 999) * pickItem([1, 10, 100, 100]) + pickItem([0, 0, 8, 88, 99, nextInteger(0, 99)]);
  const text = pickItem([
    amount.toLocaleString('en'),
    amount.toLocaleString('en'),
    String(amount),
    String(nextInteger(1, 60)),
    nextFloat(0, 120).toFixed(1),
    nextFloat(0, 80).toFixed(2),
  ]);
  return nextBoolean(0.04) ? convertToFullWidth(text) : text;
}

function generateAddress({nextInteger, nextBoolean, pickItem}: SeededRandom): string {
  const includeSometimes = (probability: number, text: string): string => (nextBoolean(probability) ? text : '');
  const city = pickItem(nextBoolean(0.5) ? CITIES : CITIES.slice(0, 6));
  return [
    includeSometimes(0.5, city.name.replace('臺', pickItem('台台臺'))),
    pickItem(city.districts).name,
    pickItem(['', '', '', '-', '-', ' ', ' - ']),
    nextBoolean(0.5) ? pickItem(ROAD_STEMS) : pickItem(TOPONYM_CHARACTERS) + pickItem(TOPONYM_CHARACTERS),
    includeSometimes(0.35, pickItem('東西南北一二三一二三五六七八九十')),
    pickItem(['路', '路', '路', '街', '街', '大道']),
    includeSometimes(0.5, `${pickItem('一二三一二三四五六七123')}段`),
    includeSometimes(0.3, `${nextInteger(1, 500)}巷${includeSometimes(0.4, `${nextInteger(1, 40)}弄`)}`),
    includeSometimes(0.3, `${nextInteger(1, 300)}${includeSometimes(0.3, pickItem('之-') + nextInteger(1, 9))}號`),
  ].join('');
}

function generateNotation({nextInteger, pickItem}: SeededRandom): string {
  const slash = pickItem(['/', '/', '/', ' / ', '／']);
  const floorUnit = pickItem(['F', 'F', '樓', '']);
  const floor = pickItem([nextInteger(1, 5), nextInteger(1, 12), nextInteger(1, 29)]);
  const floors = `${floor}${floorUnit}${slash}${floor + nextInteger(0, 9)}${floorUnit}`;
  return pickItem([
    floors,
    floors,
    floors,
    `B${nextInteger(1, 3)}${slash}${floor}F`,
    `${floor}${pickItem('~-～')}${floor + nextInteger(1, 9)}${pickItem('F樓坪')}`,
    [nextInteger(1, 5), '房', nextInteger(0, 3), '廳', nextInteger(1, 3), '衛'].join(pickItem(['', '', ' '])),
    `09${nextInteger(10, 99)}-${nextInteger(100, 999)}-${nextInteger(100, 999)}`,
    `${nextInteger(1, 23)}:${nextInteger(10, 59)}`,
  ]);
}

function generatePhrase(random: SeededRandom): TextRun[] {
  const {nextInteger, nextFloat, nextBoolean, pickItem} = random;
  const word = pickItem(LABELS);
  const label = pickItem([word, `${word} `, `${word}：`, `${word}:`, `${word}: `, `【${word}】`]);
  const unit = {
    text: pickItem(['', '', ' ']) + pickItem(UNITS),
    sizeScale: nextBoolean(0.35) ? nextFloat(0.4, 0.8) : 1,
  };
  const quantity = [{text: pickItem(['$', 'NT$', ...times(12, () => '')]) + generateNumber(random)}, unit];
  const [openingBracket, closingBracket] = pickItem(['()', '()', '（）', '[]', '「」', '《》']);
  return pickItem([
    quantity,
    quantity,
    [{text: label}, ...quantity],
    [{text: label}, ...quantity],
    [{text: generateNotation(random)}],
    [{text: pickItem([label, '']) + generateNotation(random)}],
    [{text: generateAddress(random)}],
    [{text: generateAddress(random)}],
    [{text: pickItem([word, word, generateNumber(random), pickItem(UNITS)])}],
    [{text: pickItem(AD_WORDS) + pickItem(['', pickItem(AD_WORDS)])}],
    [{text: pickItem([openingBracket + pickItem(AD_WORDS) + closingBracket, pickItem(SYMBOLS) + pickItem(AD_WORDS)])}],
    [{text: pickItem([pickItem(LATIN_WORDS), times(nextInteger(2, 9), () => pickItem(ASCII_CHARACTERS)).join('')])}],
  ]);
}

/** Labels, numbers and addresses in the notations of ads, combined at random. */
export function generateAdLine(random: SeededRandom): TextRun[] {
  const icon = random.nextBoolean(0.15) ? [{text: ICON_PLACEHOLDER}] : [];
  const otherPhrases = times(random.pickItem([0, 0, 0, 1, 1, 2, 3]), () => [
    {text: random.pickItem(SEPARATORS)},
    ...generatePhrase(random),
  ]);
  return [...icon, ...generatePhrase(random), ...otherPhrases.flat()];
}

/** Every Chinese character in random order, so that no class depends on its context. */
export function generateShuffledLines(random: SeededRandom): TextRun[][] {
  return chunk(random.shuffleItems([...CHINESE_CHARACTERS, ...TOPONYM_CHARACTERS]), 24).flatMap((characters) => {
    const splitIndex = random.nextInteger(3, 12);
    const parts = [characters.slice(0, splitIndex), characters.slice(splitIndex)];
    return parts.filter((part) => part.length > 0).map((part) => [{text: part.join('')}]);
  });
}
