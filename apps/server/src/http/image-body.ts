import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import {errorCodes} from 'fastify';
import * as z from 'zod';
import type {App} from './app-type.ts';
import {HttpError} from './http-error.ts';

const imageBodySchema = z
  .instanceof(Buffer<ArrayBufferLike>, {error: 'expected the bytes of an image'})
  .meta({type: 'string', format: 'binary'});

/** The part of a route schema that declares an image body. */
export const IMAGE_REQUEST_SCHEMA = {consumes: ['image/jpeg', 'image/png', 'image/heic'], body: imageBodySchema};

/**
 * Registers routes whose body is an image, as a Buffer. Content-Type is ignored, because pickers mislabel files;
 * `inspectImage` reads the format from the bytes.
 */
export function registerImageUploadRoutes(app: App, registerRoutes: (uploadScope: App) => void): void {
  app.register(async (uploadScope: App) => {
    uploadScope.removeAllContentTypeParsers();
    uploadScope.addContentTypeParser(
      '*',
      {parseAs: 'buffer', bodyLimit: MAX_IMAGE_BYTE_LENGTH},
      (_request, body, done) => done(null, body),
    );
    uploadScope.setErrorHandler((error) => {
      throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
        ? new HttpError('image_too_large', `The image exceeds maxByteLength ${MAX_IMAGE_BYTE_LENGTH}`)
        : error;
    });
    registerRoutes(uploadScope);
  });
}
