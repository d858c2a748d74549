import * as z from 'zod';

/** The `response` of a route that sends a JPEG file. */
export const JPEG_RESPONSE = {
  200: {
    description: 'A JPEG image',
    content: {'image/jpeg': {schema: z.unknown().meta({type: 'string', format: 'binary'})}},
  },
};
