import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {navigateBack, pressButton, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {
  fillRequiredFields,
  findDraft,
  openNewNote,
  openNoteEditor,
  queryAllDrafts,
  waitForServerNote,
} from '../support/editor-actions.ts';

const {createDevice, createUser, launchApp, restartApp} = setUpAppTests();

let user;
let services;
let connection;

beforeEach(async () => {
  user = await createUser();
  services = createDevice(user.subject);
  AppState.addEventListener.mockClear();
});

async function signIn() {
  const openDatabase = jest.spyOn(services.databases, 'openDatabase');
  await launchApp(services);
  await pressButton('Sign in with Google');
  await screen.findByRole('heading', {name: 'My Notes'});
  connection = await openDatabase.mock.results[0].value;
}

function countStoredDrafts() {
  return connection.execute('SELECT * FROM drafts').length;
}

function emitAppState(state) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

describe('a new note', () => {
  beforeEach(async () => {
    await signIn();
    await openNewNote();
  });

  test('leaves no draft when it is untouched', async () => {
    await pressButton('Checklist');
    await pressButton('Home details');

    await pressButton('Cancel');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    expect(countStoredDrafts()).toBe(0);
  });

  test('is autosaved while the editor stays open', async () => {
    await typeText('Title', 'Half done');

    expect(await findDraft('Half done')).toBeOnTheScreen();
  });

  test('leaves no draft when its edits are reverted', async () => {
    await typeText('Title', 'Half done');
    await findDraft('Half done');

    await typeText('Title', '');
    await pressButton('Cancel');

    expect(countStoredDrafts()).toBe(0);
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the back button or swipe', navigateBack],
  ])('is restored as typed after leaving by %s', async (_name, leaveEditor) => {
    await typeText('Title', 'Half done');
    await typeText('Area', 'about 3?');

    await leaveEditor();
    await fireEvent.press(await screen.findByText('Half done'));

    expect(await screen.findByText('Draft restored')).toBeOnTheScreen();
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('about 3?');
  });

  test('survives a restart', async () => {
    await typeText('Title', 'Half done');

    await restartApp(services);

    expect(await findDraft('Half done')).toBeOnTheScreen();
  });

  test('replaces the default viewing date of an earlier day', async () => {
    await typeText('Title', 'Half done');
    await pressButton('Cancel');
    connection.execute("UPDATE drafts SET draft_json = json_set(draft_json, '$.values.viewedOn', '2020-01-05')");

    await pressButton(/^Draft/);

    expect(await screen.findByRole('button', {name: 'Notes and date'})).not.toHaveTextContent(/2020/);
  });

  test('keeps a chosen viewing date', async () => {
    await pressButton('Notes and date');
    await pressButton('Viewing date');
    await fireEvent(screen.getByTestId('date-picker'), 'select', '2020-01-05');
    await pressButton('Cancel');

    await pressButton(/^Draft/);

    expect(await screen.findByRole('button', {name: 'Notes and date'})).toHaveTextContent(/2020\/1\/5/);
  });

  test('is stored as soon as the app goes to the background', async () => {
    await typeText('Title', 'Half done');

    await act(() => emitAppState('background'));

    expect(countStoredDrafts()).toBe(1);
  });

  test('is stored before the camera opens', async () => {
    let draftCountAtOpening;
    services.imagePicker.pickImages.mockImplementation(async () => {
      draftCountAtOpening = countStoredDrafts();
      return {status: 'cancelled'};
    });
    const cameraButton = screen.getByRole('button', {name: 'Take photo'});
    await typeText('Title', 'Half done');

    await fireEvent.press(cameraButton);

    expect(draftCountAtOpening).toBe(1);
  });

  test('leaves no draft after Save', async () => {
    await fillRequiredFields();
    await findDraft('Sunny flat');
    await typeText('Area', '20');

    await pressButton('Save');

    await waitForServerNote(user, {areaPing: 20});
    expect(queryAllDrafts()).toEqual([]);
  });

  describe('on a full disk', () => {
    const FAILURE_NOTICE = /^Not saved. Your phone's storage may be full/;

    beforeEach(async () => {
      connection.execute('PRAGMA query_only = ON');
      await fillRequiredFields();
    });

    test('Save keeps the editor open with its text and says why', async () => {
      await pressButton('Save');

      expect(await screen.findByText(FAILURE_NOTICE)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunny flat');
    });

    test('Save succeeds once there is space', async () => {
      await pressButton('Save');
      connection.execute('PRAGMA query_only = OFF');

      await pressButton('Save');

      expect(await screen.findByLabelText('Overall score 4.3')).toBeOnTheScreen();
      expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
    });

    test('Cancel keeps the editor open', async () => {
      services.dialogs.requestConfirmation.mockResolvedValue(false);

      await pressButton('Cancel');

      expect(await screen.findByText(FAILURE_NOTICE)).toBeOnTheScreen();
    });

    test('a swipe leaves only after the user agrees to discard the text', async () => {
      await screen.findByText(FAILURE_NOTICE);

      await navigateBack();

      expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
      expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([[{title: 'Discard your changes?'}]]);
    });
  });
});

describe('an existing note', () => {
  let note;

  beforeEach(async () => {
    note = await user.createNote({title: 'Original'});
    await signIn();
    await openNoteEditor('Original');
  });

  async function editOnAnotherDevice(changes) {
    await user.updateNote(note, {title: 'Renamed elsewhere', ...changes});
    emitAppState('active');
    await screen.findAllByText('Renamed elsewhere', {includeHiddenElements: true});
  }

  test('leaves no draft when it is untouched', async () => {
    await pressButton('Address, floor, age');

    await pressButton('Cancel');

    expect(countStoredDrafts()).toBe(0);
  });

  test('returns to its saved values when the restored draft is discarded', async () => {
    await typeText('Title', 'Edited');
    await pressButton('Cancel');
    await pressButton('Edit');
    await screen.findByDisplayValue('Edited');

    await pressButton('Discard');

    expect(await screen.findByDisplayValue('Original')).toBeOnTheScreen();
    expect(countStoredDrafts()).toBe(0);
  });

  test('keeps the change that another device made during the edit', async () => {
    await typeText('Area', '20');
    await editOnAnotherDevice({});

    await pressButton('Save');

    await waitForServerNote(user, {title: 'Renamed elsewhere', areaPing: 20});
  });

  test("stays open with a notice when the edit conflicts with another device's", async () => {
    await typeText('Area', '5');
    await editOnAnotherDevice({parkingAreaPing: 8});

    await pressButton('Save');

    expect(await screen.findByText(/^These edits didn't fit/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('5');
  });

  test('is saved as a new note when another device deleted it during the edit', async () => {
    await typeText('Title', 'Edited');
    await user.deleteNote(note.id);
    emitAppState('active');
    await waitFor(() => expect(screen.queryAllByText('Original', {includeHiddenElements: true})).toHaveLength(0));

    await pressButton('Save');

    expect(await screen.findByRole('heading', {name: 'My Notes'})).toBeOnTheScreen();
    await waitForServerNote(user, {title: 'Edited'});
  });
});
