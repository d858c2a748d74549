import meanBy from 'lodash/meanBy.js';
import type {RgbImage} from '../image/rgb-image.ts';
import {createSession} from '../onnx/create-session.ts';
import type {TextRegion} from '../text-region.ts';
import {calculatePitch, correctDigits} from './correct-digits.ts';
import {cropLine} from './crop-line.ts';
import {decodeFrames, findMatches, type RecognizedCharacter} from './decode-frames.ts';
import type {OutputLayer} from './output-layer.ts';
import {buildRecognizerModel} from './recognizer-model.ts';

export interface RecognizedLine {
  region: TextRegion;
  characters: RecognizedCharacter[];
}

export type RecognizeLine = (image: RgbImage, region: TextRegion) => Promise<RecognizedCharacter[]>;

/** `RecognizeLine` bound to one image. */
export type RecognizeRegion = (region: TextRegion) => Promise<RecognizedCharacter[]>;

/** Most text is read as accurately at this width as at its own. */
const CONDENSED_WIDTH_SCALE = 0.78;
const EXPANDED_WIDTH_SCALE = 1.15;
const MIN_CERTAIN_PROBABILITY = 0.85;
/** A number with the characters around it, or the name of a district or road. */
const FIELD_TEXT_PATTERN = /\D?\d[\d,.]*\D?|.{1,3}[區鄉鎮路街道段]/g;
/** A line of one or two characters has no context to make up for condensing, and is cheap to read anyway. */
const MIN_CONDENSED_ASPECT_RATIO = 2;
/** Below this, a condensed digit has under two frames, and 00 can be read as 0. */
const MIN_CONDENSED_DIGIT_PITCH = 0.37;

/** Reads each line condensed, and again expanded if its digits are narrow or text that can be a field is uncertain. */
export async function loadTextRecognizer(outputLayer: OutputLayer): Promise<RecognizeLine> {
  const runRecognizer = await createSession(await buildRecognizerModel(outputLayer));

  async function recognizeAtScale(
    image: RgbImage,
    region: TextRegion,
    widthScale: number,
  ): Promise<RecognizedCharacter[]> {
    const {probabilities} = await runRecognizer({x: cropLine(image, region, widthScale)});
    return correctDigits(
      decodeFrames(probabilities!.data as Float32Array, outputLayer.classTexts, region.width),
      region,
    );
  }

  return async (image, region) => {
    if (region.width < MIN_CONDENSED_ASPECT_RATIO * region.height) {
      return recognizeAtScale(image, region, 1);
    }
    const condensed = await recognizeAtScale(image, region, CONDENSED_WIDTH_SCALE);
    if (
      findMatches(condensed, /\d{3,}/g).some((digits) => calculatePitch(digits, region) < MIN_CONDENSED_DIGIT_PITCH)
    ) {
      return recognizeAtScale(image, region, EXPANDED_WIDTH_SCALE);
    }
    if (
      findMatches(condensed, FIELD_TEXT_PATTERN)
        .flat()
        .every(({probability}) => probability >= MIN_CERTAIN_PROBABILITY)
    ) {
      return condensed;
    }
    const expanded = await recognizeAtScale(image, region, EXPANDED_WIDTH_SCALE);
    return meanBy(expanded, 'probability') >= meanBy(condensed, 'probability') ? expanded : condensed;
  };
}
