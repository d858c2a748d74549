import {DECISION_STATUSES, type Visibility} from '@viewing-notes/domain/notes/note-enums';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalNote} from '../../data/local-records.ts';
import {Chip} from '../../ui/chip.tsx';
import {SelectChip} from '../../ui/select-chip.tsx';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {PublishSheet} from '../publishing/publish-sheet.tsx';

/** Switches to private at once, and to public after a confirmation. */
export function VisibilityToggle({note}: {note: LocalNote}): ReactElement {
  const {t} = useTranslation('note');
  const runLocalWrite = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPublic = note.visibility === 'public';
  const label = t(`visibility.${note.visibility}`);

  function setVisibility(visibility: Visibility): void {
    runLocalWrite(({notes}) => notes.setVisibility(note.id, visibility));
    setIsConfirming(false);
  }

  return (
    <>
      <Chip
        icon={isPublic ? Globe : Lock}
        label={label}
        accessibilityLabel={`${t('fields.visibility')}: ${label}`}
        isSelected={isPublic}
        onPress={() => (isPublic ? setVisibility('private') : setIsConfirming(true))}
      />
      {isConfirming && (
        <PublishSheet onConfirm={() => setVisibility('public')} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

export function StatusSelector({note}: {note: LocalNote}): ReactElement {
  const {t} = useTranslation(['note', 'noteDetail']);
  const runLocalWrite = useLocalWrite();
  return (
    <SelectChip
      title={t('fields.decisionStatus')}
      options={[
        {value: null, label: t('noteDetail:noStatus')},
        ...DECISION_STATUSES.map((value) => ({value, label: t(`decisionStatus.${value}`)})),
      ]}
      value={note.content.privateDetails.decisionStatus}
      onChange={(decisionStatus) => runLocalWrite(({notes}) => notes.setDecisionStatus(note.id, decisionStatus))}
    />
  );
}
