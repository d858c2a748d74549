import type {Save} from '@viewing-notes/domain/api/saves';
import type {Database} from '../database/database.ts';

export function listSavedNoteIds(database: Database): string[] {
  const rows = database.selectRows<{note_id: string}>('SELECT note_id FROM saves ORDER BY created_at DESC, rowid DESC');
  return rows.map((row) => row.note_id);
}

export function countAvailableSaves(database: Database): number {
  const [row] = database.selectRows<{save_count: number}>(
    "SELECT count(*) AS save_count FROM saves WHERE note_json <> 'null' OR note_id IN (SELECT id FROM notes)",
  );
  return row?.save_count ?? 0;
}

/** `memo` is the local text. `revision` is the server's, and 0 until the server is known to have the save. */
export function readSave(database: Database, noteId: string): Save | null {
  const [row] = database.selectRows<{created_at: string; revision: number; memo: string; note_json: string}>(
    'SELECT created_at, revision, memo, note_json FROM saves WHERE note_id = ?',
    [noteId],
  );
  if (!row) {
    return null;
  }
  return {noteId, createdAt: row.created_at, revision: row.revision, memo: row.memo, note: JSON.parse(row.note_json)};
}

/** An existing row keeps its `createdAt`, so that the Saved list does not reorder while it syncs. */
export function writeSave(database: Database, {noteId, createdAt, revision, memo, note}: Save): void {
  database.executeStatement(
    `INSERT INTO saves (note_id, created_at, revision, memo, note_json) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (note_id) DO UPDATE
     SET revision = excluded.revision, memo = excluded.memo, note_json = excluded.note_json`,
    [noteId, createdAt, revision, memo, JSON.stringify(note)],
  );
}

export function deleteSaveRow(database: Database, noteId: string): void {
  database.executeStatement('DELETE FROM saves WHERE note_id = ?', [noteId]);
}
