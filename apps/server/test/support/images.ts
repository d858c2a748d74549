import {readFileSync} from 'node:fs';
import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: 'blue'}});
}

/** A 400 x 300 JPEG with GPS tags whose left half is red. Its EXIF orientation turns that half to the top. */
export async function createRotatedPhoto() {
  return createImage(400, 300)
    .composite([{input: {create: {width: 200, height: 300, channels: 3, background: 'red'}}, left: 0, top: 0}])
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Make: 'Example Camera'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '25/1 2/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '121/1 32/1 0/1'},
    })
    .jpeg()
    .toBuffer();
}

/** The result of `createRotatedPhoto` converted with heif-enc, with the rotation as the `irot` property of HEIF. */
export function readHeicPhoto() {
  return readFileSync('apps/server/test/fixtures/rotated-photo.heic');
}
