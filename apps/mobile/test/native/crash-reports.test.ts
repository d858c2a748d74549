// Runs Bugsnag's real JavaScript client, and inspects what it hands to the native client.
import {NativeClient} from '@bugsnag/react-native/src/native';
import {NativeModules} from 'react-native';
import {startCrashReporting} from '../../src/native/crash-reports.ts';

jest.mock('@bugsnag/react-native/src/native', () => {
  // Without this flag, which it reads on import, the client assumes a remote debugger.
  globalThis.RN$Bridgeless = true;
  return {
    NativeClient: {
      configure: () => ({apiKey: '0'.repeat(32), autoTrackSessions: false, enabledBreadcrumbTypes: [], logger: null}),
      getPayloadInfo: () => ({breadcrumbs: [], threads: []}),
      updateUser: jest.fn(),
      dispatch: jest.fn(),
    },
  };
});

const PRIVATE_TEXT = '和平東路二段96號';
const STACK_FRAME = '    at saveNote (address at index.android.bundle:1:2048)';

let crashReports;
let rejectionTracker;

function createHermesError(message, options) {
  return Object.assign(new TypeError(message, options), {stack: `TypeError: ${message}\n${STACK_FRAME}`});
}

function waitForPayload() {
  return new Promise((resolve) => NativeClient.dispatch.mockImplementationOnce(resolve));
}

function reportError(error) {
  const payload = waitForPayload();
  crashReports.reportError(error);
  return payload;
}

beforeAll(() => {
  NativeModules.BugsnagReactNativeEmitter = {addListener: jest.fn(), removeListeners: jest.fn()};
  globalThis.HermesInternal = {hasPromise: () => true, enablePromiseRejectionTracker: jest.fn()};
  crashReports = startCrashReporting();
  [rejectionTracker] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
});

test('identifies the user by ID only', async () => {
  crashReports.setUserId('user-1');

  expect((await reportError(createHermesError('Failed'))).user).toEqual({id: 'user-1'});
});

test('has no user ID after sign-out', async () => {
  crashReports.setUserId('user-1');
  crashReports.setUserId(null);

  expect((await reportError(createHermesError('Failed'))).user).toEqual({});
});

test('reports the error class and the stack', async () => {
  const {errors} = await reportError(createHermesError('Failed'));

  expect(errors).toMatchObject([
    {errorClass: 'TypeError', stacktrace: [{method: 'saveNote', file: 'index.android.bundle', columnNumber: 2048}]},
  ]);
});

test.each([
  ['a message', createHermesError(PRIVATE_TEXT)],
  ['a message line that resembles a stack frame', createHermesError(`Meet\nat ${PRIVATE_TEXT} 10:30`)],
  ['the message of a cause', createHermesError('Failed', {cause: createHermesError(PRIVATE_TEXT)})],
  ['a cause that is not an Error', createHermesError('Failed', {cause: {address: PRIVATE_TEXT}})],
  ['a thrown value that is not an Error', {address: PRIVATE_TEXT}],
])('removes private text from %s', async (_description, error) => {
  expect(JSON.stringify(await reportError(error))).not.toContain(PRIVATE_TEXT);
});

test('removes private text from an unhandled rejection', async () => {
  const payload = waitForPayload();
  // In development, Bugsnag also logs the rejection.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  rejectionTracker.onUnhandled(1, {address: PRIVATE_TEXT});

  expect(JSON.stringify(await payload)).not.toContain(PRIVATE_TEXT);
});
