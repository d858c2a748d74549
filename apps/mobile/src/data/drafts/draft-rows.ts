import type {Database} from '../database/database.ts';
import type {Draft} from '../local-records.ts';

/** REPLACE assigns a new rowid, so the most recently written draft comes first. */
export function listDrafts(database: Database): Draft[] {
  const rows = database.selectRows<{draft_json: string}>('SELECT draft_json FROM drafts ORDER BY rowid DESC');
  return rows.map((row) => JSON.parse(row.draft_json));
}

export function readDraft(database: Database, noteId: string): Draft | null {
  const [row] = database.selectRows<{draft_json: string}>('SELECT draft_json FROM drafts WHERE note_id = ?', [noteId]);
  return row ? JSON.parse(row.draft_json) : null;
}

export function writeDraft(database: Database, draft: Omit<Draft, 'updatedAt'>): void {
  database.executeStatement('REPLACE INTO drafts (note_id, draft_json) VALUES (?, ?)', [
    draft.noteId,
    JSON.stringify({...draft, updatedAt: new Date().toISOString()}),
  ]);
}

export function deleteDraft(database: Database, noteId: string): void {
  database.executeStatement('DELETE FROM drafts WHERE note_id = ?', [noteId]);
}
