import type {AuthProvider} from '@viewing-notes/domain/api/users';
import type {Unsubscribe} from '../../platform/device-services.ts';
import type {Account} from '../account.ts';

export type SessionState =
  | {status: 'restoring'}
  | {status: 'signed_out'; reason: 'expired' | 'account_deleted' | null}
  | {status: 'signed_in'; account: Account};

export interface SessionManager {
  /** Returns the same object until the state changes. */
  getState(): SessionState;
  subscribe(onChange: () => void): Unsubscribe;
  /** Opens the stored session's account without a request. Rejects when its database cannot be opened. */
  restoreSession(): Promise<void>;
  /** Resolves without a state change when the user cancels, and rejects when sign-in fails. */
  signIn(provider: AuthProvider): Promise<void>;
  /** Erases the account's local data, also offline. */
  signOut(): Promise<void>;
  /** Rejects, and erases nothing, unless the server accepts the deletion. */
  deleteAccount(): Promise<void>;
  /** Stops sync and closes the database, keeping all data. */
  close(): Promise<void>;
}
