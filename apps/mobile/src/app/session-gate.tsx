import {useEffect, useState, useSyncExternalStore, type ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {createSessionManager} from '../data/session/session-manager.ts';
import {SignInScreen} from '../features/sign-in/sign-in-screen.tsx';
import {usePlatform} from '../platform/platform-context.ts';
import {AccountProviders} from './account-providers.tsx';
import {RootNavigator} from './root-navigator.tsx';

/** Restores the stored session, then shows Sign-in or the account's screens. */
export function SessionGate(): ReactElement | null {
  const services = usePlatform();
  const {showBoundary} = useErrorBoundary();
  const [sessionManager] = useState(() => createSessionManager(services));
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);

  useEffect(() => {
    sessionManager.restoreSession().catch(showBoundary);
    return () => void sessionManager.close();
  }, [sessionManager, showBoundary]);

  switch (state.status) {
    case 'restoring':
      return null;
    case 'signed_out':
      return <SignInScreen signedOutReason={state.reason} onSignIn={sessionManager.signIn} />;
    case 'signed_in':
      return (
        <AccountProviders key={state.account.userId} account={state.account} sessionManager={sessionManager}>
          <RootNavigator />
        </AccountProviders>
      );
  }
}
