import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalNote} from '../../data/local-records.ts';
import {Banner} from '../../ui/banner.tsx';
import {useLocalWrite} from '../errors/use-local-write.ts';

/** The server's refusal of the note and of each photo, with the cause and a retry. */
export function NoteProblems({note}: {note: LocalNote}): ReactElement {
  const {t} = useTranslation(['noteDetail', 'errors', 'common']);
  const runLocalWrite = useLocalWrite();
  return (
    <>
      {note.rejection !== null && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message={t(`errors:api.${note.rejection.code}`)}
          action={{label: t('common:retry'), onPress: () => runLocalWrite(({notes}) => notes.retryNote(note.id))}}
        />
      )}
      {note.photos.map(
        ({id, failureCode}, index) =>
          failureCode !== null && (
            <Banner
              key={id}
              icon={CircleAlert}
              tone="danger"
              message={t('photos.uploadFailure', {position: index + 1, reason: t(`errors:api.${failureCode}`)})}
              action={{
                label: t('common:retry'),
                onPress: () => runLocalWrite(({photos}) => photos.retryUpload(note.id, id)),
              }}
            />
          ),
      )}
    </>
  );
}
