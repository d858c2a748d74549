import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import partition from 'lodash/partition.js';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImageUp from 'lucide-react-native/icons/image-up';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LocalPhoto} from '../../../data/local-records.ts';
import {Badge} from '../../../ui/badge.tsx';
import {BottomSheet} from '../../../ui/bottom-sheet.tsx';
import {ListRow} from '../../../ui/list-row.tsx';
import {createThemedStyles} from '../../../ui/theme.ts';
import {radius, spacing} from '../../../ui/tokens.ts';
import {PhotoImage} from '../../note-display/note-photo.tsx';
import {UPLOAD_STATE_STYLES} from './upload-state-styles.ts';

interface PhotoSheetProps {
  noteId: string;
  photo: LocalPhoto;
  /** All of the note's photos in order, `photo` included. */
  references: PhotoReference[];
  onChange(references: PhotoReference[]): void;
  onClose(): void;
}

/** Stays open after a move by one position, so that repeated taps move the photo further. */
export function PhotoSheet({noteId, photo, references, onChange, onClose}: PhotoSheetProps): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const styles = useStyles();
  const index = references.findIndex(({id}) => id === photo.id);
  const [selected, others] = partition(references, ({id}) => id === photo.id);

  function movePhoto(targetIndex: number): void {
    onChange([...others.slice(0, targetIndex), ...selected, ...others.slice(targetIndex)]);
  }

  function makeCover(): void {
    movePhoto(0);
    onClose();
  }

  function removePhoto(): void {
    onChange(others);
    onClose();
  }

  return (
    <BottomSheet
      title={t('note:photoPosition', {position: index + 1, photoCount: references.length})}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <PhotoImage noteId={noteId} photoId={photo.id} size="full" contentFit="contain" />
      </View>
      <View style={styles.badges}>
        <Badge {...UPLOAD_STATE_STYLES[photo.uploadState]} label={t(`note:uploadState.${photo.uploadState}`)} />
        {photo.isAdImage && <Badge icon={Lock} label={t('photos.adImage')} />}
      </View>
      <View>
        {references.length > 1 && (
          <>
            <ListRow icon={ImageUp} label={t('photos.makeCover')} isDisabled={index === 0} onPress={makeCover} />
            <ListRow
              icon={ArrowLeft}
              label={t('photos.moveEarlier')}
              isDisabled={index === 0}
              onPress={() => movePhoto(index - 1)}
            />
            <ListRow
              icon={ArrowRight}
              label={t('photos.moveLater')}
              isDisabled={index === references.length - 1}
              onPress={() => movePhoto(index + 1)}
            />
          </>
        )}
        <ListRow icon={Trash} label={t('photos.remove')} isDestructive onPress={removePhoto} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.muted},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
