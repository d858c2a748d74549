import {useMutation} from '@tanstack/react-query';
import {normalizeSearchText} from '@viewing-notes/domain/text/normalize-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Banner} from '../../ui/banner.tsx';
import {Button} from '../../ui/button.tsx';
import {OfflineBanner} from '../../ui/offline-banner.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {TextField} from '../../ui/text-field.tsx';
import {Text} from '../../ui/text.tsx';
import {useSessionManager} from '../account/account-context.ts';
import {useOpenWebPage} from '../device/use-open-url.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('profile');
  const sessionManager = useSessionManager();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const openWebPage = useOpenWebPage();
  const [confirmationText, setConfirmationText] = useState('');
  const deletion = useMutation({mutationFn: () => sessionManager.deleteAccount(), onError: showError});
  const isConfirmed = normalizeSearchText(confirmationText).trim() === 'delete';
  return (
    <ScrollScreen>
      <Banner icon={TriangleAlert} tone="danger" message={t('deleteAccount.warning')} />
      <Text>{t('deleteAccount.explanation')}</Text>
      <TextField
        label={t('deleteAccount.prompt')}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!isOnline && <OfflineBanner />}
      <Button
        variant="danger"
        label={t('deleteAccount.label')}
        isDisabled={!isConfirmed || !isOnline}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button variant="text" label={t('deleteAccount.details')} onPress={() => openWebPage('delete-account')} />
    </ScrollScreen>
  );
}
