import type {AuthProvider} from '@viewing-notes/domain/api/users';
import type {DataServices} from '../data-services.ts';
import type {SecretService} from '../../platform/storage-services.ts';

const SESSION_SECRET_KEY = 'session';

export interface StoredSession {
  userId: string;
  provider: AuthProvider;
  sessionToken: string;
}

export function getDatabaseFileName(userId: string): string {
  return `account-${userId}.sqlite`;
}

export function getPhotoDirectory(userId: string): string {
  return `photos/${userId}`;
}

export async function readStoredSession(secrets: SecretService): Promise<StoredSession | null> {
  const secret = await secrets.getSecret(SESSION_SECRET_KEY);
  return secret === null ? null : JSON.parse(secret);
}

export function writeStoredSession(secrets: SecretService, session: StoredSession): Promise<void> {
  return secrets.setSecret(SESSION_SECRET_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secrets: SecretService): Promise<void> {
  return secrets.deleteSecret(SESSION_SECRET_KEY);
}

/**
 * Erases everything that a closed account left on the device; a failed step does not stop the others. The database
 * goes first and the session last, so that the next launch completes an interrupted erasure.
 */
export async function eraseAccountData(services: DataServices, {userId, provider}: StoredSession): Promise<void> {
  const steps: (() => Promise<void>)[] = [
    () => services.databases.deleteDatabase(getDatabaseFileName(userId)),
    () => services.files.deleteDirectory(getPhotoDirectory(userId)),
    () => services.imageCache.clearImageCache(),
    () => services.sharing.deleteSharedFiles(),
    () => services.identity.signOut(provider),
    () => deleteStoredSession(services.secrets),
  ];
  for (const runStep of steps) {
    await runStep().catch((error) => services.crashReports.reportError(error));
  }
}
