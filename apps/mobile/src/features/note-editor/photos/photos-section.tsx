import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalPhoto} from '../../../data/local-records.ts';
import {ChipRow} from '../../../ui/chip.tsx';
import {FieldMessage} from '../../../ui/text-field.tsx';
import {Text} from '../../../ui/text.tsx';
import {spacing} from '../../../ui/tokens.ts';
import {useLocalQuery} from '../../account/account-context.ts';
import {UploadFailureBanners} from '../../note-display/upload-failure-banners.tsx';
import {useNoteField} from '../form/use-note-field.ts';
import {ActionTile} from './action-tile.tsx';
import {AdTiles} from './ad-tiles.tsx';
import {PhotoSheet} from './photo-sheet.tsx';
import {PhotoThumbnail} from './photo-thumbnail.tsx';
import type {PhotoPicker} from './use-photo-picker.ts';

interface PhotosSectionProps {
  noteId: string;
  photoPicker: PhotoPicker;
}

export function PhotosSection({noteId, photoPicker: {activeSource, addPhotos}}: PhotosSectionProps): ReactElement {
  const {t} = useTranslation(['noteEditor', 'common']);
  const {value: references, setValue: setReferences, errorCode} = useNoteField('photos');
  const storedPhotos = useLocalQuery(({notes}) => notes.getNote(noteId)?.photos ?? []);
  const maxPhotoCount = useLocalQuery(({settings}) => settings.getRemoteConfig().max_photos);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const photos = references.map(
    (reference): LocalPhoto =>
      storedPhotos.find(({id}) => id === reference.id) ?? {...reference, uploadState: 'pending', failureCode: null},
  );
  const selectedPhoto = photos.find(({id}) => id === selectedPhotoId);

  return (
    <View style={styles.section}>
      <View style={styles.tiles}>
        <ActionTile
          icon={Camera}
          label={t('common:takePhoto')}
          isBusy={activeSource === 'camera'}
          onPress={() => addPhotos('camera')}
        />
        <ActionTile
          icon={ImagePlus}
          label={t('photos.add')}
          isBusy={activeSource === 'gallery'}
          onPress={() => addPhotos('gallery')}
        />
        <AdTiles noteId={noteId} />
      </View>
      {photos.length > 0 && (
        <ChipRow>
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              noteId={noteId}
              photo={photo}
              position={index + 1}
              photoCount={photos.length}
              onPress={() => setSelectedPhotoId(photo.id)}
            />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.photoCount}>
            {photos.length}/{maxPhotoCount}
          </Text>
        </ChipRow>
      )}
      <FieldMessage error={errorCode && t('photos.limit', {max: maxPhotoCount})} />
      <UploadFailureBanners noteId={noteId} photos={photos} />
      {selectedPhoto !== undefined && (
        <PhotoSheet
          noteId={noteId}
          photo={selectedPhoto}
          references={references}
          onChange={setReferences}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  photoCount: {alignSelf: 'center'},
});
