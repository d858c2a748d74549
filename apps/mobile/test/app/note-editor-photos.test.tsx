import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createImage} from '../../../server/test/support/images.ts';
import {pressButton, setUpAppTests} from '../support/app-harness.tsx';
import {fillRequiredFields, openNewNote, openNoteEditor, waitForServerNote} from '../support/editor-actions.ts';

const {createUser, launchSignedIn, writePickedFile} = setUpAppTests({config: {max_photos: 3, import_enabled: false}});

let user;
let services;

beforeEach(async () => {
  user = await createUser();
  services = await launchSignedIn(user);
  await openNewNote();
  await fillRequiredFields();
});

/** The tests identify a photo by its width. */
async function writePhotoFile(width) {
  return writePickedFile(await createImage(width).jpeg().toBuffer());
}

async function addPhotos(widths, buttonName = 'Add photo') {
  services.imagePicker.pickImages.mockResolvedValueOnce({
    status: 'picked',
    uris: await Promise.all(widths.map(writePhotoFile)),
  });
  await pressButton(buttonName);
  await screen.findByLabelText(`Photo ${widths.length} of ${widths.length}`);
}

function waitForUploadedPhotos(widths) {
  return waitForServerNote(user, {photos: widths.map((width) => ({width, uploadState: 'uploaded'}))});
}

test('acceptance check 10: a note created offline is pending, then syncs and uploads its photos', async () => {
  services.network.setOnline(false);
  await addPhotos([10, 20]);
  await pressButton('Save');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  services.network.setOnline(true);

  await waitForUploadedPhotos([10, 20]);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  await openNoteEditor('Sunny flat');
  expect(screen.getAllByRole('button', {value: {text: /Uploaded$/}})).toHaveLength(2);
});

test.each([
  ['acceptance check 12: denied photo access', 'Add photo', 'Photo access is off'],
  ['denied camera access', 'Take photo', 'Camera access is off'],
])('%s shows the explanation with a Settings link', async (_name, buttonName, title) => {
  services.imagePicker.pickImages.mockResolvedValue({status: 'denied'});

  await pressButton(buttonName);

  await waitFor(() => expect(services.links.openSettings).toHaveBeenCalled());
  expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([[{title, confirmLabel: 'Open Settings'}]]);
});

test('the editor still saves after denied access', async () => {
  services.imagePicker.pickImages.mockResolvedValue({status: 'denied'});
  await pressButton('Add photo');

  await pressButton('Save');

  await waitForServerNote(user, {photos: []});
});

test('Take photo adds a picture from the camera', async () => {
  await addPhotos([10], 'Take photo');

  expect(services.imagePicker.pickImages.mock.calls).toMatchObject([[{source: 'camera', purpose: 'photo'}]]);
  expect(screen.getByLabelText('Photo 1 of 1')).toHaveAccessibilityValue({text: 'Cover · Pending'});
});

test('Save is disabled until the picked photos have been added', async () => {
  const pickerResult = Promise.withResolvers();
  services.imagePicker.pickImages.mockReturnValue(pickerResult.promise);

  await fireEvent(screen.getByLabelText('Add photo'), 'click', {nativeEvent: {}});

  expect(await screen.findByRole('button', {name: 'Save', disabled: true})).toBeOnTheScreen();
  pickerResult.resolve({status: 'cancelled'});
  expect(await screen.findByRole('button', {name: 'Save', disabled: false})).toBeOnTheScreen();
});

test.each([
  ['Make cover', [30, 10, 20]],
  ['Remove photo', [10, 20]],
])('%s on the last photo gives the order %j', async (action, expected) => {
  await addPhotos([10, 20, 30]);
  await pressButton('Photo 3 of 3');

  await pressButton(action);

  await pressButton('Save');
  await waitForUploadedPhotos(expected);
});

test.each([
  ['Move earlier', [20, 10, 30]],
  ['Move later', [10, 30, 20]],
])('%s on the second photo gives the order %j', async (action, expected) => {
  await addPhotos([10, 20, 30]);
  await pressButton('Photo 2 of 3');

  await pressButton(action);

  await pressButton('Close');
  await pressButton('Save');
  await waitForUploadedPhotos(expected);
});

test('a photo that cannot be copied shows the storage message', async () => {
  jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
  services.imagePicker.pickImages.mockResolvedValue({status: 'picked', uris: [await writePhotoFile(10)]});

  await pressButton('Add photo');

  expect(services.toasts.showToast).toHaveBeenCalledWith("Couldn't save. Your phone's storage may be full", 'error');
  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
});

test('a refused image shows its cause, and the note is still saved', async () => {
  services.imagePicker.pickImages.mockResolvedValue({status: 'picked', uris: [writePickedFile('not an image')]});
  await pressButton('Add photo');

  await pressButton('Save');

  await waitForServerNote(user, {title: 'Sunny flat'});
  await openNoteEditor('Sunny flat');
  expect(await screen.findByText("Photo 1 wasn't uploaded. Use a JPEG, PNG or HEIC image")).toBeOnTheScreen();
});

test('Retry uploads a failed photo', async () => {
  const refusal = {error: {code: 'image_corrupt', message: 'image is truncated'}};
  services.network.setInterceptor(({path}, forwardRequest) =>
    path.includes('/photos/') ? Response.json(refusal, {status: 400}) : forwardRequest(),
  );
  await addPhotos([10]);
  await pressButton('Save');
  await openNoteEditor('Sunny flat');
  await screen.findByText(/^Photo 1 wasn't uploaded/);
  services.network.setInterceptor(null);

  await pressButton('Retry');

  await waitForUploadedPhotos([10]);
});

describe('the remote config', () => {
  test('max_photos limits the selection in the picker', async () => {
    await addPhotos([10, 20]);
    await screen.findByText('2/3');

    await pressButton('Add photo');

    expect(services.imagePicker.pickImages.mock.lastCall).toMatchObject([{maxCount: 1}]);
  });

  test('max_photos is explained when the note is full', async () => {
    await addPhotos([10, 20, 30]);
    await screen.findByText('3/3');

    await pressButton('Add photo');

    expect(services.toasts.showToast).toHaveBeenCalledWith('A note holds up to 3 photos', 'info');
    expect(services.imagePicker.pickImages).toHaveBeenCalledTimes(1);
  });

  test('import_enabled: false hides Import', async () => {
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Import from ad', {includeHiddenElements: true})).toHaveLength(0),
    );

    expect(screen.getByRole('button', {name: 'Paste ad text'})).toBeEnabled();
  });
});
