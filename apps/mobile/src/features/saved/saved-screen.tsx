import {COMPARED_NOTE_RANGE} from '@viewing-notes/domain/notes/comparison';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/button.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {NoteListScreen} from '../home/note-list-screen.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import {MemoSheetProvider} from './memo-sheet.tsx';
import {SavedCard} from './saved-card.tsx';

const ESTIMATED_CARD_HEIGHT = 192;

export function SavedScreen(): ReactElement {
  const {t} = useTranslation(['community', 'common']);
  const navigation = useRootNavigation();
  const noteIds = useLocalQuery(({saves}) => saves.listSavedNoteIds());
  const canCompare = useLocalQuery(({saves}) => saves.countAvailableSaves() >= COMPARED_NOTE_RANGE.min);
  return (
    <MemoSheetProvider>
      <NoteListScreen
        title={t('common:tabs.saved')}
        noteIds={noteIds}
        CardComponent={SavedCard}
        estimatedCardHeight={ESTIMATED_CARD_HEIGHT}
        canCompare={canCompare}
        emptyState={
          <EmptyState icon={Bookmark} title={t('emptySaved.title')} message={t('emptySaved.message')}>
            <Button
              variant="secondary"
              label={t('emptySaved.action')}
              onPress={() => navigation.navigate('Home', {screen: 'Explore'})}
            />
          </EmptyState>
        }
      />
    </MemoSheetProvider>
  );
}
