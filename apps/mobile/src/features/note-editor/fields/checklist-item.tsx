import {listRedFlags} from '@viewing-notes/domain/notes/checklists';
import {
  CHECKLIST_ANSWERS,
  type ChecklistAnswer,
  type ChecklistKey,
  type DealType,
} from '@viewing-notes/domain/notes/note-enums';
import type {ParseKeys} from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../ui/icon.tsx';
import {Text} from '../../../ui/text.tsx';
import {createThemedStyles, useColors} from '../../../ui/theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing, TONE_COLORS, type Tone} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';

const ANSWER_TONES: Record<ChecklistAnswer, Tone> = {ok: 'primary', problem: 'danger', not_applicable: 'neutral'};

interface ChecklistItemProps {
  dealType: DealType;
  /** A key of the checklist of `dealType`. */
  itemKey: ChecklistKey;
  answer: ChecklistAnswer | undefined;
  onPress(itemKey: ChecklistKey, answer: ChecklistAnswer): void;
}

export function ChecklistItem({dealType, itemKey, answer, onPress}: ChecklistItemProps): ReactElement {
  const {t} = useTranslation('checklist');
  const styles = useStyles();
  const colors = useColors();
  const statement = t(`items.${dealType}.${itemKey}` as ParseKeys<'checklist'>);
  const isRedFlag = listRedFlags(dealType, {[itemKey]: answer}).length > 0;
  return (
    <View style={styles.item}>
      <Text>{statement}</Text>
      <View role="radiogroup" aria-label={statement} style={styles.answers}>
        {CHECKLIST_ANSWERS.map((option) => {
          const isSelected = option === answer;
          const {background, foreground} = TONE_COLORS[ANSWER_TONES[option]];
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              accessibilityHint={statement}
              onPress={() => onPress(itemKey, option)}
              style={[
                styles.answer,
                isSelected && {backgroundColor: colors[background], borderColor: colors[foreground]},
              ]}
            >
              {isSelected && isRedFlag && <Icon icon={Flag} size={14} color="danger" isFilled />}
              <Text variant={isSelected ? 'label' : 'callout'} color={isSelected ? foreground : 'textSecondary'}>
                {t(`answers.${option}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {gap: spacing.sm, paddingBottom: spacing.xs},
  answers: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  answer: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
