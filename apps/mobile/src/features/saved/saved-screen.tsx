import type {LegendListRef} from '@legendapp/list/react-native';
import {useScrollToTop} from '@react-navigation/native';
import {COMPARED_NOTE_RANGE} from '@viewing-notes/domain/notes/comparison';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/button.tsx';
import {CardList} from '../../ui/card-list.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {useSyncOnFocus} from '../account/use-sync-on-focus.ts';
import {CompareButton, SelectionModeButton} from '../compare/selection-controls.tsx';
import {useCompareSelection} from '../compare/use-compare-selection.ts';
import {SyncBanner} from '../home/sync-banner.tsx';
import {tabContentStyle, TabScreen} from '../home/tab-screen.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import {MemoSheetProvider} from './memo-sheet.tsx';
import {SavedCard} from './saved-card.tsx';

const ESTIMATED_CARD_HEIGHT = 192;

export function SavedScreen(): ReactElement {
  const {t} = useTranslation(['community', 'common']);
  const {sync} = useAccount();
  const navigation = useRootNavigation();
  const selection = useCompareSelection();
  const {selectedIds, pressNote, startSelection} = selection;
  const listRef = useRef<LegendListRef>(null);
  const noteIds = useLocalQuery(({saves}) => saves.listSavedNoteIds());
  useScrollToTop(listRef);
  useSyncOnFocus();

  return (
    <TabScreen
      title={t('common:tabs.saved')}
      actions={
        (noteIds.length >= COMPARED_NOTE_RANGE.min || selectedIds !== null) && (
          <SelectionModeButton selection={selection} />
        )
      }
      toolbar={<SyncBanner />}
      floatingAction={selectedIds === null ? undefined : <CompareButton noteIds={selectedIds} />}
    >
      <MemoSheetProvider>
        <CardList
          ref={listRef}
          items={noteIds}
          getKey={(noteId) => noteId}
          extraData={selectedIds}
          renderCard={(noteId) => (
            <SavedCard
              noteId={noteId}
              isSelected={selectedIds?.includes(noteId) ?? null}
              onPress={pressNote}
              onLongPress={startSelection}
            />
          )}
          estimatedCardHeight={ESTIMATED_CARD_HEIGHT}
          emptyState={
            <EmptyState icon={Bookmark} title={t('emptySaved.title')} message={t('emptySaved.message')}>
              <Button
                variant="secondary"
                label={t('emptySaved.action')}
                onPress={() => navigation.navigate('Home', {screen: 'Explore'})}
              />
            </EmptyState>
          }
          onRefresh={sync.syncNow}
          contentStyle={tabContentStyle}
        />
      </MemoSheetProvider>
    </TabScreen>
  );
}
