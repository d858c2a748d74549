import type {RemoteConfig} from '@viewing-notes/domain/api/config';
import type {ErrorCode} from '@viewing-notes/domain/api/errors';
import type {PhotoSize} from '@viewing-notes/domain/api/images';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Profile, ProfileUpdate} from '@viewing-notes/domain/api/users';
import type {NoteContent, PhotoReference} from '@viewing-notes/domain/notes/note-content';
import type {DealType, DecisionStatus, Visibility} from '@viewing-notes/domain/notes/note-enums';
import type {Unsubscribe} from '../platform/device-services.ts';
import type {ImageLocator} from '../platform/storage-services.ts';
import type {ApiClient} from './api/api-client.ts';
import type {Draft, LocalNote, LocalSave, Preferences} from './local-records.ts';

/** Prices sort ascending and the others descending. Null sorts last. */
export const NOTE_SORTS = ['newest', 'price', 'score', 'pricePerPing', 'viewedOn'] as const;
export type NoteSort = (typeof NOTE_SORTS)[number];

export interface NoteListQuery {
  sort: NoteSort;
  dealType: DealType | null;
  city: string | null;
  decisionStatus: DecisionStatus | null;
  searchText: string;
}

export interface NoteSave {
  noteId: string;
  content: NoteContent;
  /** The content when editing began, or null for a new note. Changes that sync applied since are merged in. */
  baseContent: NoteContent | null;
  /** Null keeps the current visibility, which is private for a new note. */
  visibility: Visibility | null;
}

export interface NoteStore {
  listNoteIds(query: NoteListQuery, limit: number): string[];
  countMatchingNotes(query: NoteListQuery): number;
  listAllNotes(): LocalNote[];
  listCities(): string[];
  getNote(noteId: string): LocalNote | null;
  /**
   * Writes the note and its outbox entries and deletes its draft, in one transaction. Returns the note's ID, which
   * is a new one when another device deleted the note during the edit.
   */
  saveNote(save: NoteSave): string;
  setVisibility(noteId: string, visibility: Visibility): void;
  /** Unlike `saveNote`, keeps the note's draft. */
  setDecisionStatus(noteId: string, decisionStatus: DecisionStatus | null): void;
  deleteNote(noteId: string): void;
  /** Clears `rejection` and resends the rejected content. A rejected switch to public is only cleared. */
  retryNote(noteId: string): void;
}

export interface DraftStore {
  /** Newest first. */
  listDrafts(): Draft[];
  getDraft(noteId: string): Draft | null;
  saveDraft(draft: Omit<Draft, 'updatedAt'>): void;
  deleteDraft(noteId: string): void;
}

export interface PhotoStore {
  /** Copies a picked file into the account's directory. The file is kept while a note or a draft lists it. */
  addPhoto(sourceUri: string, options: {isAdImage: boolean}): Promise<PhotoReference>;
  /** The local file when there is one, and otherwise the API's URL. Also locates other users' photos. */
  locatePhoto(noteId: string, photoId: string, size: PhotoSize): ImageLocator;
  retryUpload(noteId: string, photoId: string): void;
}

export interface SaveStore {
  /** Newest first. */
  listSavedNoteIds(): string[];
  /** Counts the saves whose note can still be read. */
  countAvailableSaves(): number;
  getSave(noteId: string): LocalSave | null;
  /** `note` is null for the user's own note. */
  addSave(noteId: string, note: PublicNote | null): void;
  /** `baseMemo` is the memo when editing began. Changes that sync applied since are merged in. */
  setMemo(noteId: string, memo: string, baseMemo?: string): void;
  removeSave(noteId: string): void;
  /** Replaces the stored copy of a saved note with a fetched one, or with null after a 404. Ignores unsaved notes. */
  refreshSavedNote(noteId: string, note: PublicNote | null): void;
}

export interface SettingsStore {
  /** The counts come from the local notes. */
  getProfile(): Profile;
  /** Applies at once and goes through the outbox. */
  updateProfile(update: ProfileUpdate): void;
  getPreferences(): Preferences;
  updatePreferences(update: Partial<Preferences>): void;
  /** The last fetched config, or the bundled defaults. */
  getRemoteConfig(): RemoteConfig;
  /** Keeps the current config when the request fails. */
  refreshRemoteConfig(): Promise<void>;
}

/** Keeps API responses for offline use, such as the last Explore page. The oldest entries are evicted. */
export interface ResponseCache {
  getResponse<Value>(key: string): Value | undefined;
  /** Does not change the account's version, and never throws: a response that cannot be stored is skipped. */
  setResponse(key: string, value: unknown): void;
}

export interface SyncStatus {
  /** Notes, saves and profile edits that the server does not have yet, rejected ones included. */
  pendingCount: number;
  /** Why the last sync stopped early; null after a complete one. */
  failure: 'network' | 'server' | 'device_storage' | null;
}

export interface SyncController {
  /**
   * Pushes the outbox and pulls changes; photo transfers continue after it resolves. Never rejects. Opening the
   * account, local writes and reconnection call it themselves.
   */
  syncNow(): Promise<void>;
  /** Resolves when no sync or photo transfer is running. It does not wait for a scheduled retry. */
  waitUntilIdle(): Promise<void>;
  getStatus(): SyncStatus;
  /** False from the first sign-in on this device until a page of the account's records has arrived. */
  hasPulledChanges(): boolean;
  /** Reports each save, memo or profile edit that the server refused. It is rolled back, except for a memo. */
  subscribeToRejections(onRejection: (code: ErrorCode) => void): Unsubscribe;
}

/**
 * The signed-in user's data. Reads and writes are synchronous SQLite calls that never wait for the network.
 * A write that SQLite cannot commit, as on a full disk, throws and changes nothing.
 */
export interface Account {
  userId: string;
  api: ApiClient;
  notes: NoteStore;
  drafts: DraftStore;
  photos: PhotoStore;
  saves: SaveStore;
  settings: SettingsStore;
  responseCache: ResponseCache;
  sync: SyncController;
  /** Increases after each committed write and each change of the sync status. */
  getVersion(): number;
  subscribe(onChange: () => void): Unsubscribe;
}
