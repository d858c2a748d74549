import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {LocalPhoto} from '../../data/local-records.ts';
import {Badge} from '../../ui/badge.tsx';
import {spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import {NotePhoto} from '../note-display/note-photo.tsx';
import {PhotoPager} from './photo-pager.tsx';

const ASPECT_RATIO = 16 / 9;

interface PhotoCarouselProps {
  noteId: string;
  /** Only the owner's photos have an upload state. */
  photos: readonly ({id: string} & Partial<LocalPhoto>)[];
}

export function PhotoCarousel({noteId, photos}: PhotoCarouselProps): ReactElement | null {
  const {t} = useTranslation('note');
  const navigation = useRootNavigation();
  const {width} = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const currentIndex = Math.min(scrolledIndex, photos.length - 1);
  const currentPhoto = photos[currentIndex];
  if (currentPhoto === undefined) {
    return null;
  }
  const photoIds = photos.map(({id}) => id);
  const {uploadState, isAdImage} = currentPhoto;
  return (
    <View style={styles.carousel}>
      <PhotoPager
        photoIds={photoIds}
        initialIndex={0}
        height={width / ASPECT_RATIO}
        onIndexChange={setScrolledIndex}
        renderPhoto={(photoId, index) => (
          <Touchable
            aria-label={t('photoPosition', {position: index + 1, photoCount: photos.length})}
            onPress={() => navigation.navigate('PhotoViewer', {noteId, photoIds, initialIndex: index})}
            style={styles.page}
          >
            <NotePhoto noteId={noteId} photoId={photoId} size="full" style={styles.page} />
          </Touchable>
        )}
      />
      <View style={styles.badges}>
        {isAdImage && <Badge label={t('ownerOnly')} />}
        {uploadState && (
          <Badge tone={uploadState === 'failed' ? 'danger' : 'neutral'} label={t(`uploadState.${uploadState}`)} />
        )}
        <Badge label={`${currentIndex + 1}/${photos.length}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: {marginHorizontal: -spacing.lg},
  page: {flex: 1},
  badges: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
