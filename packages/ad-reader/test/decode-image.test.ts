import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import {readFile} from 'node:fs/promises';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {inspectImage} from '../src/image/inspect-image.ts';
import {decodeRgbImage} from '../src/image/rgb-image.ts';
import {renderAdImage} from './support/render-ad-image.ts';

const png = await renderAdImage();
const supportedImages = [
  {format: 'png', bytes: png},
  {format: 'jpeg', bytes: await sharp(png).jpeg().toBuffer()},
  {format: 'heic', bytes: await readFile(new URL('fixtures/sale-ad.heic', import.meta.url))},
];

function declarePngSize(width, height) {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

test.for(supportedImages)('reads the header of a $format file', async ({format, bytes}) => {
  expect(await inspectImage(bytes)).toEqual({format, width: 750, height: 500});
});

test.for(supportedImages)('refuses a $format file with a truncated header', async ({bytes}) => {
  await expect(inspectImage(bytes.subarray(0, 20))).rejects.toMatchObject({code: 'image_corrupt'});
});

test.for(supportedImages)('refuses a $format file with truncated pixel data', async ({bytes}) => {
  await expect(decodeRgbImage(bytes.subarray(0, bytes.length * 0.7))).rejects.toMatchObject({code: 'image_corrupt'});
});

test.for(['gif', 'webp', 'tiff', 'avif'])('refuses the %s format', async (format) => {
  const bytes = await sharp(png).resize(16).toFormat(format).toBuffer();

  await expect(inspectImage(bytes)).rejects.toMatchObject({code: 'image_unsupported_format'});
});

test.for(['', '%PDF-1.7', '<svg width="9" height="9"/>'])('refuses the content "%s"', async (content) => {
  await expect(inspectImage(Buffer.from(content))).rejects.toMatchObject({code: 'image_unsupported_format'});
});

test('accepts a file of exactly the byte limit', async () => {
  expect(await inspectImage(Buffer.concat([png], MAX_IMAGE_BYTE_LENGTH))).toMatchObject({format: 'png'});
});

test('refuses a file over the byte limit', async () => {
  await expect(inspectImage(Buffer.concat([png], MAX_IMAGE_BYTE_LENGTH + 1))).rejects.toMatchObject({
    code: 'image_too_large',
  });
});

test('refuses an image over the pixel limit from its header alone', async () => {
  await expect(inspectImage(declarePngSize(20_000, 20_000))).rejects.toMatchObject({
    code: 'image_too_many_pixels',
    message: expect.stringContaining('20000 x 20000'),
  });
});

test('applies the EXIF orientation', async () => {
  const bytes = await sharp(png).withMetadata({orientation: 6}).jpeg().toBuffer();

  expect(await decodeRgbImage(bytes)).toMatchObject({width: 500, height: 750});
});

test('reduces a large photo to a short edge of 2048 pixels', async () => {
  const {height} = await decodeRgbImage(await sharp(png).resize(3600).jpeg().toBuffer());

  expect(height).toBe(2048);
});
