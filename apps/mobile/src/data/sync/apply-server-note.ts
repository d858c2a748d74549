import type {OwnNote} from '@viewing-notes/domain/api/notes';
import {homeDescriptionSchema, type NoteContent} from '@viewing-notes/domain/notes/note-content';
import pick from 'lodash/pick.js';
import type {Database} from '../database/database.ts';
import {saveDeletedNoteDraft} from '../drafts/recovery-drafts.ts';
import {deleteNoteRows, readNote, type NoteServerState} from '../notes/note-rows.ts';
import {listEntries} from '../outbox/outbox-rows.ts';

const DESCRIPTION_FIELDS = homeDescriptionSchema.keyof().options;

export function toNoteContent(serverNote: OwnNote): NoteContent {
  return {
    ...pick(serverNote, DESCRIPTION_FIELDS),
    photos: serverNote.photos.map(({id, isAdImage}) => ({id, isAdImage})),
    privateDetails: serverNote.privateDetails,
  };
}

export function toServerState(serverNote: OwnNote, previousState: NoteServerState): NoteServerState {
  // Without a concurrent switch, a lower revision means that the server was restored from a backup, and it applies.
  const isVisibilityStale =
    previousState.isVisibilityFromSwitch && serverNote.visibilityRevision < previousState.visibilityRevision;
  return {
    ...pick(serverNote, 'revision', 'hidden', 'likeCount', 'saveCount', 'commentCount', 'unreadCommentCount'),
    ...pick(isVisibilityStale ? previousState : serverNote, 'visibility', 'visibilityRevision'),
    isVisibilityFromSwitch: false,
    photoIds: serverNote.photos.map(({id}) => id),
    uploadedPhotoIds: serverNote.photos.filter(({uploadState}) => uploadState === 'uploaded').map(({id}) => id),
  };
}

/** Removes a note that another device deleted. Content or photos that the server never received become a draft. */
export function applyNoteTombstone(database: Database, noteId: string): void {
  const note = readNote(database, noteId);
  if (note && listEntries(database, noteId, ['content', 'upload']).length > 0) {
    saveDeletedNoteDraft(database, note.content);
  }
  deleteNoteRows(database, noteId);
}
