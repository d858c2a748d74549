import {ApiError} from '../api/api-errors.ts';
import type {Database} from '../database/database.ts';
import type {OutboxEntry, OutboxKind} from '../outbox/outbox-entry.ts';
import {getEntry, incrementFailureCount, listSendableEntryIds} from '../outbox/outbox-rows.ts';
import {isReadyToPush} from './push-entry.ts';

/** This many error responses in one pass indicate an outage rather than a fault of single entries. */
const MAX_FAILED_ENTRY_COUNT = 3;

/** True for an error response that does not predict the outcome of other requests. */
export function isIsolatedFailure(error: unknown): error is ApiError {
  return error instanceof ApiError && error.retryAfterMs === null;
}

/**
 * Calls `pushEntry` on the entries of `kinds`, one at a time, until none is ready. If any call fails, it rejects
 * after trying as many of the other entries as is useful.
 */
export async function pushOutbox(
  database: Database,
  kinds: readonly OutboxKind[],
  pushEntry: (entry: OutboxEntry) => Promise<void>,
): Promise<void> {
  const errorsByEntryId = new Map<number, ApiError>();
  let hasPushed = true;
  // A push can unblock another entry, or leave a merged edit to send.
  while (hasPushed) {
    hasPushed = false;
    for (const entryId of listSendableEntryIds(database, kinds)) {
      const entry = getEntry(database, entryId);
      if (!entry || entry.rejection || errorsByEntryId.has(entryId) || !isReadyToPush(database, entry)) {
        continue;
      }
      try {
        await pushEntry(entry);
        hasPushed = true;
      } catch (error) {
        database.runTransaction(() => incrementFailureCount(database, entryId));
        if (!isIsolatedFailure(error) || errorsByEntryId.size + 1 === MAX_FAILED_ENTRY_COUNT) {
          throw error;
        }
        errorsByEntryId.set(entryId, error);
      }
    }
  }
  const [firstError] = errorsByEntryId.values();
  if (firstError) {
    throw firstError;
  }
}
