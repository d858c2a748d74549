import {randomUUID} from 'node:crypto';
import {globSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {noteContentSchema, type NoteContentInput} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import {toNoteFormValues} from '@viewing-notes/domain/notes/note-form';
import sharp from 'sharp';
import {onTestFinished, vi} from 'vitest';
import {MINIMAL_CONTENT} from '../../../../server/test/support/api-client.ts';
import type {NoteListQuery} from '../../../src/data/account.ts';
import {createSessionManager} from '../../../src/data/session/session-manager.ts';
import type {SqlConnection} from '../../../src/platform/storage-services.ts';
import {createNodeServices} from '../../support/node-services.ts';

type Content = Partial<NoteContentInput>;

export type TestDevice = Awaited<ReturnType<typeof startDevice>>;

const ALL_NOTES: NoteListQuery = {sort: 'newest', dealType: null, city: null, decisionStatus: null, searchText: ''};

const JPEG_BYTES = await sharp({create: {width: 32, height: 24, channels: 3, background: 'teal'}})
  .jpeg()
  .toBuffer();

export function buildContent(content: Content = {}) {
  return noteContentSchema.parse({...MINIMAL_CONTENT, ...content});
}

/** A phone that runs the app's data layer, signed in as `subject`. It is removed when the test finishes. */
export async function startDevice(apiBaseUrl: string, subject: string = randomUUID()) {
  const directory = mkdtempSync(join(tmpdir(), 'viewing-notes-device-'));
  const nodeServices = createNodeServices({apiBaseUrl, directory});
  let connection: SqlConnection;
  const services = {
    ...nodeServices,
    databases: {
      ...nodeServices.databases,
      async openDatabase(fileName: string) {
        connection = await nodeServices.databases.openDatabase(fileName);
        return connection;
      },
    },
    crashReports: {setUserId: vi.fn(), reportError: vi.fn()},
    identity: {requestCredential: vi.fn(), signOut: vi.fn(async () => {}), revokeAccess: vi.fn(async () => {})},
    imageCache: {clearImageCache: vi.fn(async () => {})},
    sharing: {shareText: vi.fn(), shareFile: vi.fn(), deleteSharedFiles: vi.fn(async () => {})},
  };

  const device = {
    directory,
    services,
    network: services.network,
    sessions: createSessionManager(services),
    get connection() {
      return connection;
    },
    get account() {
      const state = device.sessions.getState();
      if (state.status !== 'signed_in') {
        throw new Error(`expected status signed_in, received ${state.status}`);
      }
      return state.account;
    },
    async signIn(signInSubject = subject) {
      const credential = {provider: 'google', identityToken: `test-token:${signInSubject}`};
      services.identity.requestCredential.mockResolvedValueOnce(credential);
      await device.sessions.signIn('google');
      await device.waitUntilIdle();
    },
    /** Aborts the running requests without applying their responses, as a killed app does. */
    async restartApp() {
      await device.sessions.close();
      device.sessions = createSessionManager(services);
      await device.sessions.restoreSession();
    },
    waitUntilIdle: () => device.account.sync.waitUntilIdle(),
    /** Connects, syncs and waits for the photo transfers. */
    async syncFully() {
      device.network.setOnline(true);
      await device.waitUntilIdle();
    },
    getNote: (noteId: string) => device.account.notes.getNote(noteId),
    createNote: (content: Content = {}, visibility: Visibility | null = null) =>
      device.account.notes.saveNote({
        noteId: randomUUID(),
        content: buildContent(content),
        baseContent: null,
        visibility,
      }),
    editNote(noteId: string, changes: Content, visibility: Visibility | null = null) {
      const baseContent = device.getNote(noteId).content;
      const content = buildContent({...baseContent, ...changes});
      return device.account.notes.saveNote({noteId, content, baseContent, visibility});
    },
    saveDraft(noteId: string, changes: Content, baseContent = device.getNote(noteId)?.content ?? null) {
      const values = toNoteFormValues(buildContent({...baseContent, ...changes}));
      device.account.drafts.saveDraft({noteId, values, baseContent, origin: 'editor'});
    },
    listTitles: (query: Partial<NoteListQuery> = {}, limit = 1000) =>
      device.account.notes.listNoteIds({...ALL_NOTES, ...query}, limit).map((id) => device.getNote(id).content.title),
    writePickedFile(bytes: Uint8Array = JPEG_BYTES) {
      const path = join(directory, 'picked-image');
      writeFileSync(path, bytes);
      return pathToFileURL(path).href;
    },
    addPhoto: (bytes?: Uint8Array) => device.account.photos.addPhoto(device.writePickedFile(bytes), {isAdImage: false}),
    listPhotoFileNames: () =>
      globSync('files/photos/*/*', {cwd: directory})
        .map((path) => basename(path))
        .sort(),
  };

  onTestFinished(async () => {
    await device.sessions.close();
    rmSync(directory, {recursive: true});
  });
  await device.signIn();
  return device;
}
