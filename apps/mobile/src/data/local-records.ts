import type {ErrorCode} from '@viewing-notes/domain/api/errors';
import type {EngagementCounts, PublicNote} from '@viewing-notes/domain/api/notes';
import type {CostSettings} from '@viewing-notes/domain/notes/cost-settings';
import type {NoteContent, PhotoReference} from '@viewing-notes/domain/notes/note-content';
import type {DealType, UploadState, Visibility} from '@viewing-notes/domain/notes/note-enums';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {FieldErrors} from '@viewing-notes/domain/validation/field-errors';

export interface LocalPhoto extends PhotoReference {
  uploadState: UploadState;
  /** Why the upload failed; null in the other states. */
  failureCode: ErrorCode | null;
}

/** The server's refusal of an outbox entry. A stale switch to public has the code `revision_conflict`. */
export interface Rejection {
  code: ErrorCode;
  fieldErrors?: FieldErrors;
}

export interface LocalNote extends EngagementCounts {
  id: string;
  content: NoteContent;
  /** `content.photos` with their upload states. */
  photos: LocalPhoto[];
  /** The visibility that the owner last chose. */
  visibility: Visibility;
  /** True from a switch to private until the server acknowledges it. */
  isStillPublic: boolean;
  /** False until the server has acknowledged the note's creation. */
  isOnServer: boolean;
  /** True while the note has outbox entries to send, photo uploads included. */
  isPending: boolean;
  rejection: Rejection | null;
  hidden: boolean;
  unreadCommentCount: number;
  createdAt: string;
}

export interface Draft {
  /** The note that saving the draft creates or updates. A note has at most one draft. */
  noteId: string;
  values: NoteFormValues;
  /** The note's content when editing began; null for a new note. */
  baseContent: NoteContent | null;
  /** Sync creates the drafts whose origin is not `editor`. */
  origin: 'editor' | 'conflict' | 'deleted_elsewhere';
  updatedAt: string;
}

export interface LocalSave {
  noteId: string;
  memo: string;
  createdAt: string;
  /** Another user's note as last seen. Null when it is unavailable, and for the user's own note. */
  note: PublicNote | null;
  isOwnNote: boolean;
  isPending: boolean;
  /** Why the memo is only on this device: its note is gone, or the merged text exceeds MAX_MEMO_LENGTH. */
  rejection: Rejection | null;
}

/** Settings that stay on the device. */
export interface Preferences {
  lastDealType: DealType;
  costSettings: CostSettings;
}
