import type {EngagementCounts} from '@viewing-notes/domain/api/notes';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import type {Database} from '../database/database.ts';
import {SWITCH_KINDS, type OutboxEntry} from '../outbox/outbox-entry.ts';
import {deleteEntries, findEntry, listEntries} from '../outbox/outbox-rows.ts';
import {reconcileNotePhotos} from '../photos/note-photo-rows.ts';
import {writeNoteSummary} from './note-summary-rows.ts';

/** What the server last reported about a note, other than its content. */
export interface NoteServerState extends EngagementCounts {
  /** 0 until the server is known to have the note. */
  revision: number;
  visibility: Visibility;
  visibilityRevision: number;
  /** True while the visibility comes from the response to a switch, which may have overtaken a push or a pull. */
  isVisibilityFromSwitch: boolean;
  hidden: boolean;
  unreadCommentCount: number;
  photoIds: string[];
  uploadedPhotoIds: string[];
}

export const INITIAL_SERVER_STATE: NoteServerState = {
  revision: 0,
  visibility: 'private',
  visibilityRevision: 0,
  isVisibilityFromSwitch: false,
  hidden: false,
  likeCount: 0,
  saveCount: 0,
  commentCount: 0,
  unreadCommentCount: 0,
  photoIds: [],
  uploadedPhotoIds: [],
};

export interface NoteRecord {
  id: string;
  createdAt: string;
  /** Equals the server's content at `serverState.revision`, unless the note has a content entry in the outbox. */
  content: NoteContent;
  serverState: NoteServerState;
}

interface NoteRow {
  id: string;
  created_at: string;
  content_json: string;
  server_state_json: string;
}

function parseNote(row: NoteRow): NoteRecord {
  return {
    id: row.id,
    createdAt: row.created_at,
    content: JSON.parse(row.content_json),
    serverState: JSON.parse(row.server_state_json),
  };
}

export function readNote(database: Database, noteId: string): NoteRecord | null {
  const [row] = database.selectRows<NoteRow>('SELECT * FROM notes WHERE id = ?', [noteId]);
  return row ? parseNote(row) : null;
}

/** Newest first. */
export function readAllNotes(database: Database): NoteRecord[] {
  const rows = database.selectRows<NoteRow>(
    'SELECT notes.* FROM note_summaries JOIN notes ON id = note_id ORDER BY created_at_ms DESC, sequence DESC',
  );
  return rows.map(parseNote);
}

/** Also rewrites the rows that derive from the note, so call it after changing the note's visibility entries. */
export function writeNote(database: Database, note: NoteRecord): void {
  database.executeStatement(
    `INSERT INTO notes (id, created_at, content_json, server_state_json) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET content_json = excluded.content_json, server_state_json = excluded.server_state_json`,
    [note.id, note.createdAt, JSON.stringify(note.content), JSON.stringify(note.serverState)],
  );
  writeNoteSummary(database, note, getChosenVisibility(note, listEntries(database, note.id, SWITCH_KINDS)));
  reconcileNotePhotos(database, note);
}

/** Keeps a pending switch to private, which must not wait for the deletion to be sent. */
export function deleteNoteRows(database: Database, noteId: string): void {
  database.executeStatement('DELETE FROM notes WHERE id = ?', [noteId]);
  deleteEntries(database, noteId, ['content', 'publish', 'upload']);
}

export function getChosenVisibility(note: NoteRecord, entries: OutboxEntry[]): Visibility {
  const latestSwitch = entries
    .filter(({kind, rejection}) => kind === 'unpublish' || (kind === 'publish' && rejection === null))
    .at(-1);
  if (!latestSwitch) {
    return note.serverState.visibility;
  }
  return latestSwitch.kind === 'publish' ? 'public' : 'private';
}

/** True from the first attempt to send the note, since a request without a response may have been applied. */
export function mayExistOnServer(database: Database, note: NoteRecord): boolean {
  return note.serverState.revision > 0 || Boolean(findEntry(database, note.id, 'content')?.data.sent);
}
