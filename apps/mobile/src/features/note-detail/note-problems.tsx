import isEmpty from 'lodash/isEmpty.js';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalNote} from '../../data/local-records.ts';
import {Banner} from '../../ui/banner.tsx';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import {UploadFailureBanners} from '../note-display/upload-failure-banners.tsx';

/** The server's refusal of the note and of each photo, with its cause. A refused field needs an edit, not a retry. */
export function NoteProblems({note}: {note: LocalNote}): ReactElement {
  const {t} = useTranslation(['errors', 'common']);
  const runLocalWrite = useLocalWrite();
  const navigation = useRootNavigation();
  const action = isEmpty(note.rejection?.fieldErrors)
    ? {label: t('common:retry'), onPress: () => runLocalWrite(({notes}) => notes.retryNote(note.id))}
    : {label: t('common:edit'), onPress: () => navigation.navigate('NoteEditor', {noteId: note.id})};
  return (
    <>
      {note.rejection !== null && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message={t([`api.${note.rejection.code}`, 'unexpected'])}
          action={action}
        />
      )}
      <UploadFailureBanners noteId={note.id} photos={note.photos} />
    </>
  );
}
