import type {ErrorCode} from '@viewing-notes/domain/api/errors';
import {MAX_IMAGE_BYTE_LENGTH, MAX_IMAGE_PIXEL_COUNT} from '@viewing-notes/domain/api/images';
import sharp, {type Metadata} from 'sharp';

export type ImageFormat = 'jpeg' | 'png' | 'heic';
export type ImageErrorCode = Extract<ErrorCode, `image_${string}`>;

export interface ImageHeader {
  format: ImageFormat;
  width: number;
  height: number;
}

export class InvalidImageError extends Error {
  override readonly name = 'InvalidImageError';
  readonly code: ImageErrorCode;

  constructor(code: ImageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

const FILE_SIGNATURES: {format: ImageFormat; offset: number; signature: string}[] = [
  {format: 'jpeg', offset: 0, signature: '\xff\xd8\xff'},
  {format: 'png', offset: 0, signature: '\x89PNG'},
  {format: 'heic', offset: 4, signature: 'ftypheic'},
  {format: 'heic', offset: 4, signature: 'ftypheix'},
  {format: 'heic', offset: 4, signature: 'ftypmif1'},
];

/** Checks the signature before sharp sees the bytes, so that its SVG, TIFF and other parsers never run on uploads. */
function detectFormat(bytes: Buffer): ImageFormat {
  const match = FILE_SIGNATURES.find(
    ({offset, signature}) => bytes.toString('latin1', offset, offset + signature.length) === signature,
  );
  if (!match) {
    throw new InvalidImageError('image_unsupported_format', 'Image format is not JPEG, PNG or HEIC');
  }
  return match.format;
}

async function readMetadata(bytes: Buffer, format: ImageFormat): Promise<Metadata> {
  try {
    return await sharp(bytes, {limitInputPixels: false, failOn: 'error'}).metadata();
  } catch (cause) {
    throw new InvalidImageError('image_corrupt', `The ${format} header is truncated or corrupt`, {cause});
  }
}

/** Checks the format and size limits without decoding pixels. Throws `InvalidImageError`. */
export async function inspectImage(bytes: Buffer): Promise<ImageHeader> {
  if (bytes.byteLength > MAX_IMAGE_BYTE_LENGTH) {
    const message = `Image byteLength ${bytes.byteLength} exceeds the limit of ${MAX_IMAGE_BYTE_LENGTH}`;
    throw new InvalidImageError('image_too_large', message);
  }
  const format = detectFormat(bytes);
  const {width, height} = await readMetadata(bytes, format);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    const message = `Image size ${width} x ${height} exceeds the limit of ${MAX_IMAGE_PIXEL_COUNT} pixels`;
    throw new InvalidImageError('image_too_many_pixels', message);
  }
  return {format, width, height};
}
