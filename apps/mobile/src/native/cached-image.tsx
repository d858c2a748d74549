import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import type {CachedImageProps} from '../platform/platform-components.ts';

export function CachedImage({
  source,
  placeholder,
  contentFit,
  style,
  accessibilityLabel,
}: CachedImageProps): ReactElement {
  return (
    <Image
      source={source}
      placeholder={placeholder}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy="memory-disk"
      // A recycled list row must not show the previous note's photo.
      recyclingKey={source.uri}
      style={style}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityIgnoresInvertColors
    />
  );
}
