import {formatArea, joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatPrice} from '@viewing-notes/domain/format/format-price';
import {readNumberFields} from '@viewing-notes/domain/notes/note-form-numbers';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NoteListQuery} from '../../data/account.ts';
import type {Draft} from '../../data/local-records.ts';
import {useLanguage} from '../../i18n/use-language.ts';
import {Badge} from '../../ui/badge.tsx';
import {Button} from '../../ui/button.tsx';
import {Card} from '../../ui/card.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {Text} from '../../ui/text.tsx';
import {MIN_TOUCH_SIZE, spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {useDeleteConfirmation} from '../dialogs/use-delete-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import {isDraftMatching} from './note-list-query.ts';

const COLLAPSED_DRAFT_COUNT = 3;

export function DraftList({query}: {query: NoteListQuery}): ReactElement | null {
  const {t} = useTranslation('myNotes');
  const drafts = useLocalQuery((account) =>
    account.drafts.listDrafts().filter((draft) => isDraftMatching(draft, query)),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) {
    return null;
  }
  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  return (
    <View style={styles.list}>
      {visibleDrafts.map((draft) => (
        <DraftRow key={draft.noteId} draft={draft} />
      ))}
      {drafts.length > COLLAPSED_DRAFT_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? t('drafts.showFewer') : t('drafts.showAll', {draftCount: drafts.length})}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function DraftRow({draft: {noteId, values, origin}}: {draft: Draft}): ReactElement {
  const {t} = useTranslation(['myNotes', 'note']);
  const confirmDeletion = useDeleteConfirmation();
  const navigation = useRootNavigation();
  const runLocalWrite = useLocalWrite();
  const language = useLanguage();
  const title = values.title.trim() || t('note:untitled');
  const {price, areaPing} = readNumberFields(values, ['price', 'areaPing']);
  const summary = joinFacts([
    price !== null && formatPrice(price, values.dealType, language),
    areaPing !== null && formatArea(areaPing, language),
  ]);

  async function deleteDraft(): Promise<void> {
    if (await confirmDeletion(t('drafts.deleteTitle'), t('drafts.deleteMessage'))) {
      runLocalWrite(({drafts}) => drafts.deleteDraft(noteId));
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('NoteEditor', {noteId})} style={styles.openButton}>
        <Badge label={t('note:draft')} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={origin === 'editor' ? 'textSecondary' : 'danger'}>
            {origin === 'editor' && summary !== '' ? summary : t(`drafts.origin.${origin}`)}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={Trash} color="textSecondary" label={t('drafts.delete', {title})} onPress={deleteDraft} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, paddingBottom: spacing.md},
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingRight: spacing.xs},
  openButton: {flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
