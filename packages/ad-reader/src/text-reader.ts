import type {TextLine} from '@viewing-notes/domain/listing/listing-fields';
import type {RoadNames} from '@viewing-notes/domain/listing/extract-listing';
import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';
import {correctAddresses} from './address/correct-addresses.ts';
import {deskewRegion, type PageSkew} from './detection/page-skew.ts';
import {selectRegions} from './detection/select-regions.ts';
import {loadTextDetector} from './detection/text-detector.ts';
import {openRgbImage, renderRgbImage, type RgbImage} from './image/rgb-image.ts';
import {removeUncertainNumbers} from './recognition/correct-digits.ts';
import {correctLabels} from './recognition/correct-labels.ts';
import {joinCharacters} from './recognition/decode-frames.ts';
import {countConfidentCharacters, findRotation} from './recognition/find-rotation.ts';
import type {OutputLayer} from './recognition/output-layer.ts';
import {loadTextRecognizer, type RecognizedLine, type RecognizeRegion} from './recognition/text-recognizer.ts';
import {refineLines} from './refinement/refine-lines.ts';
import {getLineLength, isHorizontal} from './text-region.ts';

export type ReadTextLines = (image: RgbImage) => Promise<TextLine[]>;

interface Page {
  lines: RecognizedLine[];
  skew: PageSkew;
  recognizeRegion: RecognizeRegion;
}

/** A page is upright if confident characters fill this share of its lines. */
const MIN_UPRIGHT_COVERAGE = 0.4;
/** The rule of a table is read as a vertical bar, and its corner as an unpaired bracket. */
const LINE_BORDER_PATTERN = /^(?:[| ]|[[【「](?!.*[\]】」]))+|(?:[| ]|(?<![[【「].*)[\]】」])+$/g;

function isClearlyUpright(lines: RecognizedLine[]): boolean {
  const characterCapacity = sumBy(lines, ({region}) => getLineLength(region));
  const confidentCount = sumBy(lines, ({characters}) => countConfidentCharacters(characters));
  return confidentCount >= MIN_UPRIGHT_COVERAGE * characterCapacity;
}

function buildTextLines(lines: RecognizedLine[], skew: PageSkew, roadNames: RoadNames): TextLine[] {
  const readings = lines.map(({characters}) => correctLabels(removeUncertainNumbers(characters)));
  return correctAddresses(readings, roadNames)
    .map((characters, index) => ({
      text: joinCharacters(characters).replace(LINE_BORDER_PATTERN, ''),
      box: deskewRegion(lines[index]!.region, skew),
      confidence: meanBy(characters, 'probability'),
    }))
    .filter(({text}) => text !== '');
}

export async function loadTextReader(outputLayer: OutputLayer, roadNames: RoadNames): Promise<ReadTextLines> {
  const detectText = await loadTextDetector();
  const recognizeLine = await loadTextRecognizer(outputLayer);

  async function readPage(image: RgbImage): Promise<Page> {
    const recognizeRegion: RecognizeRegion = (region) => recognizeLine(image, region);
    const {regions, skew} = await detectText(image);
    const lines: RecognizedLine[] = [];
    for (const region of selectRegions(regions)) {
      lines.push({region, characters: isHorizontal(region) ? await recognizeRegion(region) : []});
    }
    return {lines, skew, recognizeRegion};
  }

  async function readUprightPage(image: RgbImage): Promise<Page> {
    const page = await readPage(image);
    const regions = page.lines.map(({region}) => region);
    const degrees = isClearlyUpright(page.lines) ? 0 : await findRotation(page.recognizeRegion, regions);
    return degrees === 0 ? page : readPage(await renderRgbImage(openRgbImage(image).rotate(degrees)));
  }

  return async (image) => {
    const {lines, skew, recognizeRegion} = await readUprightPage(image);
    return buildTextLines(await refineLines(recognizeRegion, lines), skew, roadNames);
  };
}
