import type {EngagementCounts} from '@viewing-notes/domain/api/notes';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import type {Database} from '../database/database.ts';
import {deleteEntries, findEntry, listEntries} from '../outbox/outbox-rows.ts';
import {reconcileNotePhotos} from '../photos/note-photo-rows.ts';
import {writeNoteSummary} from './note-summary-rows.ts';

/** The outbox entries that belong to an existing note. */
export const NOTE_ENTRY_KINDS = ['content', 'publish', 'unpublish', 'upload'] as const;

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

export function readNote(database: Database, noteId: string): NoteRecord | null {
  const [row] = database.selectRows<{created_at: string; content_json: string; server_state_json: string}>(
    'SELECT created_at, content_json, server_state_json FROM notes WHERE id = ?',
    [noteId],
  );
  if (!row) {
    return null;
  }
  return {
    id: noteId,
    createdAt: row.created_at,
    content: JSON.parse(row.content_json),
    serverState: JSON.parse(row.server_state_json),
  };
}

/** Also rewrites the rows that derive from the note, so call it after changing the note's visibility entries. */
export function writeNote(database: Database, note: NoteRecord): void {
  database.executeStatement(
    `INSERT INTO notes (id, created_at, content_json, server_state_json) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET content_json = excluded.content_json, server_state_json = excluded.server_state_json`,
    [note.id, note.createdAt, JSON.stringify(note.content), JSON.stringify(note.serverState)],
  );
  writeNoteSummary(database, note, getChosenVisibility(database, note));
  reconcileNotePhotos(database, note);
}

/** Keeps a pending switch to private, which must not wait for the deletion to be sent. */
export function deleteNoteRows(database: Database, noteId: string): void {
  database.executeStatement('DELETE FROM notes WHERE id = ?', [noteId]);
  deleteEntries(database, noteId, ['content', 'publish', 'upload']);
}

export function getChosenVisibility(database: Database, note: NoteRecord): Visibility {
  const latestSwitch = listEntries(database, note.id, ['publish', 'unpublish'])
    .filter(({rejection}) => rejection === null)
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
