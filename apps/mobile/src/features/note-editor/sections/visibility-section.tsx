import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../ui/badge.tsx';
import {Card} from '../../../ui/card.tsx';
import {Text} from '../../../ui/text.tsx';
import {spacing} from '../../../ui/tokens.ts';
import {useLocalQuery} from '../../account/account-context.ts';
import {SwitchRow} from '../fields/switch-row.tsx';
import {useNoteField} from '../form/use-note-field.ts';

export function VisibilitySection({noteId}: {noteId: string}): ReactElement {
  const {t} = useTranslation(['note', 'noteEditor']);
  const storedVisibility = useLocalQuery(({notes}) => notes.getNote(noteId)?.visibility ?? null);
  const {value, setValue} = useNoteField('visibility');
  const visibility = value ?? storedVisibility ?? 'private';
  const isPublic = visibility === 'public';

  function selectVisibility(selected: Visibility): void {
    setValue(selected === storedVisibility ? null : selected);
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('visibility.public')}
        isOn={isPublic}
        onChange={(isOn) => selectVisibility(isOn ? 'public' : 'private')}
      >
        <Text variant="heading">{t('fields.visibility')}</Text>
        <Badge
          icon={isPublic ? Globe : Lock}
          tone={isPublic ? 'primary' : 'neutral'}
          label={t(`visibility.${visibility}`)}
        />
      </SwitchRow>
      <Text variant="caption" color="textSecondary">
        {isPublic ? t('noteEditor:visibility.public') : t('ownerOnly')}
      </Text>
      {visibility !== (storedVisibility ?? 'private') && (
        <Text variant="caption" color="primary">
          {t('noteEditor:visibility.unsaved')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.xs},
});
