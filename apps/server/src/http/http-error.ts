import {type ErrorCode, type ErrorResponse, STATUS_BY_ERROR_CODE} from '@viewing-notes/domain/api/errors';
import type {OwnNote} from '@viewing-notes/domain/api/notes';
import type {Save} from '@viewing-notes/domain/api/saves';
import type {FieldErrors} from '@viewing-notes/domain/validation/field-errors';

interface HttpErrorOptions extends ErrorOptions {
  fieldErrors?: FieldErrors;
  /** The stored record that a `revision_conflict` response carries. */
  currentRecord?: {note: OwnNote} | {save: Save | null};
}

/** A failure that the API reports to its caller. `message` is sent, so it must not contain another user's data. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly responseBody: ErrorResponse;

  constructor(code: ErrorCode, message: string, {fieldErrors, currentRecord, ...errorOptions}: HttpErrorOptions = {}) {
    super(message, errorOptions);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.responseBody = {error: {code, message, fieldErrors}, ...currentRecord};
  }
}
