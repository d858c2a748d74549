import {screen, waitFor} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '../../src/data/api/http-client.ts';
import {pressButton, setUpAppTests} from '../support/app-harness.tsx';
import {fillRequiredFields, openNewNote} from '../support/editor-actions.ts';

const {createDevice, launchApp, launchSignedIn} = setUpAppTests();

let stalledResponse;

beforeEach(() => {
  stalledResponse = Promise.withResolvers();
});

afterEach(() => {
  stalledResponse.resolve(new Response(null, {status: 503}));
  jest.useRealTimers();
});

async function saveNewNote() {
  await openNewNote();
  await fillRequiredFields('Sunny flat');
  await pressButton('Save');
}

test('My Notes is loading, not empty, until the first sync answers', async () => {
  const services = createDevice();
  services.network.setInterceptor(({path}, forwardRequest) =>
    path.startsWith('/v1/me/changes') ? stalledResponse.promise : forwardRequest(),
  );
  await launchApp(services);

  await pressButton('Sign in with Google');

  await screen.findByRole('heading', {name: 'My Notes'});
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No notes yet')).toBeNull();
});

test('a stalled connection keeps the saved note and says what happened', async () => {
  const {network} = await launchSignedIn();
  await screen.findByText('No notes yet');
  network.setInterceptor(() => stalledResponse.promise);
  jest.useFakeTimers({advanceTimers: true});
  await saveNewNote();
  await waitFor(() => expect(network.requests.at(-1).method).toBe('PUT'));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText('Poor connection. Notes are saved on this phone and sync later.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: /^Sunny flat/})).toHaveTextContent(/Pending/);
});

test("the banner's Retry runs a sync, and is busy until it ends", async () => {
  const {network} = await launchSignedIn();
  await screen.findByText('No notes yet');
  network.setInterceptor(() => Promise.reject(new Error('connection reset')));
  await saveNewNote();
  await screen.findByText(/^Poor connection/);
  network.setInterceptor(() => stalledResponse.promise);

  await pressButton('Retry');

  expect(await screen.findByRole('button', {name: 'Retry', busy: true})).toBeOnTheScreen();
});
