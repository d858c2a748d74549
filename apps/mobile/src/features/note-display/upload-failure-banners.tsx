import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalPhoto} from '../../data/local-records.ts';
import {Banner} from '../../ui/banner.tsx';
import {useLocalWrite} from '../errors/use-local-write.ts';

/** The cause of each failed upload, with a retry. */
export function UploadFailureBanners({noteId, photos}: {noteId: string; photos: readonly LocalPhoto[]}): ReactNode {
  const {t} = useTranslation(['note', 'errors', 'common']);
  const runLocalWrite = useLocalWrite();
  return photos.map(
    ({id, failureCode}, index) =>
      failureCode !== null && (
        <Banner
          key={id}
          icon={CircleAlert}
          tone="danger"
          message={t('uploadFailure', {
            position: index + 1,
            cause: t([`errors:api.${failureCode}`, 'errors:unexpected']),
          })}
          action={{
            label: t('common:retry'),
            onPress: () => runLocalWrite((account) => account.photos.retryUpload(noteId, id)),
          }}
        />
      ),
  );
}
