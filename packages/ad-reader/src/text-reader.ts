import type {TextLine} from '@viewing-notes/domain/listing/listing-fields';
import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';
import {correctAddresses} from './address/correct-addresses.ts';
import type {RoadNames} from './address/road-names.ts';
import {deskewRegion} from './detection/page-skew.ts';
import {loadTextDetector, type PageLayout} from './detection/text-detector.ts';
import {openRgbImage, renderRgbImage, type RgbImage} from './image/rgb-image.ts';
import {joinCharacters, type RecognizedCharacter} from './recognition/decode-frames.ts';
import {countConfidentCharacters, findRotation} from './recognition/find-rotation.ts';
import type {OutputLayer} from './recognition/output-layer.ts';
import {loadTextRecognizer} from './recognition/text-recognizer.ts';
import {isHorizontal} from './text-region.ts';

export type ReadTextLines = (image: RgbImage) => Promise<TextLine[]>;

interface Page extends PageLayout {
  /** The characters of each region. */
  readings: RecognizedCharacter[][];
}

const MIN_LINE_CONFIDENCE = 0.5;
/** A page is upright if confident characters fill this share of its lines. */
const MIN_UPRIGHT_COVERAGE = 0.4;

function isClearlyUpright({regions, readings}: Page): boolean {
  const characterCapacity = sumBy(regions, ({width, height}) => Math.max(width / height, height / width));
  return sumBy(readings, countConfidentCharacters) >= MIN_UPRIGHT_COVERAGE * characterCapacity;
}

function buildTextLines({regions, readings, skew}: Page, roadNames: RoadNames): TextLine[] {
  return correctAddresses(readings, roadNames)
    .map((characters, index) => ({
      text: joinCharacters(characters).trim(),
      box: deskewRegion(regions[index]!, skew),
      confidence: meanBy(characters, 'probability'),
    }))
    .filter(({text, confidence}) => text !== '' && confidence >= MIN_LINE_CONFIDENCE);
}

export async function loadTextReader(outputLayer: OutputLayer, roadNames: RoadNames): Promise<ReadTextLines> {
  const detectText = await loadTextDetector();
  const recognizeLine = await loadTextRecognizer(outputLayer);

  async function readPage(image: RgbImage): Promise<Page> {
    const layout = await detectText(image);
    const readings: RecognizedCharacter[][] = [];
    for (const region of layout.regions) {
      readings.push(isHorizontal(region) ? await recognizeLine(image, region) : []);
    }
    return {...layout, readings};
  }

  return async (image) => {
    const page = await readPage(image);
    const degrees = isClearlyUpright(page) ? 0 : await findRotation(recognizeLine, image, page.regions);
    const uprightPage =
      degrees === 0 ? page : await readPage(await renderRgbImage(openRgbImage(image).rotate(degrees)));
    return buildTextLines(uprightPage, roadNames);
  };
}
