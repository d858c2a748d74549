import {execFileSync} from 'node:child_process';
import sharp from 'sharp';
import type {SeededRandom} from './seeded-random.ts';

export interface Font {
  /** A comma-separated list of families, in order of preference. */
  families: string;
  weight: number;
}

/** The benchmark's held-out families (WenQuanYi Zen Hei, AR PL UMing, AR PL UKai) must never be added. */
const CHINESE_FONTS = [
  {family: 'Noto Sans CJK TC', weights: [300, 400, 400, 400, 500, 700, 700, 900]},
  {family: 'Noto Sans CJK SC', weights: [400, 700]},
  {family: 'Noto Sans CJK JP', weights: [400]},
  {family: 'Noto Serif CJK TC', weights: [400, 600, 900]},
  {family: 'WenQuanYi Micro Hei', weights: [400, 400]},
  {family: 'LXGW WenKai', weights: [400, 700]},
  {family: 'cwTeXHeiBold', weights: [500]},
  {family: 'cwTeXYen', weights: [500]},
  {family: 'cwTeXKai', weights: [500, 500]},
  {family: 'cwTeXMing', weights: [500]},
];
const LATIN_FAMILIES = ['Roboto', 'Inter', 'Liberation Sans', 'Liberation Serif'];
/** Named last in each list, so that a missing glyph never comes from a held-out family. */
const FALLBACK_FAMILY = 'Noto Sans CJK TC';

export const TRAINING_FAMILIES = [...CHINESE_FONTS.map(({family}) => family), ...LATIN_FAMILIES];

/** Fontconfig silently substitutes another font for a family that is not installed. */
export function findMissingFamilies(families: readonly string[]): string[] {
  const installedFamilies = execFileSync('fc-list', [':', 'family'], {encoding: 'utf8'}).split(/[,\n]/);
  return families.filter((family) => !installedFamilies.includes(family));
}

export function pickFonts({pickItem, nextBoolean}: SeededRandom): {chineseFont: Font; latinFont: Font} {
  const {family, weight} = pickItem(
    CHINESE_FONTS.flatMap(({family, weights}) => weights.map((weight) => ({family, weight}))),
  );
  const latinFamily = nextBoolean(0.7) ? pickItem(LATIN_FAMILIES) : family;
  return {
    chineseFont: {families: `${family},${FALLBACK_FAMILY}`, weight},
    latinFont: {families: `${latinFamily},${FALLBACK_FAMILY}`, weight},
  };
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns the advance width of `character` in em. */
export async function measureAdvance(character: string, {families, weight}: Font): Promise<number> {
  const fontSize = 100;
  async function measureInkWidth(text: string): Promise<number> {
    const markup = `<span font_family="${families}" weight="${weight}" size="${fontSize}pt">${escapeXml(text)}</span>`;
    return (await sharp({text: {text: markup, dpi: 72}}).metadata()).width;
  }
  return ((await measureInkWidth(`H${character}H`)) - (await measureInkWidth('HH'))) / fontSize;
}
