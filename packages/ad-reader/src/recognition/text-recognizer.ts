import type {RgbImage} from '../image/rgb-image.ts';
import {createSession} from '../onnx/create-session.ts';
import {sliceRegion, type TextRegion} from '../text-region.ts';
import {correctDigits} from './correct-digits.ts';
import {cropLine} from './crop-line.ts';
import {decodeFrames, type RecognizedCharacter} from './decode-frames.ts';
import {findFieldSpans, type Span} from './find-field-spans.ts';
import type {OutputLayer} from './output-layer.ts';
import {buildRecognizerModel} from './recognizer-model.ts';
import {replaceSpan} from './replace-span.ts';

export interface RecognizedLine {
  region: TextRegion;
  characters: RecognizedCharacter[];
}

export type RecognizeLine = (image: RgbImage, region: TextRegion) => Promise<RecognizedCharacter[]>;

/** `RecognizeLine` bound to one image. */
export type RecognizeRegion = (region: TextRegion) => Promise<RecognizedCharacter[]>;

/** Chinese text stays legible at this width, but a digit can get under two frames, and then 99 is read as 9. */
const CONDENSED_WIDTH_SCALE = 0.7;
const EXPANDED_WIDTH_SCALE = 1.15;
/** A line of one or two characters has no context to make up for condensing, and is cheap to read anyway. */
const MIN_CONDENSED_ASPECT_RATIO = 2;
/** Read on both sides of a span and discarded, relative to the line's height. */
const SPAN_MARGIN = 0.3;

/** CPU time is proportional to width, so each line is read condensed, and only its fields again expanded. */
export async function loadTextRecognizer(outputLayer: OutputLayer): Promise<RecognizeLine> {
  const runRecognizer = await createSession(await buildRecognizerModel(outputLayer));

  async function recognizeAtScale(
    image: RgbImage,
    region: TextRegion,
    widthScale: number,
  ): Promise<RecognizedCharacter[]> {
    const {probabilities} = await runRecognizer({x: cropLine(image, region, widthScale)});
    return decodeFrames(probabilities!.data as Float32Array, outputLayer.classTexts, region.width);
  }

  async function recognizeSpan(
    image: RgbImage,
    region: TextRegion,
    {startX, endX}: Span,
  ): Promise<RecognizedCharacter[]> {
    const cropStartX = Math.max(-region.width / 2, startX - SPAN_MARGIN * region.height);
    const cropEndX = Math.min(region.width / 2, endX + SPAN_MARGIN * region.height);
    const characters = await recognizeAtScale(image, sliceRegion(region, cropStartX, cropEndX), EXPANDED_WIDTH_SCALE);
    return characters
      .map((character) => ({...character, offsetX: character.offsetX + (cropStartX + cropEndX) / 2}))
      .filter(({offsetX}) => offsetX > startX && offsetX < endX);
  }

  return async (image, region) => {
    if (region.width < MIN_CONDENSED_ASPECT_RATIO * region.height) {
      return correctDigits(await recognizeAtScale(image, region, EXPANDED_WIDTH_SCALE), region);
    }
    let characters = await recognizeAtScale(image, region, CONDENSED_WIDTH_SCALE);
    for (const span of findFieldSpans(characters, region)) {
      characters = replaceSpan(characters, span, await recognizeSpan(image, region, span), region.height);
    }
    return correctDigits(characters, region);
  };
}
