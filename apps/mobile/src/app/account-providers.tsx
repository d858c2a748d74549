import {focusManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import type {Account} from '../data/account.ts';
import {isTransientError} from '../data/api/api-errors.ts';
import type {SessionManager} from '../data/session/session-state.ts';
import {SessionContext} from '../features/account/account-context.ts';
import {useIsOnline, usePlatform} from '../platform/platform-context.ts';

const MAX_RETRY_COUNT = 2;

interface AccountProvidersProps {
  account: Account;
  sessionManager: SessionManager;
  children: ReactNode;
}

/** Provides one account and its own query client, and connects both to the app's lifecycle. */
export function AccountProviders({account, sessionManager, children}: AccountProvidersProps): ReactElement {
  const {t} = useTranslation('errors');
  const {toasts} = usePlatform();
  const isOnline = useIsOnline();
  const [queryClient] = useState(createQueryClient);
  const session = useMemo(() => ({account, sessionManager}), [account, sessionManager]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      void account.settings.refreshRemoteConfig();
    }
  }, [account, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        void account.sync.syncNow();
        void account.settings.refreshRemoteConfig();
      }
    });
    return () => subscription.remove();
  }, [account]);

  useEffect(
    () => account.sync.subscribeToRejections((code) => toasts.showToast(t(`api.${code}`), 'error')),
    [account, t, toasts],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {retry: shouldRetryQuery},
      // A paused mutation would apply long after the tap, so a mutation fails at once instead.
      mutations: {networkMode: 'always'},
    },
  });
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}
