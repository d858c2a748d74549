import {inspectImage} from '@viewing-notes/ad-reader/image/inspect-image';
import {importJobSchema} from '@viewing-notes/domain/api/imports';
import {idSchema} from '@viewing-notes/domain/validation/text-schemas';
import * as z from 'zod';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {IMAGE_REQUEST_SCHEMA, registerImageUploadRoutes} from '../../http/image-body.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {getImportImagePath} from '../../storage/storage-paths.ts';
import {runUserTransaction} from '../users/user-transaction.ts';
import {READ_IMPORT_JOB} from './import-jobs.ts';
import {
  countUnfinishedImports,
  getImport,
  insertImport,
  markImportAsReading,
  saveImportResult,
  type ImportKey,
} from './import-queries.ts';

const TRIAL_DECODE_EDGE_LENGTH = 256;
/** JPEG's EOI marker, and the type and checksum of PNG's IEND chunk. */
const END_MARKERS = {jpeg: Buffer.from('ffd9', 'hex'), png: Buffer.from('49454e44ae426082', 'hex')};

const importParamsSchema = z.object({jobId: idSchema});
const importSchema = {params: importParamsSchema, response: {200: importJobSchema}};

export function registerImportRoutes(app: App, services: Services): void {
  async function requireImportEnabled(): Promise<void> {
    if (!services.config.import_enabled) {
      throw new HttpError('import_disabled', 'import_enabled is false');
    }
  }

  registerImageUploadRoutes(app, (uploadScope) => {
    uploadScope.put(
      '/v1/imports/:jobId',
      {
        preValidation: requireImportEnabled,
        config: {rateLimit: RATE_LIMITS.import},
        schema: {summary: 'Upload an ad image and start reading it', ...IMAGE_REQUEST_SCHEMA, ...importSchema},
      },
      async ({params, userId, body}) => {
        const key = {id: params.jobId, userId};
        await validateImage(services, body);
        await startImport(services, key, body);
        return getImport(services.database, key);
      },
    );
  });

  app.get(
    '/v1/imports/:jobId',
    {preValidation: requireImportEnabled, schema: {summary: 'Get the state of an import', ...importSchema}},
    ({params, userId}) => getImport(services.database, {id: params.jobId, userId}),
  );

  app.delete(
    '/v1/imports/:jobId',
    {schema: {summary: 'Cancel an unfinished import', params: importParamsSchema, response: NO_CONTENT_RESPONSE}},
    async ({params, userId}, reply) => {
      const {id} = await getImport(services.database, {id: params.jobId, userId});
      await saveImportResult(services.database, id, {state: 'failed', error: 'cancelled'});
      return reply.code(204).send(null);
    },
  );
}

/**
 * Decoding competes with requests for the CPU, so this process decodes only a file that looks truncated. The job
 * reports any other corruption.
 */
async function validateImage({imageDecoder}: Services, image: Buffer): Promise<void> {
  const {format} = await inspectImage(image);
  if (format !== 'heic' && !image.subarray(-END_MARKERS[format].length).equals(END_MARKERS[format])) {
    await imageDecoder.decodeImage(image, TRIAL_DECODE_EDGE_LENGTH);
  }
}

async function startImport({database, storage, jobQueue}: Services, key: ImportKey, image: Buffer): Promise<void> {
  const imagePath = getImportImagePath(key.userId, key.id);
  // The row is committed before the file is written, so that a crash leaves no file that the cleanup cannot find.
  await runUserTransaction(database, key.userId, (transaction) => insertImport(transaction, key, imagePath));
  await runUserTransaction(database, key.userId, async (transaction) => {
    if (await markImportAsReading(transaction, key)) {
      await storage.writeFile(imagePath, image);
      // Every user's first import is read before any user's second, so that a burst delays only its sender.
      const priority = -(await countUnfinishedImports(transaction, key.userId));
      await jobQueue.enqueueJob(transaction, READ_IMPORT_JOB, {importId: key.id}, {priority});
    }
  });
}
