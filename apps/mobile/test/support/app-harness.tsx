import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {signInUser} from '../../../server/test/support/api-client.ts';
import {
  startServerProcess,
  type ServerProcess,
  type ServerProcessOptions,
} from '../../../server/test/support/server-process.ts';
import {App} from '../../src/app/app.tsx';
import {simulateLayout} from './simulate-layout.ts';
import {createTestServices, type TestServices} from './test-services.tsx';

/** Waits for the one enabled control with this role and name, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await waitFor(() => {
    const element = screen.getByRole(role, {name, disabled: false});
    // A list row ignores touches until it has been laid out.
    expect(receivesTouches(element)).toBe(true);
    return element;
  });
  await fireEvent.press(control);
}

export function receivesTouches(element) {
  return !element || (element.props.pointerEvents !== 'none' && receivesTouches(element.parent));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sends the event of the native back button or swipe. */
export async function navigateBack() {
  const topScreen = screen.container.queryAll(({props}) => props.onDismissed).at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, {nativeEvent: {dismissCount: 1}});
}

/** Starts a real server for the test file, and returns functions that run the whole app against it. */
export function setUpAppTests(serverOptions?: ServerProcessOptions) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'viewing-notes-app-'));
  let server: ServerProcess;
  let stopLayout: (() => void) | undefined;

  beforeAll(async () => {
    server = await startServerProcess(serverOptions);
  });

  afterEach(() => stopLayout?.());

  afterAll(async () => {
    await server.stop();
    rmSync(rootDirectory, {recursive: true});
  });

  /** A fresh install, whose sign-in buttons open the account of `subject`. */
  function createDevice(subject: string = randomUUID()) {
    return createTestServices({apiBaseUrl: server.baseUrl, directory: join(rootDirectory, randomUUID()), subject});
  }

  async function launchApp(services: TestServices) {
    stopLayout?.();
    await render(<App services={services} />);
    stopLayout = simulateLayout(screen.container);
  }

  async function restartApp(services: TestServices) {
    await screen.unmount();
    await launchApp(services);
  }

  /** An API client for a new account. */
  async function createUser() {
    const subject = randomUUID();
    return {subject, ...(await signInUser(server.baseUrl, subject))};
  }

  /** Signs in on a fresh install, as `user` or as a new user. */
  async function launchSignedIn(user?: {subject: string}) {
    const services = createDevice(user?.subject);
    await launchApp(services);
    await pressButton('Sign in with Google');
    await screen.findByRole('heading', {name: 'My Notes'});
    return services;
  }

  /** Signs in as a new user who has these notes, and waits for My Notes to show the last. */
  async function launchWithNotes(contents) {
    const user = await createUser();
    for (const content of contents) {
      await user.createNote(content);
    }
    const services = await launchSignedIn(user);
    await screen.findByText(contents.at(-1).title);
    return services;
  }

  /** Creates two users and the owner's note "Park view", which is then the only one in Explore. */
  async function createOnlyPublicNote() {
    await runSql('UPDATE notes SET hidden = true');
    const [owner, reader] = [await createUser(), await createUser()];
    await reader.fetchBody('PATCH', '/v1/me', {displayName: 'Reader'});
    return {owner, reader, note: await owner.createPublicNote({title: 'Park view'})};
  }

  async function launchInExplore(user?: {subject: string}) {
    const services = await launchSignedIn(user);
    await openTab('Explore');
    return services;
  }

  /** Writes a file as the image picker would, and returns its URI. */
  function writePickedFile(content: Uint8Array | string) {
    const path = join(rootDirectory, randomUUID());
    writeFileSync(path, content);
    return pathToFileURL(path).href;
  }

  function runSql(statement: string, parameters?: unknown[]) {
    return server.runSql(statement, parameters);
  }

  return {
    createDevice,
    createOnlyPublicNote,
    createUser,
    launchApp,
    launchInExplore,
    launchSignedIn,
    launchWithNotes,
    restartApp,
    runSql,
    writePickedFile,
  };
}
