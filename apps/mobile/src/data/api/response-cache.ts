import type {ResponseCache} from '../account.ts';
import type {Database} from '../database/database.ts';

/** Enough for the price reference of each of several hundred notes, and an Explore page for each filter. */
export const MAX_CACHED_RESPONSE_COUNT = 1000;

export function createResponseCache(database: Database): ResponseCache {
  function readJson(key: string): string | undefined {
    const sql = 'SELECT value_json FROM cached_responses WHERE key = ?';
    return database.selectRows<{value_json: string}>(sql, [key])[0]?.value_json;
  }

  /** Runs outside `runTransaction`, so that caching a response makes no screen query again. */
  function writeJson(key: string, json: string): void {
    // REPLACE assigns a new rowid, so rowid order is write order.
    database.executeStatement('REPLACE INTO cached_responses (key, value_json) VALUES (?, ?)', [key, json]);
    database.executeStatement(
      `DELETE FROM cached_responses
       WHERE rowid = (SELECT min(rowid) FROM cached_responses) AND (SELECT count(*) FROM cached_responses) > ?`,
      [MAX_CACHED_RESPONSE_COUNT],
    );
  }

  return {
    getResponse(key) {
      const json = readJson(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    setResponse(key, value) {
      const json = JSON.stringify(value);
      try {
        if (json !== readJson(key)) {
          writeJson(key, json);
        }
      } catch {
        // A full disk or a closed account must not fail the request whose response was to be cached.
      }
    },
  };
}
