import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImageSource} from '../../platform/device-services.ts';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Banner} from '../../ui/banner.tsx';
import {Button} from '../../ui/button.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {OfflineBanner} from '../../ui/offline-banner.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {AdTextSheet} from './ad-text-sheet.tsx';

interface SourceStepProps {
  refusalMessage: string | null;
  retryImageUri: string | undefined;
  onRetry(imageUri: string): void;
  onPickImage(source: ImageSource): void;
  onPasteListing(listing: ListingFields): void;
  onSkip(): void;
}

export function SourceStep(props: SourceStepProps): ReactElement {
  const {refusalMessage, retryImageUri, onRetry, onPickImage, onPasteListing, onSkip} = props;
  const {t} = useTranslation(['adImport', 'common']);
  const isOnline = useIsOnline();
  const isImportEnabled = useLocalQuery(({settings}) => settings.getRemoteConfig().import_enabled);
  const [isTextSheetOpen, setIsTextSheetOpen] = useState(false);
  const offlineProps = isOnline ? {} : {isDisabled: true, accessibilityHint: t('common:offline')};
  const retryAction =
    retryImageUri === undefined || !isOnline
      ? undefined
      : {label: t('common:retry'), onPress: (): void => onRetry(retryImageUri)};
  return (
    <ScrollScreen>
      {!isOnline && <OfflineBanner />}
      {refusalMessage !== null && (
        <Banner icon={CircleAlert} tone="danger" message={refusalMessage} action={retryAction} />
      )}
      <EmptyState icon={ScanText} title={t('source.title')} message={t('source.message')}>
        {isImportEnabled && (
          <>
            <Button
              icon={Images}
              label={t('source.gallery')}
              onPress={() => onPickImage('gallery')}
              {...offlineProps}
            />
            <Button
              variant="secondary"
              icon={Camera}
              label={t('common:takePhoto')}
              onPress={() => onPickImage('camera')}
              {...offlineProps}
            />
          </>
        )}
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('paste.title')}
          onPress={() => setIsTextSheetOpen(true)}
        />
        <Button variant="text" label={t('source.manual')} onPress={onSkip} />
      </EmptyState>
      {isTextSheetOpen && <AdTextSheet onExtract={onPasteListing} onClose={() => setIsTextSheetOpen(false)} />}
    </ScrollScreen>
  );
}
