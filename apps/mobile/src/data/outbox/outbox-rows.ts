import type {Database} from '../database/database.ts';
import type {OutboxDataByKind, OutboxEntry, OutboxKind} from './outbox-entry.ts';

interface OutboxRow {
  id: number;
  kind: OutboxKind;
  record_id: string;
  data_json: string;
  rejection_json: string;
}

function parseEntry<Kind extends OutboxKind>(row: OutboxRow): OutboxEntry<Kind> {
  return {
    id: row.id,
    kind: row.kind as Kind,
    recordId: row.record_id,
    data: JSON.parse(row.data_json),
    rejection: JSON.parse(row.rejection_json),
  };
}

function parseEntries<Kind extends OutboxKind>(rows: OutboxRow[], kinds: readonly Kind[]): OutboxEntry<Kind>[] {
  return rows.filter((row) => kinds.some((kind) => kind === row.kind)).map((row) => parseEntry(row));
}

/** Returns null when the entry was deleted or replaced, as can happen during its request. */
export function getEntry<Kind extends OutboxKind>(database: Database, entryId: number): OutboxEntry<Kind> | null {
  const [row] = database.selectRows<OutboxRow>('SELECT * FROM outbox WHERE id = ?', [entryId]);
  return row ? parseEntry(row) : null;
}

export function listEntries<Kind extends OutboxKind>(
  database: Database,
  recordId: string,
  kinds: readonly Kind[],
): OutboxEntry<Kind>[] {
  return parseEntries(database.selectRows('SELECT * FROM outbox WHERE record_id = ? ORDER BY id', [recordId]), kinds);
}

export function listAllEntries<Kind extends OutboxKind>(
  database: Database,
  kinds: readonly Kind[],
): OutboxEntry<Kind>[] {
  return parseEntries(database.selectRows('SELECT * FROM outbox ORDER BY id'), kinds);
}

export function findEntry<Kind extends OutboxKind>(
  database: Database,
  recordId: string,
  kind: Kind,
): OutboxEntry<Kind> | null {
  return listEntries(database, recordId, [kind])[0] ?? null;
}

/** Oldest first, except that an entry that keeps failing moves behind the others. */
export function listSendableEntryIds(database: Database, kinds: readonly OutboxKind[]): number[] {
  const rows = database.selectRows<{id: number}>(
    `SELECT id FROM outbox WHERE kind IN (SELECT value FROM json_each(?)) AND rejection_json = 'null'
     ORDER BY failure_count, id`,
    [JSON.stringify(kinds)],
  );
  return rows.map(({id}) => id);
}

/** Counts each note, save and profile field once, however many entries it has. */
export function countPendingRecords(database: Database): number {
  const [row] = database.selectRows<{record_count: number}>(
    `SELECT count(*) AS record_count
     FROM (SELECT DISTINCT record_id, kind IN ('save', 'save_removal') FROM outbox)`,
  );
  return row?.record_count ?? 0;
}

export function insertEntry<Kind extends OutboxKind>(
  database: Database,
  recordId: string,
  kind: Kind,
  data: OutboxDataByKind[Kind],
): void {
  database.executeStatement('INSERT INTO outbox (record_id, kind, data_json) VALUES (?, ?, ?)', [
    recordId,
    kind,
    JSON.stringify(data),
  ]);
}

export function updateEntry(database: Database, {id, data, rejection}: OutboxEntry): void {
  database.executeStatement('UPDATE outbox SET data_json = ?, rejection_json = ? WHERE id = ?', [
    JSON.stringify(data),
    JSON.stringify(rejection),
    id,
  ]);
}

export function clearRejection(database: Database, recordId: string, kind: OutboxKind): void {
  database.executeStatement("UPDATE outbox SET rejection_json = 'null' WHERE record_id = ? AND kind = ?", [
    recordId,
    kind,
  ]);
}

export function incrementFailureCount(database: Database, entryId: number): void {
  database.executeStatement('UPDATE outbox SET failure_count = failure_count + 1 WHERE id = ?', [entryId]);
}

export function deleteEntry(database: Database, entryId: number): void {
  database.executeStatement('DELETE FROM outbox WHERE id = ?', [entryId]);
}

export function deleteEntries(database: Database, recordId: string, kinds: readonly OutboxKind[]): void {
  listEntries(database, recordId, kinds).forEach(({id}) => deleteEntry(database, id));
}
