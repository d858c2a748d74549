import {listRedFlags} from '@viewing-notes/domain/notes/checklists';
import compact from 'lodash/compact.js';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../../i18n/use-language.ts';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import {NotePhoto} from '../note-display/note-photo.tsx';
import {RedFlagBadges} from '../note-display/red-flag-badges.tsx';
import type {Comparison, ComparisonCell} from './use-comparison.ts';

const LABEL_COLUMN_WIDTHS = {'zh-TW': 56, en: 84};
const MIN_CELL_WIDTH = 92;
const TABLE_INSET = 4 * spacing.sm;

export function ComparisonTable({notes, rows}: Comparison): ReactElement {
  const {t} = useTranslation('note');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const labelWidth = useLabelColumnWidth(notes.length);
  const hasRedFlags = notes.some(
    ({ownContent}) =>
      ownContent !== null && listRedFlags(ownContent.dealType, ownContent.privateDetails.checklistAnswers).length > 0,
  );
  return (
    <View style={[styles.table, {marginBottom: insets.bottom + spacing.sm}]}>
      <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
        <TableRow labelWidth={labelWidth}>
          {notes.map(({id, coverPhotoId}) => (
            <NotePhoto key={id} noteId={id} photoId={coverPhotoId} size="thumbnail" style={styles.cover} />
          ))}
        </TableRow>
        <View>
          <TableRow labelWidth={labelWidth}>
            {notes.map(({id, home}) => (
              <Touchable
                key={id}
                onPress={() => navigation.navigate('NoteDetail', {noteId: id})}
                style={styles.titleCell}
              >
                <Text variant="label" numberOfLines={2} style={styles.cellText}>
                  {home.title}
                </Text>
              </Touchable>
            ))}
          </TableRow>
        </View>
        {hasRedFlags && (
          <TableRow label={t('redFlags')} labelWidth={labelWidth}>
            {notes.map(({id, ownContent}) => (
              <View key={id} style={styles.redFlagCell}>
                {ownContent !== null && <RedFlagBadges content={ownContent} />}
              </View>
            ))}
          </TableRow>
        )}
        {rows.map(({label, cells}) => (
          <TableRow key={label} label={label} labelWidth={labelWidth}>
            {cells.map((cell) => (
              <ValueCell key={cell.note.id} label={label} cell={cell} />
            ))}
          </TableRow>
        ))}
      </ScrollView>
    </View>
  );
}

/** Returns null when a label column would leave the cells too narrow; each label then stands above its row. */
function useLabelColumnWidth(noteCount: number): number | null {
  const {width, fontScale} = useWindowDimensions();
  const labelWidth = LABEL_COLUMN_WIDTHS[useLanguage()] * fontScale;
  return (width - TABLE_INSET - labelWidth) / noteCount >= MIN_CELL_WIDTH * fontScale ? labelWidth : null;
}

interface TableRowProps {
  /** The header rows have none. */
  label?: string;
  labelWidth: number | null;
  children: ReactNode;
}

function TableRow({label, labelWidth, children}: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, labelWidth !== null && styles.inlineRow, label !== undefined && styles.bodyRow]}>
      <View style={{width: labelWidth ?? 'auto'}}>
        {label !== undefined && (
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        )}
      </View>
      <View style={[styles.cells, labelWidth !== null && styles.inlineCells]}>{children}</View>
    </View>
  );
}

function ValueCell({label, cell: {note, text, caption, isBest}}: {label: string; cell: ComparisonCell}): ReactElement {
  const {t} = useTranslation('compare');
  const styles = useStyles();
  const description = compact([note.home.title, label, text ?? t('unknown'), caption, isBest && t('best')]).join(', ');
  return (
    <View accessible role="group" aria-label={description} style={[styles.cell, isBest && styles.bestCell]}>
      <View style={styles.value}>
        {isBest && <Icon icon={Check} size={12} color="primary" />}
        <Text variant={isBest ? 'label' : 'callout'} color={isBest ? 'primary' : 'text'} style={styles.cellText}>
          {text ?? '—'}
        </Text>
      </View>
      {caption !== null && (
        <Text variant="badge" color="onMuted" style={styles.cellText}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexShrink: 1,
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {padding: spacing.sm},
  row: {backgroundColor: colors.surface},
  inlineRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  bodyRow: {paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.border},
  cells: {flexDirection: 'row', gap: spacing.xs},
  inlineCells: {flex: 1},
  cover: {flex: 1, height: 68, borderRadius: radius.control},
  titleCell: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  cell: {flex: 1, minHeight: 36, justifyContent: 'center', paddingVertical: 2, borderRadius: spacing.sm},
  bestCell: {backgroundColor: colors.primarySoft},
  redFlagCell: {flex: 1, minHeight: 36, alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
  value: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2},
  cellText: {flexShrink: 1, textAlign: 'center'},
}));
