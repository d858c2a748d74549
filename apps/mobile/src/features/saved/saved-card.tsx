import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../ui/badge.tsx';
import {Card} from '../../ui/card.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {Icon} from '../../ui/icon.tsx';
import {FieldMessage} from '../../ui/text-field.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {MyNoteCard} from '../my-notes/my-note-card.tsx';
import {NoteCard, type SelectableCardProps} from '../note-display/note-card.tsx';
import {MemoPreview} from './memo-preview.tsx';
import {useSave} from './use-save.ts';

export const SavedCard = memo(function SavedCard(cardProps: SelectableCardProps): ReactElement | null {
  const {t} = useTranslation(['community', 'note']);
  const save = useLocalQuery(({saves}) => saves.getSave(cardProps.noteId));
  const {toggleSave} = useSave(cardProps.noteId, null);
  if (save === null) {
    return null;
  }

  const footer = (
    <View style={styles.row}>
      <View style={styles.fill}>
        <MemoPreview save={save} />
        {save.rejection !== null && <FieldMessage error={t('memo.localOnly')} />}
      </View>
      <IconButton icon={BookmarkX} color="textSecondary" label={t('unsave.label')} onPress={toggleSave} />
    </View>
  );
  if (save.isOwnNote) {
    return <MyNoteCard {...cardProps} footer={footer} />;
  }
  if (save.note === null) {
    return (
      <Card>
        <View style={styles.row}>
          <Icon icon={EyeOff} color="textSecondary" />
          <Text color="textSecondary" style={styles.fill}>
            {t('note:unavailable')}
          </Text>
        </View>
        {footer}
      </Card>
    );
  }
  return (
    <NoteCard
      {...cardProps}
      home={save.note}
      coverPhotoId={save.note.photos[0]?.id}
      badges={save.isPending && <Badge icon={CloudUpload} label={t('note:pending')} />}
      footer={footer}
    />
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
