import clamp from 'lodash/clamp.js';
import type {ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

interface PhotoPagerProps {
  photoIds: readonly string[];
  initialIndex: number;
  height: number;
  isPagingBlocked?: boolean;
  onIndexChange(index: number): void;
  renderPhoto(photoId: string, index: number): ReactElement;
}

/** Swipes through window-wide pages, and mounts only the visible page and its neighbors. */
export function PhotoPager({
  photoIds,
  initialIndex,
  height,
  isPagingBlocked = false,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const {width} = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={!isPagingBlocked}
      showsHorizontalScrollIndicator={false}
      data={photoIds}
      keyExtractor={(photoId) => photoId}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photoIds, index) => ({index, length: width, offset: width * index})}
      onScroll={(event) =>
        onIndexChange(clamp(Math.round(event.nativeEvent.contentOffset.x / width), 0, photoIds.length - 1))
      }
      renderItem={({item, index}) => <View style={{width, height}}>{renderPhoto(item, index)}</View>}
    />
  );
}
