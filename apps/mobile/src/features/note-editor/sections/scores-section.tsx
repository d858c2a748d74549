import {formatTenths} from '@viewing-notes/domain/format/format-number';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {calculateOverallScore, SCORE_FIELDS} from '@viewing-notes/domain/notes/scores';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../ui/card.tsx';
import {Text} from '../../../ui/text.tsx';
import {spacing} from '../../../ui/tokens.ts';
import {StarField} from '../fields/star-field.tsx';
import {useFormSelector} from '../form/use-note-field.ts';

export function ScoresSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const overallScore = useFormSelector(selectOverallScore);
  const overallScoreText = overallScore !== null && (
    <Text variant="heading" color="primary">
      {t('overallScore', {score: formatTenths(overallScore)})}
    </Text>
  );
  return (
    <Card title={t('sections.scores')} accessory={overallScoreText} style={styles.card}>
      <View>
        {SCORE_FIELDS.map((path) => (
          <StarField key={path} path={path} label={t(`note:fields.${path}`)} />
        ))}
      </View>
    </Card>
  );
}

function selectOverallScore({scoreLayout, scoreBuild, scoreSurroundings}: NoteFormValues): number | null {
  return scoreLayout === null || scoreBuild === null || scoreSurroundings === null
    ? null
    : calculateOverallScore({scoreLayout, scoreBuild, scoreSurroundings});
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.sm},
});
