import {listRedFlags} from '@viewing-notes/domain/notes/checklists';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../ui/badge.tsx';

export function RedFlagBadges({content}: {content: NoteContent}): ReactNode {
  const {t} = useTranslation('note');
  return listRedFlags(content.dealType, content.privateDetails.checklistAnswers).map((key) => {
    const label = t(`redFlag.${key}`);
    return (
      <Badge key={key} tone="danger" icon={Flag} label={label} accessibilityLabel={`${t('redFlags')}: ${label}`} />
    );
  });
}
