import type {ErrorCode} from '@viewing-notes/domain/api/errors';
import type {User} from '@viewing-notes/domain/api/users';
import type {DataServices} from '../data-services.ts';
import type {Account} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import {createApiClient} from '../api/create-api-client.ts';
import {createHttpClient} from '../api/http-client.ts';
import {createResponseCache} from '../api/response-cache.ts';
import {createEmitter} from '../create-emitter.ts';
import {openDatabase} from '../database/database.ts';
import {createDraftStore} from '../drafts/draft-store.ts';
import {createNoteStore} from '../notes/note-store.ts';
import {createPhotoFiles} from '../photos/photo-files.ts';
import {createPhotoStore} from '../photos/photo-store.ts';
import {createSaveStore} from '../saves/save-store.ts';
import {readSetting, writeSetting} from '../settings/setting-rows.ts';
import {createSettingsStore} from '../settings/settings-store.ts';
import {createSyncController} from '../sync/sync-controller.ts';
import {getDatabaseFileName, getPhotoDirectory, type StoredSession} from './account-storage.ts';

type AccountServices = Pick<DataServices, 'apiBaseUrl' | 'crashReports' | 'databases' | 'files' | 'network'>;

export interface AccountHandle {
  account: Account;
  /** Aborts all requests and stops sync. Local reads and writes keep working. */
  stopRequests(): void;
  close(): Promise<void>;
}

interface AccountOptions {
  session: StoredSession;
  /** The user from a sign-in response, or null to use the stored one. */
  signedInUser: User | null;
  onUnauthenticated(code: ErrorCode): void;
}

/** Opens the account's database and starts sync. Resolves with null when neither it nor the options have a user. */
export async function openAccount(
  services: AccountServices,
  {session: {userId, sessionToken}, signedInUser, onUnauthenticated}: AccountOptions,
): Promise<AccountHandle | null> {
  const changes = createEmitter();
  let version = 0;
  function notifyChange(): void {
    version += 1;
    changes.emit();
  }

  const database = await openDatabase(services.databases, getDatabaseFileName(userId), notifyChange);
  const user = signedInUser ?? readSetting(database, 'user');
  if (!user) {
    database.close();
    return null;
  }
  if (signedInUser) {
    try {
      database.runTransaction(() => writeSetting(database, 'user', signedInUser));
    } catch (error) {
      database.close();
      throw error;
    }
  }

  const requestController = new AbortController();
  const {signal} = requestController;
  const context: AccountContext = {
    userId,
    database,
    http: createHttpClient(services, {sessionToken, signal, onUnauthenticated}),
    photoFiles: createPhotoFiles(services, database, getPhotoDirectory(userId)),
    rejections: createEmitter(),
  };
  const sync = createSyncController(context, services.network, {
    signal,
    onFailureChange: notifyChange,
    reportError: (error) => services.crashReports.reportError(error),
  });
  const requestSync = (): void => void sync.syncNow();

  const fileDeletion = context.photoFiles.deleteAllUnlistedFiles();
  signal.addEventListener('abort', services.network.subscribe(requestSync));
  requestSync();

  return {
    account: {
      userId,
      api: createApiClient(context, sync),
      notes: createNoteStore(context, requestSync),
      drafts: createDraftStore(database),
      photos: createPhotoStore(context, requestSync),
      saves: createSaveStore(context, requestSync),
      settings: createSettingsStore(context, requestSync, user),
      responseCache: createResponseCache(database),
      sync,
      getVersion: () => version,
      subscribe: changes.subscribe,
    },
    stopRequests: () => requestController.abort(),
    async close() {
      requestController.abort();
      await Promise.all([sync.waitUntilIdle(), fileDeletion]);
      database.close();
    },
  };
}
