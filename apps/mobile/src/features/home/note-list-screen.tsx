import type {LegendListRef} from '@legendapp/list/react-native';
import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, type ComponentType, type ReactElement, type ReactNode} from 'react';
import {CardList} from '../../ui/card-list.tsx';
import {LoadingState} from '../../ui/loading-state.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {useSyncOnFocus} from '../account/use-sync-on-focus.ts';
import {CompareButton, SelectionModeButton} from '../compare/selection-controls.tsx';
import {useCompareSelection} from '../compare/use-compare-selection.ts';
import type {SelectableCardProps} from '../note-display/note-card.tsx';
import {SyncBanner} from './sync-banner.tsx';
import {tabContentStyle, TabScreen} from './tab-screen.tsx';

interface NoteListScreenProps {
  title: string;
  noteIds: readonly string[];
  CardComponent: ComponentType<SelectableCardProps>;
  estimatedCardHeight: number;
  canCompare: boolean;
  emptyState: ReactElement;
  /** Displayed before the Compare button, outside selection mode. */
  action?: ReactNode;
  filters?: ReactNode;
  /** A change of this value scrolls the list to its top. */
  scrollResetKey?: unknown;
  header?: ReactElement;
  onEndReached?(): void;
}

/** A tab that lists locally stored notes, and selects some of them for Compare. */
export function NoteListScreen({CardComponent, scrollResetKey, ...props}: NoteListScreenProps): ReactElement {
  const {sync} = useAccount();
  const selection = useCompareSelection();
  const {selectedIds, pressNote, startSelection} = selection;
  const listRef = useRef<LegendListRef>(null);
  const isLoading = useLocalQuery(() => !sync.hasPulledChanges() && sync.getStatus().failure === null);
  useScrollToTop(listRef);
  useSyncOnFocus();

  useEffect(() => void listRef.current?.scrollToOffset({offset: 0, animated: false}), [scrollResetKey]);

  return (
    <TabScreen
      title={props.title}
      actions={
        <>
          {selectedIds === null && props.action}
          {(props.canCompare || selectedIds !== null) && <SelectionModeButton selection={selection} />}
        </>
      }
      toolbar={
        <>
          {props.filters}
          <SyncBanner />
        </>
      }
      floatingAction={selectedIds === null ? undefined : <CompareButton noteIds={selectedIds} />}
    >
      <CardList
        ref={listRef}
        items={props.noteIds}
        getKey={(noteId) => noteId}
        extraData={selectedIds}
        renderCard={(noteId) => (
          <CardComponent
            noteId={noteId}
            isSelected={selectedIds?.includes(noteId) ?? null}
            onPress={pressNote}
            onLongPress={startSelection}
          />
        )}
        estimatedCardHeight={props.estimatedCardHeight}
        header={props.header}
        emptyState={isLoading ? <LoadingState /> : props.emptyState}
        onRefresh={sync.syncNow}
        onEndReached={props.onEndReached}
        contentStyle={tabContentStyle}
      />
    </TabScreen>
  );
}
