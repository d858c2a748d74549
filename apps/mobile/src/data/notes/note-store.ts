import type {NoteStore} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import type {Database} from '../database/database.ts';
import {deleteDraft} from '../drafts/draft-rows.ts';
import {clearRejection, deleteEntries, deleteEntry, findEntry, insertEntry} from '../outbox/outbox-rows.ts';
import {deleteSaveRow} from '../saves/save-rows.ts';
import {enqueueVisibility} from './enqueue-visibility.ts';
import {getLocalNote, listLocalNotes} from './local-notes.ts';
import {deleteNoteRows, mayExistOnServer, readNote, writeNote, type NoteRecord} from './note-rows.ts';
import {countMatchingNotes, listCities, listNoteIds} from './note-summary-rows.ts';
import {saveNote, setDecisionStatus} from './save-note.ts';

export function createNoteStore({database, photoFiles}: AccountContext, requestSync: () => void): NoteStore {
  function commitNoteChange<Result>(noteId: string, applyChange: () => Result): Result {
    const previousPhotos = readNote(database, noteId)?.content.photos ?? [];
    const result = database.runTransaction(applyChange);
    void photoFiles.deletePhotosIfUnlisted(previousPhotos.map(({id}) => id));
    requestSync();
    return result;
  }

  /** Sync may have removed the note while a screen still shows it. */
  function changeExistingNote(noteId: string, applyChange: (note: NoteRecord) => void): void {
    const note = readNote(database, noteId);
    if (note) {
      commitNoteChange(noteId, () => applyChange(note));
    }
  }

  return {
    listNoteIds: (query, limit) => listNoteIds(database, query, limit),
    countMatchingNotes: (query) => countMatchingNotes(database, query),
    listAllNotes: () => listLocalNotes(database),
    listCities: () => listCities(database),
    getNote: (noteId) => getLocalNote(database, noteId),
    saveNote: (save) => commitNoteChange(save.noteId, () => saveNote(database, save)),
    setVisibility: (noteId, visibility) =>
      changeExistingNote(noteId, (note) => {
        enqueueVisibility(database, note, visibility);
        writeNote(database, note);
      }),
    setDecisionStatus: (noteId, decisionStatus) =>
      changeExistingNote(noteId, (note) => setDecisionStatus(database, note, decisionStatus)),
    deleteNote: (noteId) => changeExistingNote(noteId, (note) => deleteNote(database, note)),
    retryNote: (noteId) => changeExistingNote(noteId, () => clearRejections(database, noteId)),
  };
}

function deleteNote(database: Database, note: NoteRecord): void {
  const noteId = note.id;
  if (mayExistOnServer(database, note)) {
    insertEntry(database, noteId, 'deletion', null);
  }
  deleteNoteRows(database, noteId);
  deleteDraft(database, noteId);
  deleteSaveRow(database, noteId);
  deleteEntries(database, noteId, ['save', 'save_removal']);
}

function clearRejections(database: Database, noteId: string): void {
  clearRejection(database, noteId, 'content');
  const publishEntry = findEntry(database, noteId, 'publish');
  if (publishEntry?.rejection) {
    deleteEntry(database, publishEntry.id);
  }
}
