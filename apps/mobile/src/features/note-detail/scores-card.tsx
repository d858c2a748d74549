import {formatTenths} from '@viewing-notes/domain/format/format-number';
import {NOTE_RANGES} from '@viewing-notes/domain/notes/note-limits';
import {calculateOverallScore, SCORE_FIELDS, type Scores} from '@viewing-notes/domain/notes/scores';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius, spacing} from '../../ui/tokens.ts';

export function ScoresCard({scores}: {scores: Scores}): ReactElement {
  const {t} = useTranslation('note');
  const styles = useStyles();
  const overallScore = formatTenths(calculateOverallScore(scores));
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`${t('fields.overallScore')}: ${overallScore}`} style={styles.overall}>
        <Text variant="largeTitle" style={styles.overallValue}>
          {overallScore}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('fields.overallScore')}
        </Text>
      </View>
      <View style={styles.scores}>
        {SCORE_FIELDS.map((field) => (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${t(`fields.${field}`)}: ${scores[field]}`}
            style={styles.score}
          >
            <Text variant="callout" style={styles.scoreLabel}>
              {t(`fields.${field}`)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, {width: `${(scores[field] / NOTE_RANGES.score.max) * 100}%`}]} />
            </View>
            <Text variant="heading">{scores[field]}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: spacing.lg},
  overall: {alignItems: 'center'},
  overallValue: {fontSize: 36, lineHeight: 44},
  scores: {flexGrow: 1, flexBasis: 190, gap: 2},
  score: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  scoreLabel: {flex: 1, minWidth: 88},
  track: {flex: 1.2, borderRadius: radius.pill, backgroundColor: colors.muted},
  bar: {height: 6, borderRadius: radius.pill, backgroundColor: colors.primary},
}));
