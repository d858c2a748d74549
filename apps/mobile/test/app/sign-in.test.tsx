import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressControl, setUpAppTests} from '../support/app-harness.tsx';

const {createDevice, createUser, launchApp, launchSignedIn, restartApp} = setUpAppTests();

test('acceptance check 1: Apple sign-in on a fresh install shows the empty My Notes', async () => {
  await launchApp(createDevice());

  await pressButton('Sign in with Apple');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import from ad'})).toBeEnabled();
});

test('stays on Sign-in without a toast when the user cancels', async () => {
  const services = createDevice();
  services.identity.requestCredential.mockResolvedValue(null);
  await launchApp(services);

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('button', {name: 'Sign in with Apple'})).toBeOnTheScreen();
  expect(services.toasts.showToast).not.toHaveBeenCalled();
});

test('shows a toast when sign-in fails', async () => {
  const services = createDevice();
  services.network.setOnline(false);
  await launchApp(services);

  await pressButton('Sign in with Google');

  await waitFor(() => expect(services.toasts.showToast).toHaveBeenCalledWith('Sign-in failed, try again', 'error'));
});

test("reports a failure of the provider's SDK", async () => {
  const services = createDevice();
  const error = new Error('DEVELOPER_ERROR');
  services.identity.requestCredential.mockRejectedValue(error);
  await launchApp(services);

  await pressButton('Sign in with Google');

  await waitFor(() => expect(services.crashReports.reportError).toHaveBeenCalledWith(error));
});

test('opens the terms in the language of a Chinese device', async () => {
  const services = createDevice();
  services.locale.getLanguageTags.mockReturnValue(['ja-JP', 'zh-Hant-TW', 'en-US']);
  await launchApp(services);

  await pressControl('link', '服務條款');

  expect(services.links.openUrl).toHaveBeenCalledWith(`${services.apiBaseUrl}/terms?language=zh-TW`);
});

test('shows My Notes at startup while every request stalls', async () => {
  const user = await createUser();
  await user.createNote({title: 'Stored note'});
  const services = await launchSignedIn(user);
  await screen.findByText('Stored note');
  const stalledResponse = Promise.withResolvers();
  services.network.setInterceptor(() => stalledResponse.promise);

  await restartApp(services);

  expect(await screen.findByText('Stored note')).toBeOnTheScreen();
  stalledResponse.resolve(new Response(null, {status: 503}));
});

test('does not load the facility dataset at startup', async () => {
  const services = await launchSignedIn();

  expect(services.facilities.loadDataset).not.toHaveBeenCalled();
});

test('reports a startup error and recovers on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await launchSignedIn();
  const error = new Error('database is locked');
  jest.spyOn(services.databases, 'openDatabase').mockRejectedValueOnce(error);
  await restartApp(services);

  await pressButton('Retry');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  expect(services.crashReports.reportError).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
});
