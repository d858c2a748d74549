import pick from 'lodash/pick.js';
import * as z from 'zod';
import {LISTING_FIELD_NAMES} from '../listing/listing-fields.ts';
import {homeDescriptionSchema} from '../notes/note-content.ts';
import {DEAL_TYPES} from '../notes/note-enums.ts';
import {idSchema} from '../validation/text-schemas.ts';

export const IMPORT_TIMEOUT_MS = 30_000;

const IMPORT_STATES = ['uploading', 'reading', 'done', 'failed'] as const;
const IMPORT_ERRORS = ['no_listing', 'timeout', 'cancelled', 'image_corrupt', 'reader_failed'] as const;

const listingFieldsSchema = z.object({
  ...pick(homeDescriptionSchema.shape, LISTING_FIELD_NAMES),
  dealType: z.enum(DEAL_TYPES).nullable(),
});

/** Response of PUT and GET /v1/imports/:jobId. */
export const importJobSchema = z.object({
  id: idSchema,
  state: z.enum(IMPORT_STATES),
  extracted: listingFieldsSchema.nullable(),
  error: z.enum(IMPORT_ERRORS).nullable(),
});

export type ImportJob = z.infer<typeof importJobSchema>;
