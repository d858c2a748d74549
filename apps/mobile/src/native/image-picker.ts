import {MAX_PHOTO_EDGE_LENGTH} from '@viewing-notes/domain/api/images';
import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {PERMISSIONS, request as requestPermission} from 'react-native-permissions';
import type {ImagePickerRequest, ImagePickerResult, ImagePickerService} from '../platform/device-services.ts';
import {createDirectory, deleteIfExists} from './file-system.ts';

/** `compatible` converts HEIC to JPEG. */
const COMMON_OPTIONS = {mediaType: 'photo', assetRepresentationMode: 'compatible'} as const;

const OPTIONS_BY_PURPOSE: Record<ImagePickerRequest['purpose'], OptionsCommon> = {
  photo: {...COMMON_OPTIONS, maxWidth: MAX_PHOTO_EDGE_LENGTH, maxHeight: MAX_PHOTO_EDGE_LENGTH, quality: 0.8},
  // Reduces a 48-megapixel photo, but not a scrolling screenshot.
  ad: {...COMMON_OPTIONS, maxWidth: 3072, maxHeight: 16384, quality: 0.9},
};

const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function getPickedImageDirectory(): Directory {
  return new Directory(Paths.cache, 'picked-images');
}

/** The library never deletes its temporary files, so they are collected where `deletePickedImages` finds them. */
async function moveToPickedImages(uri: string): Promise<string> {
  const directory = getPickedImageDirectory();
  const source = new File(uri);
  const destination = new File(directory, source.name);
  createDirectory(directory);
  await source.move(destination, {overwrite: true});
  return destination.uri;
}

/** On Android the library also leaves an unreported copy of each original, at full size and with its GPS tags. */
function deleteOriginalCopies(): void {
  Paths.cache
    .list()
    .filter(({name}) => name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX))
    .forEach(deleteIfExists);
}

async function pickImages({source, maxCount, purpose}: ImagePickerRequest): Promise<ImagePickerResult> {
  // The iOS picker shows a black preview instead of reporting a denial. Android's camera intent needs no permission.
  if (source === 'camera' && Platform.OS === 'ios') {
    const permissionStatus = await requestPermission(PERMISSIONS.IOS.CAMERA);
    if (permissionStatus !== 'granted') {
      return {status: permissionStatus === 'unavailable' ? 'unavailable' : 'denied'};
    }
  }

  const options = OPTIONS_BY_PURPOSE[purpose];
  const response = await (source === 'camera'
    ? launchCamera({...options, presentationStyle: 'fullScreen'})
    : launchImageLibrary({...options, selectionLimit: maxCount}));
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode !== undefined) {
    return {status: response.errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  const uris = (response.assets ?? []).flatMap((asset) => asset.uri ?? []);
  const movedUris = await Promise.all(uris.map(moveToPickedImages));
  deleteOriginalCopies();
  return {status: 'picked', uris: movedUris};
}

export function deletePickedImages(): void {
  deleteIfExists(getPickedImageDirectory());
  deleteOriginalCopies();
}

export function createImagePickerService(): ImagePickerService {
  return {pickImages};
}
