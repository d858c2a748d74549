import type {LegendListRef} from '@legendapp/list/react-native';
import {useScrollToTop} from '@react-navigation/native';
import {COMPARED_NOTE_RANGE} from '@viewing-notes/domain/notes/comparison';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Account, NoteListQuery} from '../../data/account.ts';
import {Button} from '../../ui/button.tsx';
import {CardList} from '../../ui/card-list.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {useSyncOnFocus} from '../account/use-sync-on-focus.ts';
import {CompareButton, SelectionModeButton} from '../compare/selection-controls.tsx';
import {useCompareSelection} from '../compare/use-compare-selection.ts';
import {SyncBanner} from '../home/sync-banner.tsx';
import {tabContentStyle, TabScreen} from '../home/tab-screen.tsx';
import {useOpenNewNote} from '../navigation/use-open-new-note.ts';
import {DraftList} from './draft-list.tsx';
import {ImportButton} from './import-button.tsx';
import {MyNoteCard} from './my-note-card.tsx';
import {NoteFilters} from './note-filters.tsx';
import {DEFAULT_QUERY, removeComposingText} from './note-list-query.ts';

const PAGE_SIZE = 40;
const ESTIMATED_CARD_HEIGHT = 140;

export function MyNotesScreen(): ReactElement {
  const {t} = useTranslation();
  const {sync} = useAccount();
  const selection = useCompareSelection();
  const {selectedIds, pressNote, startSelection} = selection;
  const listRef = useRef<LegendListRef>(null);
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const noteIds = useLocalQuery(
    useCallback(({notes}) => notes.listNoteIds(removeComposingText(query), limit), [limit, query]),
  );
  const {hasNotes, canCompare} = useLocalQuery(summarizeNotes);
  useScrollToTop(listRef);
  useSyncOnFocus();

  function updateQuery(update: Partial<NoteListQuery>): void {
    setQuery({...query, ...update});
    setLimit(PAGE_SIZE);
    void listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <TabScreen
      title={t('tabs.myNotes')}
      actions={
        <>
          {hasNotes && selectedIds === null && <ImportButton appearance="icon" />}
          {(canCompare || selectedIds !== null) && <SelectionModeButton selection={selection} />}
        </>
      }
      toolbar={
        <>
          {hasNotes && <NoteFilters query={query} onChange={updateQuery} />}
          <SyncBanner />
        </>
      }
      floatingAction={selectedIds === null ? undefined : <CompareButton noteIds={selectedIds} />}
    >
      <CardList
        ref={listRef}
        items={noteIds}
        getKey={(noteId) => noteId}
        extraData={selectedIds}
        renderCard={(noteId) => (
          <MyNoteCard
            noteId={noteId}
            isSelected={selectedIds?.includes(noteId) ?? null}
            onPress={pressNote}
            onLongPress={startSelection}
          />
        )}
        estimatedCardHeight={ESTIMATED_CARD_HEIGHT}
        header={<DraftList />}
        emptyState={hasNotes ? <NoMatches onClear={() => updateQuery(DEFAULT_QUERY)} /> : <NoNotes />}
        onRefresh={sync.syncNow}
        onEndReached={() => setLimit(noteIds.length + PAGE_SIZE)}
        contentStyle={tabContentStyle}
      />
    </TabScreen>
  );
}

function summarizeNotes({notes}: Account): {hasNotes: boolean; canCompare: boolean} {
  const firstNoteIds = notes.listNoteIds(DEFAULT_QUERY, COMPARED_NOTE_RANGE.min);
  return {hasNotes: firstNoteIds.length > 0, canCompare: firstNoteIds.length === COMPARED_NOTE_RANGE.min};
}

function NoNotes(): ReactElement {
  const {t} = useTranslation(['myNotes', 'common']);
  const openNewNote = useOpenNewNote();
  return (
    <EmptyState icon={NotebookPen} title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('common:newNote')} onPress={openNewNote} />
      <ImportButton appearance="labeled" />
    </EmptyState>
  );
}

function NoMatches({onClear}: {onClear(): void}): ReactElement {
  const {t} = useTranslation(['myNotes', 'common']);
  return (
    <EmptyState icon={SearchX} title={t('noMatches')}>
      <Button variant="secondary" label={t('common:clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
