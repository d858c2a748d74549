import ScanText from 'lucide-react-native/icons/scan-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/button.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {useIsOnline} from '../../platform/platform-context.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {useRootNavigation} from '../navigation/routes.ts';

/** Hidden by `import_enabled: false`, and disabled offline, where the screen's banner gives the hint. */
export function ImportButton({appearance}: {appearance: 'icon' | 'labeled'}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const isImportEnabled = useLocalQuery(({settings}) => settings.getRemoteConfig().import_enabled);
  if (!isImportEnabled) {
    return null;
  }
  const buttonProps = {
    icon: ScanText,
    label: t('importFromAd'),
    isDisabled: !isOnline,
    accessibilityHint: isOnline ? undefined : t('offline'),
    onPress: (): void => navigation.navigate('AdImport'),
  };
  return appearance === 'icon' ? (
    <IconButton {...buttonProps} color="primary" />
  ) : (
    <Button {...buttonProps} variant="secondary" />
  );
}
