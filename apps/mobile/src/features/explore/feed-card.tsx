import type {PublicNote} from '@viewing-notes/domain/api/notes';
import {formatArea, formatRegion, joinFacts} from '@viewing-notes/domain/format/format-home';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {AuthorLine} from '../community/author-line.tsx';
import {OwnerEngagementBar, ReaderEngagementBar} from '../community/engagement-bar.tsx';
import {useListedNote} from '../community/public-note-cache.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import {NotePhoto} from '../note-display/note-photo.tsx';
import {OverallScore} from '../note-display/overall-score.tsx';
import {PriceText} from '../note-display/price-text.tsx';

export const FeedCard = memo(function FeedCard({listedNote}: {listedNote: PublicNote}): ReactElement {
  const {t} = useTranslation('note');
  const language = useLanguage();
  const navigation = useRootNavigation();
  const note = useListedNote(listedNote);
  const ownNote = useLocalQuery(({notes}) => notes.getNote(listedNote.id));

  function openNote(): void {
    if (navigation.isFocused()) {
      navigation.push('NoteDetail', {noteId: listedNote.id});
    }
  }

  if (note === null) {
    return (
      <Card>
        <Text color="textSecondary">{t('unavailable')}</Text>
      </Card>
    );
  }
  const coverPhoto = note.photos[0];
  return (
    <Card style={styles.card}>
      <Touchable onPress={openNote}>
        {coverPhoto && <NotePhoto noteId={note.id} photoId={coverPhoto.id} size="thumbnail" style={styles.cover} />}
        <View style={styles.summary}>
          <View style={styles.row}>
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {note.title}
            </Text>
            <OverallScore scores={note} />
          </View>
          <View style={[styles.row, styles.priceRow]}>
            {note.price !== null && <PriceText price={note.price} dealType={note.dealType} />}
            <Text variant="caption" color="textSecondary" style={styles.facts}>
              {joinFacts([
                note.price === null && t(`dealType.${note.dealType}`),
                formatRegion(note, language),
                note.areaPing !== null && formatArea(note.areaPing, language),
              ])}
            </Text>
          </View>
          {note.notes !== null && (
            <Text variant="callout" numberOfLines={2}>
              {note.notes}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={[styles.row, styles.footer]}>
        <AuthorLine author={note.owner} postedAt={note.publishedAt ?? note.updatedAt} />
        {ownNote === null ? (
          <ReaderEngagementBar note={note} onComment={openNote} />
        ) : (
          <OwnerEngagementBar note={ownNote} onComment={openNote} />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  cover: {width: '100%', aspectRatio: 2.2},
  summary: {gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm},
  title: {flex: 1},
  priceRow: {flexWrap: 'wrap', justifyContent: 'space-between'},
  facts: {flexShrink: 1},
  footer: {padding: spacing.xs, paddingLeft: spacing.md},
});
