import type {SaveWrite} from '@viewing-notes/domain/api/saves';
import type {ProfileUpdate} from '@viewing-notes/domain/api/users';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import type {Rejection} from '../local-records.ts';

/** The state of an edit that merges on conflict. The edited value itself is in the record's row. */
interface MergeableEdit<Value> {
  /** The server's revision that the row descends from; 0 creates the record. */
  baseRevision: number;
  baseValue: Value;
  /** The request that the server may have applied. It is resent unchanged until the server answers it. */
  sent: {mutationId: string; value: Value} | null;
}

export interface OutboxDataByKind {
  content: MergeableEdit<NoteContent>;
  /** `baseVisibilityRevision` is the revision that the user saw when choosing to publish. */
  publish: {baseVisibilityRevision: number; isSent: boolean};
  /** `mayBePublic` is false when, as far as this device knows, the server has the note as private. */
  unpublish: {baseVisibilityRevision: number; mutationId: string; mayBePublic: boolean};
  deletion: null;
  upload: {photoId: string};
  save: MergeableEdit<string>;
  /**
   * `baseRevision` is the revision of the memo that the user saw. `unansweredWrite` is resent first, so that a delayed
   * copy of it cannot recreate the save.
   */
  save_removal: {mutationId: string; baseRevision: number; unansweredWrite: SaveWrite | null};
  profile: ProfileUpdate;
}

export type OutboxKind = keyof OutboxDataByKind;

export const SWITCH_KINDS = ['publish', 'unpublish'] as const;

export type OutboxEntry<Kinds extends OutboxKind = OutboxKind> = {
  [Kind in Kinds]: {
    id: number;
    kind: Kind;
    /** A note ID, or the field name of a profile edit. */
    recordId: string;
    data: OutboxDataByKind[Kind];
    /** A rejected entry is not sent again until the user edits or retries it. */
    rejection: Rejection | null;
  };
}[Kinds];
