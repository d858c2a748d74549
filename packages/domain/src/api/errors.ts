import * as z from 'zod';
import {fieldErrorsSchema} from '../validation/field-errors.ts';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  blocked_term: 400,
  image_corrupt: 400,
  unauthenticated: 401,
  account_deleted: 401,
  forbidden: 403,
  account_suspended: 403,
  import_disabled: 403,
  not_found: 404,
  revision_conflict: 409,
  duplicate_comment: 409,
  /** The owner wrote to a tombstone. Other callers get `not_found`. */
  note_deleted: 410,
  payload_too_large: 413,
  image_too_large: 413,
  image_too_many_pixels: 413,
  image_unsupported_format: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fieldErrors: fieldErrorsSchema.optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
