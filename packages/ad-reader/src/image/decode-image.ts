import sharp, {type Sharp} from 'sharp';
import {inspectImage, InvalidImageError} from './inspect-image.ts';

/** sharp's prebuilt libvips has no HEVC decoder. libheif applies the file's rotation itself. */
async function openHeic(bytes: Buffer): Promise<Sharp> {
  // Imported on first use, because loading the module compiles its WebAssembly.
  const {default: decodeHeic} = await import('heic-decode');
  const {data, width, height} = await decodeHeic({buffer: bytes});
  return sharp(data, {raw: {width, height, channels: 4}});
}

/**
 * Inspects `bytes` and passes the upright image to `renderOutput`, which runs the sharp pipeline and does nothing else:
 * its failure is reported as `image_corrupt`. Decoding HEIC blocks the calling thread for up to several seconds.
 */
export async function decodeImage<Output>(
  bytes: Buffer,
  renderOutput: (image: Sharp) => Promise<Output>,
): Promise<Output> {
  const {format} = await inspectImage(bytes);
  try {
    // Some phone cameras write JPEG files that decode completely but raise warnings.
    const image = format === 'heic' ? await openHeic(bytes) : sharp(bytes, {autoOrient: true, failOn: 'error'});
    return await renderOutput(image);
  } catch (cause) {
    throw new InvalidImageError('image_corrupt', `The ${format} data is truncated or corrupt`, {cause});
  }
}
