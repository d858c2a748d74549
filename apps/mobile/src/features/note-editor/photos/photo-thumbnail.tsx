import {joinFacts} from '@viewing-notes/domain/format/format-home';
import type {LucideIcon} from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalPhoto} from '../../../data/local-records.ts';
import {Badge} from '../../../ui/badge.tsx';
import {Icon} from '../../../ui/icon.tsx';
import {useColors} from '../../../ui/theme.ts';
import {radius, spacing, TONE_COLORS, type Tone} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';
import {NotePhoto} from '../../note-display/note-photo.tsx';
import {UPLOAD_STATE_STYLES} from './upload-state-styles.ts';

interface PhotoThumbnailProps {
  noteId: string;
  photo: LocalPhoto;
  /** Starts at 1, which is the cover. */
  position: number;
  photoCount: number;
  onPress(): void;
}

export function PhotoThumbnail({noteId, photo, position, photoCount, onPress}: PhotoThumbnailProps): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const isCover = position === 1;
  return (
    <Touchable
      aria-label={t('note:photoPosition', {position, photoCount})}
      aria-valuetext={joinFacts([
        isCover && t('photos.cover'),
        photo.isAdImage && t('photos.adImage'),
        t(`note:uploadState.${photo.uploadState}`),
      ])}
      onPress={onPress}
    >
      <NotePhoto noteId={noteId} photoId={photo.id} size="thumbnail" style={styles.photo} />
      <View style={styles.marks}>
        {photo.isAdImage && <IconMark icon={Lock} tone="neutral" />}
        <IconMark {...UPLOAD_STATE_STYLES[photo.uploadState]} />
      </View>
      {isCover && (
        <View style={styles.coverBadge}>
          <Badge label={t('photos.cover')} />
        </View>
      )}
    </Touchable>
  );
}

function IconMark({icon, tone}: {icon: LucideIcon; tone: Tone}): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <View style={[styles.mark, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} size={12} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {width: 76, height: 76, borderRadius: radius.control},
  marks: {position: 'absolute', top: spacing.xs, right: spacing.xs, flexDirection: 'row', gap: spacing.xs},
  mark: {padding: spacing.xs, borderRadius: radius.pill},
  coverBadge: {position: 'absolute', bottom: spacing.xs, left: spacing.xs},
});
