import memoize from 'lodash/memoize.js';
import times from 'lodash/times.js';
import sharp from 'sharp';
import {renderRgbImage, type RgbImage} from '../src/image/rgb-image.ts';
import type {TextRegion} from '../src/text-region.ts';
import {getGlyphLabel} from './character-set.ts';
import {escapeXml, measureAdvance, pickFonts} from './fonts.ts';
import type {SeededRandom} from './seeded-random.ts';
import {ICON_PLACEHOLDER, type TextRun} from './training-text.ts';

export interface CharacterLabel {
  text: string;
  /** In image pixels. */
  centerX: number;
}

export interface RenderedLine {
  image: RgbImage;
  region: TextRegion;
  labels: CharacterLabel[];
}

interface LineLayout {
  elements: string[];
  labels: CharacterLabel[];
  /** The x coordinate after the last glyph. */
  endX: number;
}

const MIN_LEGIBLE_PIXEL_SIZE = 11;

// SVG user units.
const FONT_SIZE = 100;
const MARGIN = 100;
const CANVAS_HEIGHT = 200;
const CENTER_Y = CANVAS_HEIGHT / 2;
const BASELINE_Y = CENTER_Y + 38;

/** House, map pin, clock, money bag, building, heart, check mark and train, each in a 100 x 100 box. */
const ICON_PATHS = [
  'M10 45L50 10L90 45V90H10ZM40 90V60H60V90',
  'M50 95L22 52A32 32 0 1 1 78 52ZM38 38a12 12 0 1 0 24 0a12 12 0 1 0 -24 0',
  'M8 50a42 42 0 1 0 84 0a42 42 0 1 0 -84 0M50 25V52L68 62',
  'M35 8H65L58 28Q98 60 85 90H15Q2 60 42 28ZM42 55H58V72H42Z',
  'M20 92V8H80V92ZM34 26H44V36H34ZM56 26H66V36H56ZM34 50H44V60H34ZM56 50H66V60H56Z',
  'M50 88L14 50A22 22 0 0 1 50 24A22 22 0 0 1 86 50Z',
  'M10 10H90V90H10ZM26 50L44 70L76 30L44 58Z',
  'M20 10H80V74H20ZM30 22H70V44H30ZM34 74L22 94M66 74L78 94',
];

const measureAdvanceOnce = memoize(measureAdvance, (character, font) => character + font.families + font.weight);

function pickColor({nextInteger, nextBoolean}: SeededRandom, minLightness: number, maxLightness: number): string {
  const saturation = nextBoolean(0.5) ? 0 : nextInteger(0, 90);
  return `hsl(${nextInteger(0, 359)},${saturation}%,${nextInteger(minLightness, maxLightness)}%)`;
}

function drawIcon(x: number, random: SeededRandom): string {
  const color = pickColor(random, 35, 65);
  const paint = random.nextBoolean(0.5) ? 'fill="none" stroke="currentColor"' : `fill="${color}" stroke="${color}"`;
  const transform = `translate(${x} ${CENTER_Y - FONT_SIZE / 2})`;
  return `<path d="${random.pickItem(ICON_PATHS)}" transform="${transform}" ${paint} stroke-width="7" fill-rule="evenodd"/>`;
}

/** Positions each Latin glyph separately, so that each label's position is known. Chinese glyphs share one width. */
async function layOutGlyphs(runs: TextRun[], random: SeededRandom): Promise<LineLayout> {
  const {chineseFont, latinFont} = pickFonts(random);
  const letterSpacing = random.nextBoolean(0.7) ? 0 : random.nextFloat(-3, 12);
  const layout: LineLayout = {elements: [], labels: [], endX: MARGIN};
  for (const {text, sizeScale = 1} of runs) {
    for (const [glyphs] of text.matchAll(/\p{Script=Han}+|./gu)) {
      if (glyphs === ICON_PLACEHOLDER) {
        layout.elements.push(drawIcon(layout.endX, random));
        layout.endX += FONT_SIZE * random.nextFloat(1.05, 1.6);
        continue;
      }
      const isLatin = glyphs <= '\xff';
      const font = isLatin ? latinFont : chineseFont;
      const fontSize = FONT_SIZE * sizeScale;
      const glyphAdvance = fontSize * (await measureAdvanceOnce(isLatin ? glyphs : '國', font)) + letterSpacing;
      const advance = glyphAdvance * glyphs.length;
      const position = `x="${layout.endX}" y="${BASELINE_Y}" letter-spacing="${letterSpacing}"`;
      const fontAttributes = `font-family="${font.families}" font-weight="${font.weight}" font-size="${fontSize}"`;
      layout.elements.push(`<text ${position} ${fontAttributes}>${escapeXml(glyphs)}</text>`);

      const label = getGlyphLabel(glyphs);
      const isRedundantSpace = label === ' ' && (layout.labels.at(-1)?.text ?? ' ') === ' ';
      for (const [index, character] of [...(isRedundantSpace ? '' : label)].entries()) {
        layout.labels.push({text: character, centerX: layout.endX + (advance * (index + 0.5)) / label.length});
      }
      layout.endX += advance;
    }
  }
  return layout;
}

/** Underlines, table rules, strike-through lines, and blots that resemble a photo behind the text. */
function drawClutter(endX: number, random: SeededRandom): string[] {
  const {nextFloat, nextBoolean, pickItem} = random;
  const blots = times(nextBoolean(0.15) ? 12 : 0, () => {
    const geometry = `cx="${nextFloat(0, endX)}" cy="${nextFloat(0, CANVAS_HEIGHT)}" rx="${nextFloat(5, 150)}" ry="${nextFloat(5, 90)}"`;
    return `<ellipse ${geometry} fill="${pickColor(random, 20, 80)}" opacity="0.25"/>`;
  });
  const ruleY = CENTER_Y + pickItem([nextFloat(-6, 10), nextFloat(46, 70), nextFloat(46, 70), nextFloat(-70, -55)]);
  const rule = `<path d="M${MARGIN} ${ruleY}H${endX}" stroke="currentColor" stroke-width="${nextFloat(2, 7)}"/>`;
  return nextBoolean(0.12) ? [...blots, rule] : blots;
}

/** Varies the margins and angle as the detector's output does. */
function pickRegion(endX: number, scale: number, {nextFloat}: SeededRandom): TextRegion {
  const left = MARGIN - nextFloat(2, 45);
  const right = endX + nextFloat(2, 45);
  return {
    centerX: (scale * (left + right)) / 2,
    centerY: scale * (CENTER_Y + nextFloat(-8, 8)),
    width: scale * (right - left),
    height: scale * FONT_SIZE * nextFloat(1.05, 1.55),
    angle: nextFloat(-12, 12) / (right - left),
  };
}

/** Renders one line with a random font, size, colors, blur and JPEG quality. */
export async function renderLine(runs: TextRun[], random: SeededRandom): Promise<RenderedLine> {
  const {nextFloat, nextInteger, nextBoolean, pickItem} = random;
  const {elements, labels, endX} = await layOutGlyphs(runs, random);
  const minSizeScale = Math.min(...runs.map(({sizeScale = 1}) => sizeScale));
  const pixelFontSize = Math.max(
    pickItem([nextInteger(12, 18), nextInteger(18, 28), nextInteger(28, 48)]),
    MIN_LEGIBLE_PIXEL_SIZE / minSizeScale,
  );
  const scale = pixelFontSize / FONT_SIZE;
  const colors = [pickColor(random, 0, 42), pickColor(random, 76, 100)];
  const [textColor, backgroundColor] = nextBoolean(0.72) ? colors : colors.toReversed();
  const svg = `<svg width="${Math.ceil((endX + MARGIN) * scale)}" height="${Math.ceil(CANVAS_HEIGHT * scale)}">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <g transform="scale(${scale})" color="${textColor}" fill="${textColor}">
      ${[...drawClutter(endX, random), ...elements].join('')}
    </g>
  </svg>`;
  const blurSigma = Math.max(0.3, pixelFontSize * nextFloat(0.015, 0.045));
  const jpeg = await sharp(Buffer.from(svg))
    .blur(nextBoolean(0.35) && {sigma: blurSigma, precision: 'float', minAmplitude: 0.02})
    .jpeg({quality: nextInteger(45, 100)})
    .toBuffer();
  return {
    image: await renderRgbImage(sharp(jpeg)),
    region: pickRegion(endX, scale, random),
    labels: labels.map(({text, centerX}) => ({text, centerX: centerX * scale})),
  };
}
