import type {ErrorCode} from '@viewing-notes/domain/api/errors';
import {sessionSchema, type AuthProvider, type User} from '@viewing-notes/domain/api/users';
import noop from 'lodash/noop.js';
import {ApiError} from '../api/api-errors.ts';
import {createHttpClient} from '../api/http-client.ts';
import {createEmitter} from '../create-emitter.ts';
import type {DataServices} from '../data-services.ts';
import {
  deleteStoredSession,
  eraseAccountData,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from './account-storage.ts';
import {openAccount, type AccountHandle} from './open-account.ts';
import type {SessionManager, SessionState} from './session-state.ts';

export function createSessionManager(services: DataServices): SessionManager {
  const stateChanges = createEmitter();
  let state: SessionState = {status: 'restoring'};
  let current: {session: StoredSession; handle: AccountHandle} | null = null;
  let latestTransition = Promise.resolve();

  /** Transitions run one at a time, so that a sign-in cannot open files that a sign-out is still erasing. */
  function queueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = latestTransition.then(runTransition);
    latestTransition = transition.catch(noop);
    return transition;
  }

  function setState(newState: SessionState): void {
    state = newState;
    services.crashReports.setUserId(state.status === 'signed_in' ? state.account.userId : null);
    stateChanges.emit();
  }

  async function closeAccount(): Promise<void> {
    await current?.handle.close();
    current = null;
  }

  async function startSession(session: StoredSession, signedInUser: User | null): Promise<void> {
    await closeAccount();
    const onUnauthenticated = (code: ErrorCode): void => handleUnauthenticated(session, code);
    const handle = await openAccount(services, {session, signedInUser, onUnauthenticated});
    if (handle) {
      current = {session, handle};
      setState({status: 'signed_in', account: handle.account});
    } else {
      // The session outlived its database: iOS keeps the Keychain after an uninstall, or a sign-out was interrupted.
      await endSession(session, null);
    }
  }

  async function endSession(session: StoredSession, reason: 'account_deleted' | null): Promise<void> {
    setState({status: 'signed_out', reason});
    await closeAccount();
    if (reason === null) {
      // If this request fails, the server expires the unused token by itself.
      createHttpClient(services, session)
        .requestNoContent({method: 'DELETE', path: '/v1/sessions/current'})
        .catch(noop);
    }
    await eraseAccountData(services, session);
  }

  /** The database stays open, so that an editor can still save its draft while it unmounts. */
  async function expireSession(): Promise<void> {
    current?.handle.stopRequests();
    setState({status: 'signed_out', reason: 'expired'});
    await deleteStoredSession(services.secrets);
  }

  function handleUnauthenticated(session: StoredSession, code: ErrorCode): void {
    queueTransition(async () => {
      if (current?.session === session) {
        await (code === 'account_deleted' ? endSession(session, code) : expireSession());
      }
    }).catch((error) => services.crashReports.reportError(error));
  }

  async function restoreSession(): Promise<void> {
    if (current) {
      return;
    }
    // Android can lose a Keystore key for good. Signing in again replaces the token and reopens the notes.
    const session = await readStoredSession(services.secrets).catch((error) =>
      services.crashReports.reportError(error),
    );
    if (session) {
      await startSession(session, null);
    } else {
      setState({status: 'signed_out', reason: null});
    }
  }

  async function signIn(provider: AuthProvider): Promise<void> {
    const credential = await services.identity.requestCredential(provider);
    if (!credential) {
      return;
    }
    const {sessionToken, user} = await createHttpClient(services).requestJson(
      {method: 'POST', path: '/v1/sessions', json: credential},
      sessionSchema,
    );
    await queueTransition(async () => {
      const session = {userId: user.id, provider, sessionToken};
      await writeStoredSession(services.secrets, session);
      await startSession(session, user);
    });
  }

  async function deleteAccount(): Promise<void> {
    if (!current) {
      throw new Error('deleteAccount requires a session');
    }
    const {session} = current;
    const onUnauthenticated = (code: ErrorCode): void => handleUnauthenticated(session, code);
    try {
      const http = createHttpClient(services, {...session, onUnauthenticated});
      await http.requestNoContent({method: 'DELETE', path: '/v1/me'});
    } catch (error) {
      const isAlreadyDeleted = error instanceof ApiError && error.code === 'account_deleted';
      if (!isAlreadyDeleted) {
        throw error;
      }
    }
    // Not awaited, so that the provider cannot delay the sign-out.
    services.identity.revokeAccess(session.provider).catch((error) => services.crashReports.reportError(error));
    await endSession(session, 'account_deleted');
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    restoreSession: () => queueTransition(restoreSession),
    signIn,
    signOut: () =>
      queueTransition(async () => {
        if (current) {
          await endSession(current.session, null);
        }
      }),
    deleteAccount: () => queueTransition(deleteAccount),
    close: () => queueTransition(closeAccount),
  };
}
