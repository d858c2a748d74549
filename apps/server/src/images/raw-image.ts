import {decodeImage} from '@viewing-notes/ad-reader/image/decode-image';
import sharp, {type Sharp} from 'sharp';

/** Upright 8-bit sRGB pixels without alpha. A file that is encoded from them has none of the upload's metadata. */
export interface RawImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function decodeRawImage(content: Buffer, maxEdgeLength: number): Promise<RawImage> {
  const {data, info} = await decodeImage(content, (image) =>
    image
      .resize(maxEdgeLength, maxEdgeLength, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .toColorspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true}),
  );
  return {pixels: data, width: info.width, height: info.height};
}

export function openRawImage({pixels, width, height}: RawImage): Sharp {
  return sharp(pixels, {raw: {width, height, channels: 3}});
}
