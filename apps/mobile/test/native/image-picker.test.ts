import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request as requestPermission} from 'react-native-permissions';
import {createImagePickerService, deletePickedImages} from '../../src/native/image-picker.ts';
import {File, Paths, registerContainerHooks} from './fake-file-system.ts';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system.ts'));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('react-native-permissions', () => ({PERMISSIONS: {IOS: {}}, request: jest.fn()}));
registerContainerHooks();

function pickImages(source) {
  return createImagePickerService().pickImages({source, maxCount: 10, purpose: 'photo'});
}

function createAsset(fileName) {
  const file = new File(Paths.cache, fileName);
  file.create();
  return {uri: file.uri};
}

beforeEach(() => jest.clearAllMocks());

test("keeps the picked image and deletes the library's copy of its original", async () => {
  const original = createAsset('rn_image_picker_lib_temp_original.jpg');
  launchImageLibrary.mockResolvedValue({assets: [createAsset('rn_image_picker_lib_temp_resized.jpg')]});

  const {uris} = await pickImages('gallery');

  expect(new File(uris[0]).exists).toBe(true);
  expect(new File(original.uri).exists).toBe(false);
});

test('deletePickedImages deletes a capture that the app was terminated before receiving', () => {
  createAsset('rn_image_picker_lib_temp_capture.jpg');

  deletePickedImages();

  expect(Paths.cache.list()).toEqual([]);
});

test('deletePickedImages leaves no temporary copy', async () => {
  launchImageLibrary.mockResolvedValue({assets: [createAsset('a.jpg')]});
  await pickImages('gallery');

  deletePickedImages();

  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'others'}, 'unavailable'],
])('maps the response %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickImages('gallery')).toEqual({status});
});

test('does not open the iOS camera when access is blocked', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestPermission.mockResolvedValue('blocked');

  expect(await pickImages('camera')).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('opens the Android camera without requesting a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchCamera.mockResolvedValue({assets: [createAsset('a.jpg')]});

  expect(await pickImages('camera')).toMatchObject({status: 'picked'});
  expect(requestPermission).not.toHaveBeenCalled();
});
