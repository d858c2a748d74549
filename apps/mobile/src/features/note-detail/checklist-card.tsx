import {listChecklistKeys} from '@viewing-notes/domain/notes/checklists';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../ui/badge.tsx';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';

/** In display order: problems first. */
const ANSWER_BADGES = [
  {answer: 'problem', icon: X, tone: 'danger'},
  {answer: 'ok', icon: Check, tone: 'primary'},
  {answer: 'not_applicable', icon: Minus, tone: 'neutral'},
] as const;

export function ChecklistCard({content: {dealType, privateDetails}}: {content: NoteContent}): ReactElement | null {
  const {t} = useTranslation('checklist');
  const itemTexts: Record<string, string> = t(`items.${dealType}`, {returnObjects: true});
  const keys = listChecklistKeys(dealType);
  const answeredItems = ANSWER_BADGES.flatMap((badge) =>
    keys.filter((key) => privateDetails.checklistAnswers[key] === badge.answer).map((key) => ({key, ...badge})),
  );
  if (answeredItems.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('title')}
      accessory={<Text variant="caption" color="textSecondary">{`${answeredItems.length}/${keys.length}`}</Text>}
    >
      {answeredItems.map(({key, answer, icon, tone}) => (
        <View key={key} accessible role="listitem" style={styles.item}>
          <Text variant="callout" style={styles.itemText}>
            {itemTexts[key]}
          </Text>
          <Badge tone={tone} icon={icon} label={t(`answers.${answer}`)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  itemText: {flex: 1},
});
