import isEqual from 'lodash/isEqual.js';
import {createContext, useCallback, useContext} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';
import type {Account} from '../../data/account.ts';
import type {SessionManager} from '../../data/session/session-state.ts';

interface SignedInSession {
  account: Account;
  sessionManager: SessionManager;
}

export const SessionContext = createContext<SignedInSession | null>(null);

function useSignedInSession(): SignedInSession {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSignedInSession requires a SessionContext provider');
  }
  return session;
}

export function useAccount(): Account {
  return useSignedInSession().account;
}

export function useSessionManager(): SessionManager {
  return useSignedInSession().sessionManager;
}

/**
 * Reads from the account's SQLite store, and re-renders only when a write changes the result.
 * `readResult` runs on every render unless it is memoized.
 */
export function useLocalQuery<Result>(readResult: (account: Account) => Result): Result {
  const account = useAccount();
  const selectResult = useCallback(() => readResult(account), [account, readResult]);
  return useSyncExternalStoreWithSelector(account.subscribe, account.getVersion, null, selectResult, isEqual);
}
