import {correctWords} from './correct-words.ts';
import type {RecognizedCharacter} from './decode-frames.ts';

const MIN_LABEL_PROBABILITY = 0.01;
const LABEL_WORDS = new Set(
  [
    '總價 售價 開價 原價 單價 價格 租金 押金 管理費',
    '權狀 登記 面積 坪數 建坪 建物 主建 附屬 室內 公設 陽臺 車位 土地 地坪',
    '樓層 樓別 樓高 地上 地下 屋齡 地址 位置 座落',
  ].flatMap((words) => words.split(' ')),
);

/** Restores labels such as 權狀面積, whose dense characters blur in a photographed sheet. */
export function correctLabels(line: RecognizedCharacter[]): RecognizedCharacter[] {
  return correctWords(line, LABEL_WORDS, MIN_LABEL_PROBABILITY);
}
