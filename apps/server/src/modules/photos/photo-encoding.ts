import type {PhotoSize} from '@viewing-notes/domain/api/images';
import {openRawImage, type RawImage} from '../../images/raw-image.ts';

const FULL_SIZE_QUALITY = 82;
const MAX_THUMBNAIL_BYTE_LENGTH = 40_000;

// 800 pixels fill a phone's width at twice the density. Detailed scenes take later entries to stay within the limit.
const THUMBNAIL_ENCODINGS = [
  {edgeLength: 800, quality: 66},
  {edgeLength: 720, quality: 52},
  {edgeLength: 640, quality: 42},
];
const SMALLEST_THUMBNAIL_ENCODING = {edgeLength: 520, quality: 38};

export async function encodePhoto(image: RawImage): Promise<Record<PhotoSize, Buffer>> {
  const [full, thumbnail] = await Promise.all([
    openRawImage(image).jpeg({quality: FULL_SIZE_QUALITY}).toBuffer(),
    encodeThumbnail(image),
  ]);
  return {full, thumbnail};
}

async function encodeThumbnail(image: RawImage): Promise<Buffer> {
  for (const encoding of THUMBNAIL_ENCODINGS) {
    const thumbnail = await encodeResizedJpeg(image, encoding);
    if (thumbnail.byteLength <= MAX_THUMBNAIL_BYTE_LENGTH) {
      return thumbnail;
    }
  }
  return encodeResizedJpeg(image, SMALLEST_THUMBNAIL_ENCODING);
}

function encodeResizedJpeg(
  image: RawImage,
  {edgeLength, quality}: {edgeLength: number; quality: number},
): Promise<Buffer> {
  return openRawImage(image)
    .resize(edgeLength, edgeLength, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality, mozjpeg: true})
    .toBuffer();
}
