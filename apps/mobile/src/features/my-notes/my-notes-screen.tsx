import {COMPARED_NOTE_RANGE} from '@viewing-notes/domain/notes/comparison';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Account, NoteListQuery} from '../../data/account.ts';
import {removeZhuyin} from '../../i18n/zhuyin.ts';
import {Button} from '../../ui/button.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {NoteListScreen} from '../home/note-list-screen.tsx';
import {useOpenNewNote} from '../navigation/use-open-new-note.ts';
import {DraftList} from './draft-list.tsx';
import {ImportButton} from './import-button.tsx';
import {MatchCount} from './match-count.tsx';
import {MyNoteCard} from './my-note-card.tsx';
import {NoteFilters} from './note-filters.tsx';
import {DEFAULT_QUERY, hasFilter} from './note-list-query.ts';

const PAGE_SIZE = 40;
const ESTIMATED_CARD_HEIGHT = 140;

export function MyNotesScreen(): ReactElement {
  const {t} = useTranslation();
  const [typedQuery, setTypedQuery] = useState(DEFAULT_QUERY);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useMemo(() => ({...typedQuery, searchText: removeZhuyin(typedQuery.searchText)}), [typedQuery]);
  const noteIds = useLocalQuery(useCallback(({notes}) => notes.listNoteIds(query, limit), [limit, query]));
  const {hasNotes, canCompare} = useLocalQuery(summarizeNotes);

  function updateQuery(update: Partial<NoteListQuery>): void {
    setTypedQuery({...typedQuery, ...update});
    setLimit(PAGE_SIZE);
  }

  return (
    <NoteListScreen
      title={t('tabs.myNotes')}
      noteIds={noteIds}
      CardComponent={MyNoteCard}
      estimatedCardHeight={ESTIMATED_CARD_HEIGHT}
      canCompare={canCompare}
      emptyState={hasNotes ? <NoMatches onClear={() => updateQuery(DEFAULT_QUERY)} /> : <NoNotes />}
      action={hasNotes && <ImportButton appearance="icon" />}
      filters={(hasNotes || hasFilter(typedQuery)) && <NoteFilters query={typedQuery} onChange={updateQuery} />}
      scrollResetKey={query}
      header={
        <View>
          <DraftList query={query} />
          {hasFilter(query) && noteIds.length > 0 && <MatchCount query={query} />}
        </View>
      }
      onEndReached={() => setLimit(noteIds.length + PAGE_SIZE)}
    />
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
