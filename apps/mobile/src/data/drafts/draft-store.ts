import type {DraftStore} from '../account.ts';
import type {Database} from '../database/database.ts';
import {deleteDraft, listDrafts, readDraft, writeDraft} from './draft-rows.ts';
import {detachUnseenConflictDraft} from './recovery-drafts.ts';

export function createDraftStore(database: Database): DraftStore {
  return {
    listDrafts: () => listDrafts(database),
    getDraft: (noteId) => readDraft(database, noteId),
    saveDraft: (draft) =>
      database.runTransaction(() => {
        detachUnseenConflictDraft(database, draft.noteId, draft.baseContent);
        writeDraft(database, draft);
      }),
    deleteDraft: (noteId) => database.runTransaction(() => deleteDraft(database, noteId)),
  };
}
