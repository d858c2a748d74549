import type {ResponseCache} from '../account.ts';
import type {Database} from '../database/database.ts';

/** Enough for the price reference of each of several hundred notes, and an Explore page for each filter. */
export const MAX_CACHED_RESPONSE_COUNT = 1000;

export function createResponseCache(database: Database): ResponseCache {
  function writeResponse(key: string, value: unknown): void {
    // REPLACE assigns a new rowid, so rowid order is write order.
    database.executeStatement('REPLACE INTO cached_responses (key, value_json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
    database.executeStatement(
      `DELETE FROM cached_responses
       WHERE rowid = (SELECT min(rowid) FROM cached_responses) AND (SELECT count(*) FROM cached_responses) > ?`,
      [MAX_CACHED_RESPONSE_COUNT],
    );
  }

  return {
    getResponse(key) {
      const [row] = database.selectRows<{value_json: string}>('SELECT value_json FROM cached_responses WHERE key = ?', [
        key,
      ]);
      return row && JSON.parse(row.value_json);
    },
    setResponse(key, value) {
      try {
        database.runTransaction(() => writeResponse(key, value));
      } catch {
        // A full disk or a closed account must not fail the request whose response was to be cached.
      }
    },
  };
}
