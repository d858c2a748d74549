import {useHeaderHeight} from '@react-navigation/elements';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../ui/icon-button.tsx';
import {HeaderActions} from '../navigation/header-actions.tsx';
import type {ScreenProps} from '../navigation/routes.ts';
import {PhotoImage} from '../note-display/note-photo.tsx';
import {PhotoPager} from './photo-pager.tsx';

const ZOOM_SCALE = 3;

/** iOS scroll views zoom by pinching. Android's do not, so a header button zooms on both platforms. */
export function PhotoViewerScreen({route, navigation}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {noteId, photoIds, initialIndex} = route.params;
  const {t} = useTranslation('noteDetail');
  const {width, height: windowHeight} = useWindowDimensions();
  const height = windowHeight - useHeaderHeight();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const title = t('photos.position', {position: currentIndex + 1, photoCount: photoIds.length});
  const currentPhotoId = photoIds[currentIndex];

  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  function renderPhoto(photoId: string, scale: number): ReactElement {
    return (
      <View style={{width: width * scale, height: height * scale}}>
        <PhotoImage noteId={noteId} photoId={photoId} size="full" contentFit="contain" accessibilityLabel={title} />
      </View>
    );
  }

  return (
    <View style={styles.backdrop}>
      <HeaderActions>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </HeaderActions>
      <PhotoPager
        photoIds={photoIds}
        initialIndex={initialIndex}
        height={height}
        onIndexChange={setCurrentIndex}
        renderPhoto={(photoId) => <ScrollView maximumZoomScale={ZOOM_SCALE}>{renderPhoto(photoId, 1)}</ScrollView>}
      />
      {isZoomed && currentPhotoId !== undefined && (
        <ScrollView
          style={[StyleSheet.absoluteFill, styles.backdrop]}
          contentOffset={{x: 0, y: (height * (ZOOM_SCALE - 1)) / 2}}
        >
          <ScrollView horizontal contentOffset={{x: (width * (ZOOM_SCALE - 1)) / 2, y: 0}}>
            {renderPhoto(currentPhotoId, ZOOM_SCALE)}
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: 'black'},
});
