import {listRedFlags, type RedFlagKey} from '@viewing-notes/domain/notes/checklists';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import type {Account} from '../../data/account.ts';

export interface ComparedNote {
  id: string;
  home: HomeDescription;
  coverPhotoId: string | undefined;
  /** Empty for another user's note, whose checklist is private. */
  redFlags: RedFlagKey[];
}

/** Reads an own or saved note. Returns null when it is no longer available. */
export function getComparedNote({notes, saves}: Account, noteId: string): ComparedNote | null {
  const ownContent = notes.getNote(noteId)?.content;
  const home = ownContent ?? saves.getSave(noteId)?.note;
  if (!home) {
    return null;
  }
  const redFlags = listRedFlags(home.dealType, ownContent?.privateDetails.checklistAnswers ?? {});
  return {id: noteId, home, coverPhotoId: home.photos[0]?.id, redFlags};
}
