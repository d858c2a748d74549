import {vi} from 'vitest';

/** The timeout only ends a failing test, so it is far above any expected duration. */
export const POLLING_OPTIONS = {timeout: 90_000, interval: 100};

export function waitUntil(isConditionMet) {
  return vi.waitUntil(isConditionMet, POLLING_OPTIONS);
}

/** Waits until a query in the server's database is waiting for a lock. */
export function waitForBlockedQuery({runSql}) {
  const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => (await runSql(statement)).length > 0);
}
