import {NOTE_RANGES} from '@viewing-notes/domain/notes/note-limits';
import type {Scores} from '@viewing-notes/domain/notes/scores';
import range from 'lodash/range.js';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLanguage} from '../../../i18n/use-language.ts';
import {Icon} from '../../../ui/icon.tsx';
import {FieldMessage} from '../../../ui/text-field.tsx';
import {Text} from '../../../ui/text.tsx';
import {MIN_TOUCH_SIZE, spacing} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';
import {useNoteField} from '../form/use-note-field.ts';

const STAR_COUNTS = range(NOTE_RANGES.score.min, NOTE_RANGES.score.max + 1);

/** The width of the longest word in a label. With less space, every row puts its stars under its label. */
const MIN_LABEL_WIDTHS = {'zh-TW': 58, en: 92};

interface StarFieldProps {
  path: keyof Scores | 'agentRating.rating';
  label: string;
  /** When set, a second tap on the selected star clears the rating. */
  isOptional?: boolean;
}

export function StarField({path, label, isOptional = false}: StarFieldProps): ReactElement {
  const {t} = useTranslation('noteEditor');
  const minLabelWidth = MIN_LABEL_WIDTHS[useLanguage()] * useWindowDimensions().fontScale;
  const {value, setValue, errorCode} = useNoteField(path);

  function selectStarCount(starCount: number): void {
    Keyboard.dismiss();
    setValue(isOptional && starCount === value ? null : starCount);
  }

  return (
    <View style={errorCode !== undefined && styles.invalidField}>
      <View style={styles.row}>
        <Text variant="callout" style={[styles.label, {flexBasis: minLabelWidth}]}>
          {label}
        </Text>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {STAR_COUNTS.map((starCount) => {
            const isFilled = value !== null && starCount <= value;
            const outlineColor = errorCode === undefined ? 'controlBorder' : 'danger';
            return (
              <Touchable
                key={starCount}
                role="radio"
                aria-label={t('starCount', {label, starCount})}
                aria-checked={starCount === value}
                onPress={() => selectStarCount(starCount)}
                style={styles.star}
              >
                <Icon icon={Star} size={28} color={isFilled ? 'star' : outlineColor} isFilled={isFilled} />
              </Touchable>
            );
          })}
        </View>
      </View>
      <FieldMessage error={errorCode && t('errors.scoreRequired')} />
    </View>
  );
}

const styles = StyleSheet.create({
  invalidField: {paddingBottom: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  label: {flexGrow: 1, flexShrink: 1, marginVertical: -spacing.xs},
  // The margin aligns the outer stars, instead of their touch targets, with the surrounding text.
  stars: {flexDirection: 'row', marginHorizontal: -spacing.sm},
  star: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
