import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalNote} from '../../data/local-records.ts';
import {Badge} from '../../ui/badge.tsx';

/** Each way in which the server's copy of a note differs from what its owner asked for. */
export function SyncBadges({note}: {note: LocalNote}): ReactElement {
  const {t} = useTranslation('note');
  const hasFailedUpload = note.photos.some((photo) => photo.uploadState === 'failed');
  return (
    <>
      {note.isPending && <Badge icon={CloudUpload} label={t('pending')} />}
      {note.isStillPublic && <Badge tone="danger" icon={Globe} label={t('stillPublic')} />}
      {note.rejection !== null && <Badge tone="danger" icon={CircleAlert} label={t('notSynced')} />}
      {hasFailedUpload && <Badge tone="danger" icon={CircleAlert} label={t('uploadState.failed')} />}
      {note.hidden && <Badge tone="danger" icon={EyeOff} label={t('hidden')} />}
    </>
  );
}
