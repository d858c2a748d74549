import {formatShortDate} from '@viewing-notes/domain/format/format-date';
import {formatArea, formatFloors, formatRegion, joinFacts} from '@viewing-notes/domain/format/format-home';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import compact from 'lodash/compact.js';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {SelectionMark} from '../../ui/selection-mark.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius, spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {NotePhoto} from './note-photo.tsx';
import {OverallScore} from './overall-score.tsx';
import {PriceText} from './price-text.tsx';
import {usePricePerPingText} from './use-price-per-ping-text.ts';

export interface SelectableCardProps {
  noteId: string;
  /** Null outside selection mode. In it, the card is a checkbox. */
  isSelected: boolean | null;
  onPress(noteId: string): void;
  onLongPress(noteId: string): void;
}

interface NoteCardProps extends SelectableCardProps {
  home: HomeDescription;
  coverPhotoId: string | undefined;
  /** Displayed after the title outside selection mode. */
  titleAccessory?: ReactNode;
  badges?: ReactNode;
  /** Displayed under the pressable area, so it may have controls of its own. */
  footer?: ReactNode;
}

/** A row of My Notes or Saved. */
export function NoteCard(props: NoteCardProps): ReactElement {
  const {noteId, home, coverPhotoId, isSelected, onPress, onLongPress, titleAccessory, badges, footer} = props;
  const {t} = useTranslation('note');
  const language = useLanguage();
  const styles = useStyles();
  const pricePerPingText = usePricePerPingText(home);
  const sizeFacts = compact([
    home.areaPing !== null && formatArea(home.areaPing, language),
    formatFloors(home, language),
    pricePerPingText,
  ]);

  return (
    <Card style={isSelected === true && styles.selectedCard}>
      <Touchable
        role={isSelected === null ? 'button' : 'checkbox'}
        aria-checked={isSelected ?? undefined}
        onPress={() => onPress(noteId)}
        onLongPress={() => onLongPress(noteId)}
        style={styles.row}
      >
        <NotePhoto noteId={noteId} photoId={coverPhotoId} size="thumbnail" style={styles.cover} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {home.title}
            </Text>
            {isSelected === null ? titleAccessory : <SelectionMark isSelected={isSelected} />}
          </View>
          <Text variant="caption" color="textSecondary">
            {joinFacts([
              t(`dealType.${home.dealType}`),
              formatRegion(home, language),
              home.viewedOn !== null && formatShortDate(home.viewedOn),
            ])}
          </Text>
          <View style={styles.priceRow}>
            {home.price !== null && <PriceText price={home.price} dealType={home.dealType} />}
            <OverallScore scores={home} />
          </View>
          {sizeFacts.length > 0 && <FactLine facts={sizeFacts} />}
          <View style={styles.badges}>{badges}</View>
        </View>
      </Touchable>
      {footer}
    </Card>
  );
}

/** Wraps between facts. A single Text would wrap between any two Chinese characters. */
function FactLine({facts}: {facts: string[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.factLine}>
      {facts.map((fact, index) => (
        <Text key={fact} variant="caption" color="textSecondary" style={styles.fact}>
          {index < facts.length - 1 ? `${fact} ·` : fact}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selectedCard: {borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}`},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  cover: {width: '31%', maxWidth: 120, aspectRatio: 0.94, borderRadius: radius.control},
  summary: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  priceRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  factLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 3},
  fact: {flexShrink: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
}));
