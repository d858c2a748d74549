import Building from 'lucide-react-native/icons/building';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../ui/empty-state.tsx';
import type {ScreenProps} from '../navigation/routes.ts';
import {FeedList} from './feed-list.tsx';

export function ComplexNotesScreen({route}: ScreenProps<'ComplexNotes'>): ReactElement {
  const {t} = useTranslation('community');
  const {excludedNoteId, ...complex} = route.params;
  return (
    <FeedList
      filters={{...complex, sort: 'popular'}}
      excludedNoteId={excludedNoteId}
      emptyState={<EmptyState icon={Building} title={t('noComplexNotes')} />}
    />
  );
}
