/** Limits of every uploaded image: photo, ad and avatar. */
export const MAX_IMAGE_BYTE_LENGTH = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 64_000_000;

/** Long edge of a stored photo, in pixels. */
export const MAX_PHOTO_EDGE_LENGTH = 2048;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
