import {useMutation} from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImageSource} from '../../platform/device-services.ts';
import {useIsOnline} from '../../platform/platform-context.ts';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {ListRow} from '../../ui/list-row.tsx';
import {LoadingState} from '../../ui/loading-state.tsx';
import {OfflineBanner} from '../../ui/offline-banner.tsx';
import {useAccount} from '../account/account-context.ts';
import {useImagePicker} from '../device/use-image-picker.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';

export function AvatarSheet({hasAvatar, onClose}: {hasAvatar: boolean; onClose(): void}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {api, sync} = useAccount();
  const isOnline = useIsOnline();
  const pickImages = useImagePicker();
  const showError = useErrorToast();
  const {mutate: setAvatar, isPending} = useMutation({
    mutationFn: (imageUri: string | null) => (imageUri === null ? api.deleteAvatar() : api.uploadAvatar(imageUri)),
    onSuccess: () => {
      void sync.syncNow();
      onClose();
    },
    onError: showError,
  });
  const isDisabled = !isOnline || isPending;

  async function pickAvatar(source: ImageSource): Promise<void> {
    const [imageUri] = await pickImages({source, maxCount: 1, purpose: 'photo'});
    if (imageUri !== undefined) {
      setAvatar(imageUri);
    }
  }

  return (
    <BottomSheet title={t('avatar.title')} onClose={onClose}>
      {!isOnline && <OfflineBanner />}
      <View>
        <ListRow
          icon={Camera}
          label={t('common:takePhoto')}
          isDisabled={isDisabled}
          onPress={() => pickAvatar('camera')}
        />
        <ListRow
          icon={Images}
          label={t('common:choosePhotos')}
          isDisabled={isDisabled}
          onPress={() => pickAvatar('gallery')}
        />
        {hasAvatar && (
          <ListRow
            icon={Trash}
            label={t('avatar.remove')}
            isDestructive
            isDisabled={isDisabled}
            onPress={() => setAvatar(null)}
          />
        )}
      </View>
      {isPending && <LoadingState />}
    </BottomSheet>
  );
}
