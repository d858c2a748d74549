import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../../i18n/use-language.ts';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius, spacing} from '../../ui/tokens.ts';
import {CostAssumptions} from '../costs/cost-assumptions.tsx';
import {NotePhoto} from '../note-display/note-photo.tsx';
import {CURRENCY_PREFIX, RedFlagCell, TitleCell, ValueCell} from './comparison-cells.tsx';
import type {Comparison, ComparisonCell} from './use-comparison.ts';

// Widths are in points, at the default font scale.
const LABEL_COLUMN_WIDTHS = {'zh-TW': 56, en: 84};
const PREFERRED_CELL_WIDTH = 92;
const LONGEST_NUMBER_WIDTH = 64;
const TABLE_INSET = 4 * spacing.sm;

export function ComparisonTable({notes, rows}: Comparison): ReactElement {
  const {t} = useTranslation('note');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {labelWidth, maxFontScale} = useTableLayout(notes.length);
  return (
    <View style={[styles.table, {marginBottom: insets.bottom + spacing.sm}]}>
      <ScrollView stickyHeaderIndices={[1]} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View>
          {notes.some(({coverPhotoId}) => coverPhotoId !== undefined) && (
            <TableRow labelWidth={labelWidth}>
              {notes.map(({id, coverPhotoId}) => (
                <NotePhoto key={id} noteId={id} photoId={coverPhotoId} size="thumbnail" style={styles.cover} />
              ))}
            </TableRow>
          )}
        </View>
        <View style={styles.divider}>
          <TableRow labelWidth={labelWidth}>
            {notes.map((note) => (
              <TitleCell key={note.id} note={note} maxFontScale={maxFontScale} />
            ))}
          </TableRow>
        </View>
        {notes.some(({redFlags}) => redFlags.length > 0) && (
          <TableRow label={t('redFlags')} labelWidth={labelWidth}>
            {notes.map((note) => (
              <RedFlagCell key={note.id} note={note} maxFontScale={maxFontScale} />
            ))}
          </TableRow>
        )}
        {rows.map(({label, cells}) => (
          <TableRow key={label} label={appendCurrency(label, cells)} labelWidth={labelWidth}>
            {cells.map((cell) => (
              <ValueCell key={cell.note.id} label={label} cell={cell} maxFontScale={maxFontScale} />
            ))}
          </TableRow>
        ))}
        <CostAssumptions homes={notes.map(({home}) => home)} />
      </ScrollView>
    </View>
  );
}

function appendCurrency(label: string, cells: ComparisonCell[]): string {
  return cells.some(({text}) => text?.startsWith(CURRENCY_PREFIX)) ? `${label} (${CURRENCY_PREFIX})` : label;
}

interface TableLayout {
  /** Null when a label column would leave the cells too narrow; each label then stands above its row. */
  labelWidth: number | null;
  /** The largest font scale at which a number fits on one line of a cell. */
  maxFontScale: number;
}

function useTableLayout(noteCount: number): TableLayout {
  const {width, fontScale} = useWindowDimensions();
  const tableWidth = width - TABLE_INSET;
  const labelWidth = LABEL_COLUMN_WIDTHS[useLanguage()] * fontScale;
  const hasLabelColumn = (tableWidth - labelWidth) / noteCount >= PREFERRED_CELL_WIDTH * fontScale;
  return {
    labelWidth: hasLabelColumn ? labelWidth : null,
    maxFontScale: Math.max(1, tableWidth / noteCount / LONGEST_NUMBER_WIDTH),
  };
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
    <View
      style={[
        styles.row,
        labelWidth !== null && styles.inlineRow,
        label !== undefined && [styles.bodyRow, styles.divider],
      ]}
    >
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
  bodyRow: {paddingVertical: 6},
  divider: {borderBottomWidth: 1, borderBottomColor: colors.border},
  cells: {flexDirection: 'row', gap: spacing.xs},
  inlineCells: {flex: 1},
  cover: {flex: 1, height: 68, borderRadius: radius.control},
}));
