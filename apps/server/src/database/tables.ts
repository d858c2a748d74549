import type {ImportJob} from '@viewing-notes/domain/api/imports';
import type {OwnPhoto, PublicNote} from '@viewing-notes/domain/api/notes';
import type {ReportWrite} from '@viewing-notes/domain/api/reports';
import type {Change} from '@viewing-notes/domain/api/changes';
import type {AuthProvider} from '@viewing-notes/domain/api/users';
import type {Location} from '@viewing-notes/domain/geography/location';
import type {HomeDescription, PrivateDetails} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import type {Generated, GeneratedAlways, JSONColumnType} from 'kysely';
import type {PriceTransaction} from '../modules/prices/price-transaction.ts';

interface UsersTable {
  id: Generated<string>;
  authProvider: AuthProvider;
  /** Null once the account is deleted, so that the same identity can start a new account. */
  providerSubject: string | null;
  /** Used for the deletion confirmation only. */
  email: string | null;
  displayName: Generated<string>;
  isDisplayNameConfirmed: Generated<boolean>;
  avatarVersion: string | null;
  defaultVisibility: Generated<Visibility>;
  createdAt: Generated<Date>;
  suspendedAt: Date | null;
  deletedAt: Date | null;
  /** Neither suspended nor deleted. A trigger copies it to the user's notes and comments. */
  isActive: GeneratedAlways<boolean>;
}

interface SessionsTable {
  tokenHash: Buffer;
  /** Null once the account is deleted; the token then gets 401 `account_deleted`. */
  userId: string | null;
  lastUsedAt: Generated<Date>;
}

interface AppleRefreshTokensTable {
  userId: string;
  clientId: string;
  encryptedToken: string;
}

export interface NotesTable extends HomeDescription {
  id: string;
  ownerId: string;
  /** Written as JSON text, because pg would encode an array as a PostgreSQL array. */
  photos: JSONColumnType<OwnPhoto[]>;
  privateDetails: PrivateDetails;
  overallScore: number;
  publicAddress: string | null;
  publicLocation: Location | null;
  publicPhotos: GeneratedAlways<PublicNote['photos']>;
  complexKey: string | null;
  revision: Generated<number>;
  visibility: Generated<Visibility>;
  visibilityRevision: Generated<number>;
  publishedAt: Date | null;
  hidden: Generated<boolean>;
  isOwnerActive: Generated<boolean>;
  /** Public, not hidden, and owned by an active user. */
  isListed: GeneratedAlways<boolean>;
  /** Triggers maintain the three counters and `popularity`. */
  likeCount: GeneratedAlways<number>;
  saveCount: GeneratedAlways<number>;
  commentCount: GeneratedAlways<number>;
  popularity: Generated<number>;
  lastReadCommentNumber: Generated<number>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
}

interface NoteMutationsTable {
  noteId: string;
  mutationId: string;
}

interface NoteTombstonesTable {
  noteId: string;
  userId: string;
  /** False when the deletion arrived before the note's first write. */
  wasStored: boolean;
}

interface LikesTable {
  noteId: string;
  userId: string;
  createdAt: Generated<Date>;
}

interface SavesTable {
  userId: string;
  noteId: string;
  memo: string;
  revision: number;
  createdAt: Generated<Date>;
}

/** Outlives the save, so that a replay cannot restore a removed save or remove a later one. */
interface SaveMutationsTable {
  userId: string;
  noteId: string;
  mutationId: string;
}

interface CommentsTable {
  id: string;
  noteId: string;
  authorId: string;
  text: string;
  /** Assigned under the note's row lock, so within one note it follows commit order. */
  commentNumber: GeneratedAlways<number>;
  hidden: Generated<boolean>;
  isAuthorActive: Generated<boolean>;
  /** Not hidden, and written by an active user. */
  isListed: GeneratedAlways<boolean>;
  createdAt: Generated<Date>;
}

interface CommentTombstonesTable {
  commentId: string;
  noteId: string;
}

interface ReportsTable {
  id: string;
  reporterId: string;
  noteId: string;
  commentId: string | null;
  targetType: GeneratedAlways<ReportWrite['targetType']>;
  targetId: GeneratedAlways<string>;
  reason: string;
  createdAt: Generated<Date>;
  resolvedAt: Date | null;
}

interface BlocksTable {
  blockerId: string;
  blockedId: string;
  createdAt: Generated<Date>;
}

interface BlockedTermsTable {
  term: string;
}

interface ImportJobsTable {
  id: string;
  userId: string;
  imagePath: string;
  state: ImportJob['state'];
  extracted: ImportJob['extracted'];
  error: ImportJob['error'];
  deadlineAt: Date;
  createdAt: Generated<Date>;
}

interface ChangeCountersTable {
  userId: string;
  lastChangeNumber: number;
}

/** One row for each record that a user syncs, with the number of its latest change. Written by triggers only. */
interface ChangesTable {
  userId: string;
  recordType: Change['type'];
  recordId: string;
  changeNumber: number;
}

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  appleRefreshTokens: AppleRefreshTokensTable;
  notes: NotesTable;
  noteMutations: NoteMutationsTable;
  noteTombstones: NoteTombstonesTable;
  likes: LikesTable;
  saves: SavesTable;
  saveMutations: SaveMutationsTable;
  comments: CommentsTable;
  commentTombstones: CommentTombstonesTable;
  reports: ReportsTable;
  blocks: BlocksTable;
  blockedTerms: BlockedTermsTable;
  importJobs: ImportJobsTable;
  priceTransactions: PriceTransaction;
  changeCounters: ChangeCountersTable;
  changes: ChangesTable;
}
