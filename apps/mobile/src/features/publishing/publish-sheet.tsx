import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../ui/banner.tsx';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {useAccount} from '../account/account-context.ts';
import {DisplayNameSheet} from './display-name-sheet.tsx';

interface PublishSheetProps {
  onConfirm(): void;
  onClose(): void;
}

/** Precedes each switch to public: it says what readers get, and has an unconfirmed display name confirmed. */
export function PublishSheet({onConfirm, onClose}: PublishSheetProps): ReactElement {
  const {t} = useTranslation('profile');
  const {settings} = useAccount();
  const [needsDisplayName] = useState(() => !settings.getProfile().isDisplayNameConfirmed);
  const explanation = (
    <>
      <Banner icon={Globe} message={t('publish.visible')} />
      <Banner icon={Lock} tone="primary" message={t('publish.hidden')} />
    </>
  );

  if (needsDisplayName) {
    return (
      <DisplayNameSheet
        title={t('publish.title')}
        confirmLabel={t('publish.confirm')}
        onConfirm={onConfirm}
        onClose={onClose}
      >
        {explanation}
      </DisplayNameSheet>
    );
  }
  return (
    <BottomSheet title={t('publish.title')} onClose={onClose}>
      {explanation}
      <Button label={t('publish.confirm')} onPress={onConfirm} />
    </BottomSheet>
  );
}
