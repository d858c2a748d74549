// The stored save count of an own note includes the owner's acknowledged save, and none of the outbox's changes to it.
import type {Database} from '../database/database.ts';
import {readNote, writeNote} from '../notes/note-rows.ts';
import type {OutboxEntry} from '../outbox/outbox-entry.ts';

/** What a note's outbox `entries` will add to its save count: -1, 0 or 1. */
export function getPendingSaveCountChange(entries: OutboxEntry[]): number {
  const isCreatingSave = entries.some(({kind, data}) => kind === 'save' && data.baseRevision === 0);
  const isRemovingSave = entries.some(({kind, data}) => kind === 'save_removal' && data.baseRevision > 0);
  return Number(isCreatingSave) - Number(isRemovingSave);
}

/** Keeps the count current from an acknowledgement until the next pull. Ignores another user's note. */
export function updateOwnSaveCount(
  database: Database,
  noteId: string,
  getSaveCount: (storedSaveCount: number) => number,
): void {
  const note = readNote(database, noteId);
  if (note) {
    const saveCount = getSaveCount(note.serverState.saveCount);
    writeNote(database, {...note, serverState: {...note.serverState, saveCount}});
  }
}
