import {AUTH_PROVIDERS, type AuthProvider} from '@viewing-notes/domain/api/users';
import Camera from 'lucide-react-native/icons/camera';
import Columns3 from 'lucide-react-native/icons/columns-3';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ApiError, NetworkError} from '../../data/api/api-errors.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {Banner} from '../../ui/banner.tsx';
import {Icon} from '../../ui/icon.tsx';
import {LoadingState} from '../../ui/loading-state.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles, useIsDarkMode} from '../../ui/theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useOpenWebPage} from '../device/use-open-url.ts';

const BENEFITS = [
  {key: 'record', icon: Camera},
  {key: 'import', icon: ScanText},
  {key: 'compare', icon: Columns3},
  {key: 'privacy', icon: Lock},
] as const;

const LEGAL_PAGE_NAMES = ['terms', 'privacy'] as const;

interface SignInScreenProps {
  signedOutReason: 'expired' | 'account_deleted' | null;
  onSignIn(provider: AuthProvider): Promise<void>;
}

export function SignInScreen({signedOutReason, onSignIn}: SignInScreenProps): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const {toasts, components, crashReports} = usePlatform();
  const {SignInButton} = components;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openWebPage = useOpenWebPage();
  const isDarkMode = useIsDarkMode();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signInWith(provider: AuthProvider): Promise<void> {
    setIsSigningIn(true);
    try {
      await onSignIn(provider);
    } catch (error) {
      // The server never learns of a failure in the provider's SDK, such as an unregistered signing certificate.
      if (!(error instanceof ApiError || error instanceof NetworkError)) {
        crashReports.reportError(error);
      }
      toasts.showToast(t('failed'), 'error');
    }
    setIsSigningIn(false);
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <View style={styles.introduction}>
        <View style={styles.logo}>
          <Icon icon={House} size={36} color="onPrimary" />
        </View>
        <View>
          <Text variant="largeTitle" role="heading">
            {t('common:appName')}
          </Text>
          <Text color="textSecondary">{t('tagline')}</Text>
        </View>
        <View style={styles.benefits}>
          {BENEFITS.map(({key, icon}) => (
            <View key={key} style={styles.benefit}>
              <Icon icon={icon} color="primary" />
              <Text style={styles.benefitText}>{t(`benefits.${key}`)}</Text>
            </View>
          ))}
        </View>
      </View>
      {signedOutReason !== null && <Banner icon={Info} message={t(`signedOutReason.${signedOutReason}`)} />}
      <View style={styles.providers}>
        {isSigningIn ? (
          <LoadingState />
        ) : (
          AUTH_PROVIDERS.map((provider) => (
            <SignInButton
              key={provider}
              provider={provider}
              label={t(`provider.${provider}`)}
              isDarkMode={isDarkMode}
              onPress={() => signInWith(provider)}
            />
          ))
        )}
      </View>
      <View>
        <Text variant="caption" color="textSecondary" style={styles.terms}>
          {t('terms')}
        </Text>
        <View style={styles.links}>
          {LEGAL_PAGE_NAMES.map((pageName) => (
            <Touchable key={pageName} role="link" onPress={() => openWebPage(pageName)} style={styles.link}>
              <Text variant="label" color="primary">
                {t(`common:webPages.${pageName}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl},
  introduction: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl},
  logo: {alignSelf: 'flex-start', padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.primary},
  benefits: {gap: spacing.md, marginTop: spacing.sm},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  benefitText: {flex: 1},
  providers: {minHeight: 108, gap: spacing.md},
  terms: {textAlign: 'center'},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md},
}));
