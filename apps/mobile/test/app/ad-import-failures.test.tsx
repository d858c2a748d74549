import {screen, waitFor} from '@testing-library/react-native';
import {renderAdImage} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import {pressButton, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {importAdImage, openNewNote} from '../support/editor-actions.ts';

const FAILURE_MESSAGE = "Couldn't read this image; fill in manually";

const {launchSignedIn, writePickedFile} = setUpAppTests({imageReader: 'failing'});

let adUri;
let services;

beforeAll(async () => {
  adUri = writePickedFile(await renderAdImage());
});

beforeEach(async () => {
  services = await launchSignedIn();
});

test('acceptance check 5: a failed import shows the message and opens an empty editor', async () => {
  await importAdImage(services, adUri);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.queryAllByDisplayValue(/./)).toHaveLength(0);
  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
  expect(services.toasts.showToast).toHaveBeenCalledWith(FAILURE_MESSAGE, 'error');
});

test('a failed import returns to the editor that opened it, unchanged', async () => {
  await openNewNote();
  await typeText('Title', 'Sunny flat');

  await importAdImage(services, adUri);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sunny flat');
  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
  expect(services.toasts.showToast).toHaveBeenCalledWith(FAILURE_MESSAGE, 'error');
});

test.each([
  ['Use a JPEG, PNG or HEIC image', () => 'not an image'],
  ['This image is larger than 10 MB', () => new Uint8Array(MAX_IMAGE_BYTE_LENGTH + 1)],
])('a refusal says "%s" and offers another image', async (expected, createContent) => {
  await importAdImage(services, writePickedFile(createContent()));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose image'})).toBeEnabled();
});

test('a dropped upload is reported as a connection failure', async () => {
  services.network.setInterceptor(() => Promise.reject(new Error('connection reset')));

  await importAdImage(services, adUri);

  expect(await screen.findByText('Connection failed, try again')).toBeOnTheScreen();
});

test('Retry uploads the same image after a dropped upload', async () => {
  services.network.setInterceptor(() => Promise.reject(new Error('connection reset')));
  await importAdImage(services, adUri);
  await screen.findByText('Connection failed, try again');
  services.network.setInterceptor(null);

  await pressButton('Retry');

  await waitFor(() => expect(services.toasts.showToast).toHaveBeenCalledWith(FAILURE_MESSAGE, 'error'));
  expect(services.imagePicker.pickImages).toHaveBeenCalledTimes(1);
});

test('Cancel aborts a stalled upload and shows no error', async () => {
  const fetchSpy = jest.spyOn(services.network, 'fetch');
  services.network.setInterceptor(({path}, forwardRequest) =>
    path.startsWith('/v1/imports/') ? new Promise(() => {}) : forwardRequest(),
  );
  await importAdImage(services, adUri);
  await screen.findByRole('progressbar', {name: 'Reading the ad…'});
  const [, {signal}] = fetchSpy.mock.calls.find(([url]) => url.includes('/v1/imports/'));

  await pressButton('Cancel');

  await waitFor(() => expect(signal.aborted).toBe(true));
  expect(await screen.findByRole('button', {name: 'Choose image'})).toBeEnabled();
  expect(screen.queryByText('Connection failed, try again')).toBeNull();
  expect(services.toasts.showToast).not.toHaveBeenCalled();
});

test('Cancel cancels the job on the server', async () => {
  const statusByMethod = {};
  services.network.setInterceptor(async ({method}, forwardRequest) => {
    const response = await forwardRequest();
    statusByMethod[method] = response.status;
    return method === 'PUT' ? new Promise(() => {}) : response;
  });
  await importAdImage(services, adUri);
  await waitFor(() => expect(statusByMethod.PUT).toBe(200));

  await pressButton('Cancel');

  await waitFor(() => expect(statusByMethod.DELETE).toBe(204));
});
