import type {PhotoSize} from '@viewing-notes/domain/api/images';
import House from 'lucide-react-native/icons/house';
import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {usePlatform} from '../../platform/platform-context.ts';
import {Icon} from '../../ui/icon.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {useLocalQuery} from '../account/account-context.ts';

interface NotePhotoProps {
  noteId: string;
  /** Undefined for a note without photos. */
  photoId: string | undefined;
  size: PhotoSize;
  /** Sets the frame's dimensions and corners. */
  style: StyleProp<ViewStyle>;
}

/** A photo cropped to its frame, over an icon that stays visible when there is no image. */
export function NotePhoto({noteId, photoId, size, style}: NotePhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={House} size={28} color="controlBorder" />
      {photoId !== undefined && (
        <PhotoImage key={photoId} noteId={noteId} photoId={photoId} size={size} contentFit="cover" />
      )}
    </View>
  );
}

interface PhotoImageProps {
  noteId: string;
  photoId: string;
  size: PhotoSize;
  contentFit: 'cover' | 'contain';
  accessibilityLabel?: string;
}

/** Fills its parent. A full-size photo shows its thumbnail until it has loaded. */
export function PhotoImage({noteId, photoId, size, ...imageProps}: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const {CachedImage} = usePlatform().components;
  const locators = useLocalQuery(({photos}) => ({
    source: photos.locatePhoto(noteId, photoId, size),
    placeholder: size === 'full' ? photos.locatePhoto(noteId, photoId, 'thumbnail') : undefined,
  }));
  return <CachedImage {...imageProps} {...locators} style={styles.image} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.muted},
  image: {position: 'absolute', top: 0, left: 0, width: '100%', height: '100%'},
}));
