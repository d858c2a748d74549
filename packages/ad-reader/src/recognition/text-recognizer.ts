import type {RgbImage} from '../image/rgb-image.ts';
import {createSession} from '../onnx/create-session.ts';
import type {TextRegion} from '../text-region.ts';
import {cropLine} from './crop-line.ts';
import {decodeFrames, type RecognizedCharacter} from './decode-frames.ts';
import type {OutputLayer} from './output-layer.ts';
import {buildRecognizerModel} from './recognizer-model.ts';

export interface RecognizedLine {
  region: TextRegion;
  characters: RecognizedCharacter[];
}

export type RecognizeLine = (image: RgbImage, region: TextRegion) => Promise<RecognizedCharacter[]>;

/** `RecognizeLine` bound to one image. */
export type RecognizeRegion = (region: TextRegion) => Promise<RecognizedCharacter[]>;

export async function loadTextRecognizer(outputLayer: OutputLayer): Promise<RecognizeLine> {
  const runRecognizer = await createSession(await buildRecognizerModel(outputLayer));
  return async (image, region) => {
    const {probabilities} = await runRecognizer({x: cropLine(image, region, 1)});
    return decodeFrames(probabilities!.data as Float32Array, outputLayer.classTexts, region.width);
  };
}
