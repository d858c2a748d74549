import {formatTenths} from '@viewing-notes/domain/format/format-number';
import {NOTE_RANGES} from '@viewing-notes/domain/notes/note-limits';
import {calculateOverallScore, SCORE_FIELDS, type Scores} from '@viewing-notes/domain/notes/scores';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius, spacing} from '../../ui/tokens.ts';

/** The width of the longest word in a label, at the default font scale. */
const MIN_LABEL_WIDTH = 88;
const MIN_SCORES_WIDTH = 190;
/** A larger label leaves no space for its bar and score. */
const MAX_LABEL_FONT_SCALE = 2;

export function ScoresCard({scores}: {scores: Scores}): ReactElement {
  const {t} = useTranslation('note');
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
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
      <View style={[styles.scores, {flexBasis: MIN_SCORES_WIDTH * fontScale}]}>
        {SCORE_FIELDS.map((field) => (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${t(`fields.${field}`)}: ${scores[field]}`}
            style={styles.score}
          >
            <Text
              variant="callout"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[styles.scoreLabel, {minWidth: MIN_LABEL_WIDTH * fontScale}]}
            >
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
  scores: {flexGrow: 1, flexShrink: 1, gap: 2},
  score: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  scoreLabel: {flex: 1},
  track: {flex: 1.2, borderRadius: radius.pill, backgroundColor: colors.muted},
  bar: {height: 6, borderRadius: radius.pill, backgroundColor: colors.primary},
}));
