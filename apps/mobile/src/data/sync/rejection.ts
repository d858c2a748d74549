import {STATUS_BY_ERROR_CODE} from '@viewing-notes/domain/api/errors';
import {ApiError, isTransientError} from '../api/api-errors.ts';
import type {Rejection} from '../local-records.ts';

/** For `catch`: returns an error that refuses the request itself, and rethrows one that a retry can outlast. */
export function returnRefusal(error: unknown): ApiError {
  if (error instanceof ApiError && !isTransientError(error) && error.status !== STATUS_BY_ERROR_CODE.unauthenticated) {
    return error;
  }
  throw error;
}

/** For `catch`: returns null when the server does not have the record, and rethrows any other error. */
export function ignoreMissingRecord(error: unknown): null {
  if (error instanceof ApiError && isMissingRecord(error)) {
    return null;
  }
  throw error;
}

export function toRejection({code, body}: ApiError): Rejection {
  return {code, fieldErrors: body.error.fieldErrors};
}

export function isMissingRecord({code}: ApiError): boolean {
  return code === 'not_found' || code === 'note_deleted';
}
