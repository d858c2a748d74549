import {useHeaderHeight} from '@react-navigation/elements';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ZoomView} from '../../ui/zoom-view.tsx';
import type {ScreenProps} from '../navigation/routes.ts';
import {PhotoImage} from '../note-display/note-photo.tsx';
import {PhotoPager} from './photo-pager.tsx';

export function PhotoViewerScreen({route, navigation}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {noteId, photoIds, initialIndex} = route.params;
  const {t} = useTranslation('note');
  const {width, height: windowHeight} = useWindowDimensions();
  const height = windowHeight - useHeaderHeight();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isPagingBlocked, setIsPagingBlocked] = useState(false);
  const title = t('photoPosition', {position: currentIndex + 1, photoCount: photoIds.length});

  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <View style={styles.backdrop}>
      <PhotoPager
        photoIds={photoIds}
        initialIndex={initialIndex}
        height={height}
        isPagingBlocked={isPagingBlocked}
        onIndexChange={setCurrentIndex}
        renderPhoto={(photoId) => (
          <ZoomView viewport={{width, height}} onPagingBlockedChange={setIsPagingBlocked}>
            <PhotoImage noteId={noteId} photoId={photoId} size="full" contentFit="contain" accessibilityLabel={title} />
          </ZoomView>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: 'black'},
});
