import sharp, {type Sharp} from 'sharp';
import {decodeImage} from './decode-image.ts';

export const CHANNEL_COUNT = 3;

/** Row-major pixels with interleaved 8-bit red, green and blue. */
export interface RgbImage {
  data: Buffer;
  width: number;
  height: number;
}

/** Keeps 8 pt print on a photographed A4 sheet over 20 px high. */
const MAX_SHORT_EDGE_LENGTH = 2048;
const MAX_PIXEL_COUNT = 16_000_000;
const MIN_LIGHT_VALUE = 160;

export async function renderRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const {data, info} = await pipeline.toColorspace('srgb').removeAlpha().raw().toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
}

export function openRgbImage({data, width, height}: RgbImage): Sharp {
  return sharp(data, {raw: {width, height, channels: CHANNEL_COUNT}});
}

/** Returns the background that contrasts with the pixels that border on transparency, which are mostly text. */
async function chooseBackground(image: Sharp): Promise<string> {
  const thumbnail = image.clone().resize(256, 256, {fit: 'fill', kernel: 'nearest'});
  const pixels = await thumbnail.toColorspace('srgb').raw().toBuffer();
  let lightnessBalance = 0;
  let previousAlpha = 255;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const green = pixels[offset + 1]!;
    const alpha = pixels[offset + 3]!;
    lightnessBalance += (green - MIN_LIGHT_VALUE) * Math.max(0, alpha - previousAlpha);
    previousAlpha = alpha;
  }
  return lightnessBalance > 0 ? 'black' : 'white';
}

/** Decodes a JPEG, PNG or HEIC file at no more than the resolution that text recognition needs. */
export function decodeRgbImage(bytes: Buffer): Promise<RgbImage> {
  return decodeImage(bytes, async (image) => {
    const {autoOrient, format, hasAlpha} = await image.metadata();
    const {width, height} = autoOrient;
    const scale = Math.min(
      MAX_SHORT_EDGE_LENGTH / Math.min(width, height),
      Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    );
    if (hasAlpha) {
      // A decoded HEIC photo always has an alpha channel, and inspecting it would copy all of its pixels.
      image.flatten({background: format === 'png' ? await chooseBackground(image) : 'white'});
    }
    return renderRgbImage(scale < 1 ? image.resize({width: Math.ceil(width * scale)}) : image);
  });
}
