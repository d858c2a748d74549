import {useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {createI18n, selectLanguage} from '../i18n/create-i18n.ts';
import {PlatformContext} from '../platform/platform-context.ts';
import type {PlatformServices} from '../platform/platform-services.ts';
import {useColors, useIsDarkMode} from '../ui/theme.ts';
import {CrashScreen} from './crash-screen.tsx';
import {SessionGate} from './session-gate.tsx';

export function App({services}: {services: PlatformServices}): ReactElement {
  const [i18n] = useState(() => createI18n(selectLanguage(services.locale.getLanguageTags())));
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  return (
    <PlatformContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{backgroundColor: colors.background}}>
          <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => services.crashReports.reportError(error)}>
            <SessionGate />
          </ErrorBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}
