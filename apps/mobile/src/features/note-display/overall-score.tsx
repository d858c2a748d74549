import {formatTenths} from '@viewing-notes/domain/format/format-number';
import {calculateOverallScore, type Scores} from '@viewing-notes/domain/notes/scores';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';

/** A star and the score, aligned to the end of its row. */
export function OverallScore({scores}: {scores: Scores}): ReactElement {
  const {t} = useTranslation('note');
  const scoreText = formatTenths(calculateOverallScore(scores));
  return (
    <View style={styles.row}>
      <Icon icon={Star} size={16} color="star" isFilled />
      <Text variant="heading" aria-label={`${t('fields.overallScore')} ${scoreText}`}>
        {scoreText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginStart: 'auto'},
});
