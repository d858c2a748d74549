import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import type {Database} from '../database/database.ts';
import type {LocalNote, LocalPhoto} from '../local-records.ts';
import type {OutboxEntry} from '../outbox/outbox-entry.ts';
import {listAllEntries, listEntries} from '../outbox/outbox-rows.ts';
import {getPendingSaveCountChange} from '../saves/own-save-count.ts';
import {getChosenVisibility, readAllNotes, readNote, type NoteRecord} from './note-rows.ts';

const NOTE_ENTRY_KINDS = ['content', 'publish', 'unpublish', 'upload', 'save', 'save_removal'] as const;

export function getLocalNote(database: Database, noteId: string): LocalNote | null {
  const note = readNote(database, noteId);
  return note && toLocalNote(note, listEntries(database, noteId, NOTE_ENTRY_KINDS));
}

export function listLocalNotes(database: Database): LocalNote[] {
  const entriesByNoteId = groupBy(listAllEntries(database, NOTE_ENTRY_KINDS), 'recordId');
  return readAllNotes(database).map((note) => toLocalNote(note, entriesByNoteId[note.id] ?? []));
}

function toLocalNote(note: NoteRecord, noteAndSaveEntries: OutboxEntry[]): LocalNote {
  const [saveEntries, entries] = partition(noteAndSaveEntries, ({kind}) => kind === 'save' || kind === 'save_removal');
  const visibility = getChosenVisibility(note, entries);
  return {
    id: note.id,
    createdAt: note.createdAt,
    content: note.content,
    photos: note.content.photos.map((photo) => toLocalPhoto(photo, note, entries)),
    visibility,
    isStillPublic:
      visibility === 'private' && entries.some((entry) => entry.kind === 'unpublish' && entry.data.mayBePublic),
    isOnServer: note.serverState.revision > 0,
    isPending: entries.some(({rejection}) => rejection === null),
    rejection: entries.find(({kind, rejection}) => kind !== 'upload' && rejection !== null)?.rejection ?? null,
    saveCount: Math.max(0, note.serverState.saveCount + getPendingSaveCountChange(saveEntries)),
    ...pick(note.serverState, 'hidden', 'likeCount', 'commentCount', 'unreadCommentCount'),
  };
}

function toLocalPhoto(photo: PhotoReference, note: NoteRecord, entries: OutboxEntry[]): LocalPhoto {
  if (note.serverState.uploadedPhotoIds.includes(photo.id)) {
    return {...photo, uploadState: 'uploaded', failureCode: null};
  }
  const rejection = entries.find((entry) => entry.kind === 'upload' && entry.data.photoId === photo.id)?.rejection;
  return {...photo, uploadState: rejection ? 'failed' : 'pending', failureCode: rejection?.code ?? null};
}
