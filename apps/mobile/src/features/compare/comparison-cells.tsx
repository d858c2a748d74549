import compact from 'lodash/compact.js';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {MIN_TOUCH_SIZE, spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import type {ComparedNote} from './compared-note.ts';
import type {ComparisonCell} from './use-comparison.ts';

/** The row's label displays it instead of each cell, where it would wrap an amount between two digits. */
export const CURRENCY_PREFIX = 'NT$';
const LINE_BREAK_PATTERN = /(?<=,)(?=\d{3},\d{3}(?!,))|(?=\/mo)/g;
const ZERO_WIDTH_SPACE = '\u200B';

/** The title row is sticky, so its flag remains visible beside the scores. */
export function TitleCell({note, maxFontScale}: {note: ComparedNote; maxFontScale: number}): ReactElement {
  const {id, home, redFlags} = note;
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('NoteDetail', {noteId: id})} style={styles.titleCell}>
      {redFlags.length > 0 && <Icon icon={Flag} size={10} color="danger" isFilled />}
      <Text
        variant="label"
        color={redFlags.length > 0 ? 'danger' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}
      >
        {home.title}
      </Text>
    </Touchable>
  );
}

export function RedFlagCell({note, maxFontScale}: {note: ComparedNote; maxFontScale: number}): ReactElement {
  const {t} = useTranslation(['note', 'compare']);
  const styles = useStyles();
  const flagNames = note.redFlags.map((key) => t(`redFlag.${key}`));
  const description = [note.home.title, t('redFlags'), flagNames.join(', ') || t('compare:unknown')].join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      style={[styles.cell, flagNames.length > 0 && styles.redFlagCell]}
    >
      {flagNames.length === 0 && (
        <Text variant="callout" style={styles.text}>
          —
        </Text>
      )}
      {flagNames.map((flagName) => (
        <Text key={flagName} variant="badge" color="danger" maxFontSizeMultiplier={maxFontScale} style={styles.text}>
          {flagName}
        </Text>
      ))}
    </View>
  );
}

interface ValueCellProps {
  label: string;
  cell: ComparisonCell;
  maxFontScale: number;
}

export function ValueCell({label, cell: {note, text, caption, isBest}, maxFontScale}: ValueCellProps): ReactElement {
  const {t} = useTranslation('compare');
  const styles = useStyles();
  const facts = compact([text, caption, isBest && t('best')]).join(', ') || t('unknown');
  return (
    <View
      accessible
      role="group"
      aria-label={`${note.home.title}, ${label}, ${facts}`}
      style={[styles.cell, isBest && styles.bestCell]}
    >
      <View style={styles.value}>
        {isBest && <Icon icon={Check} size={12} color="primary" />}
        <Text
          variant={isBest ? 'label' : 'callout'}
          color={isBest ? 'primary' : 'text'}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.text}
        >
          {text === null ? '—' : formatCellText(text)}
        </Text>
      </View>
      {caption !== null && (
        <Text variant="badge" color="onMuted" maxFontSizeMultiplier={maxFontScale} style={styles.text}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** An amount that is too wide for its cell wraps after its millions or before `/mo`, and not at any character. */
function formatCellText(text: string): string {
  return text.replace(CURRENCY_PREFIX, '').replace(LINE_BREAK_PATTERN, ZERO_WIDTH_SPACE);
}

const useStyles = createThemedStyles((colors) => ({
  titleCell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  cell: {flex: 1, minHeight: 36, justifyContent: 'center', paddingVertical: 2, borderRadius: spacing.sm},
  bestCell: {backgroundColor: colors.primarySoft},
  redFlagCell: {gap: spacing.xs, paddingVertical: spacing.xs, backgroundColor: colors.dangerSoft},
  value: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2},
  text: {flexShrink: 1, textAlign: 'center'},
}));
