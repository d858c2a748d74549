import {screen, waitFor, within} from '@testing-library/react-native';
import {parse} from 'csv-parse/sync';
import {openTab, pressButton, pressControl, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {readSampleImage} from '../support/sample-image.ts';

const {createUser, launchSignedIn, writePickedFile} = setUpAppTests();

let user, otherUser, note;

beforeEach(async () => {
  [user, otherUser] = [await createUser(), await createUser()];
  note = await user.createPublicNote({title: '=Park view', floor: -1, privateDetails: {offerPrice: 17_000}});
});

async function openProfile() {
  const services = await launchSignedIn(user);
  await screen.findByText('=Park view');
  await openTab('Profile');
  return services;
}

test('counts notes, public notes and likes received', async () => {
  await user.createNote();
  await otherUser.likeNote(note.id);

  await openProfile();

  expect(screen.getAllByRole('group').map((count) => count.props['aria-label'])).toEqual([
    'Notes: 2',
    'Public notes: 1',
    'Likes received: 1',
  ]);
});

test('counts a like that arrived while another tab was open', async () => {
  await launchSignedIn(user);
  await screen.findByText('=Park view');
  await otherUser.likeNote(note.id);

  await openTab('Profile');

  expect(await screen.findByLabelText('Likes received: 1')).toBeOnTheScreen();
});

test('syncs the default visibility', async () => {
  await openProfile();

  await pressControl('radio', 'Public');

  await waitFor(async () => expect((await user.getProfile()).defaultVisibility).toBe('public'));
});

test('edits the display name', async () => {
  await openProfile();

  await pressButton('Edit display name');
  await typeText('Display name', ' 小資看房 ');
  await pressButton('Use this name');

  await waitFor(async () => expect((await otherUser.getNote(note.id)).owner.displayName).toBe('小資看房'));
});

test('no scroll view captures a tap on the display name sheet to dismiss the keyboard', async () => {
  await openProfile();

  await pressButton('Edit display name');

  const enclosingScrollViews = screen.container.queryAll(
    (element) => element.type === 'RCTScrollView' && within(element).queryByText('Use this name') !== null,
  );
  expect(enclosingScrollViews.map(({props}) => props.keyboardShouldPersistTaps)).toEqual(['handled', 'handled']);
});

test('uploads an avatar', async () => {
  const services = await openProfile();
  const uri = writePickedFile(readSampleImage());
  services.imagePicker.pickImages.mockResolvedValue({status: 'picked', uris: [uri]});

  await pressButton('Change avatar');
  await pressButton('Choose photos');

  const image = await screen.findByTestId('image', {includeHiddenElements: true});
  expect(image.props.source.uri).toBe(services.apiBaseUrl + (await user.getProfile()).avatarUrl);
});

test('warns about pending changes before signing out', async () => {
  const services = await openProfile();
  services.network.setOnline(false);
  await pressControl('radio', 'Public');

  await pressButton('Sign out');

  await screen.findByRole('button', {name: 'Sign in with Apple'});
  expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toContain('Changes not yet synced: 1');
});

describe('export', () => {
  beforeEach(async () => {
    const savedNote = await otherUser.createPublicNote({title: 'Riverside'});
    await user.saveNote(savedNote.id, {memo: 'Ask about floods'});
  });

  test('writes notes and memos as CSV', async () => {
    const services = await openProfile();

    await pressButton('Export for Excel (CSV)');

    expect(parse(services.sharing.shareFile.mock.lastCall[0].content, {bom: true, columns: true})).toMatchObject([
      {Title: "'=Park view", Floor: '-1', 'My offer': '17000', 'Private memo': '', Source: 'My Notes'},
      {Title: 'Riverside', 'My offer': '', 'Private memo': 'Ask about floods', Source: 'Saved'},
    ]);
  });

  test('writes notes and memos as JSON', async () => {
    const services = await openProfile();

    await pressButton('Export as JSON');

    expect(JSON.parse(services.sharing.shareFile.mock.lastCall[0].content)).toMatchObject({
      notes: [{title: '=Park view', privateDetails: {offerPrice: 17_000}}],
      saves: [{memo: 'Ask about floods', note: {title: 'Riverside'}}],
    });
  });
});

describe('account deletion', () => {
  test('is disabled until DELETE is typed', async () => {
    await openProfile();
    await pressButton('Delete account');

    await typeText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', {name: 'Delete account'})).toBeDisabled();
  });

  test('links to the deletion page', async () => {
    const services = await openProfile();
    await pressButton('Delete account');

    await pressButton('What is deleted, and when');

    expect(services.links.openUrl).toHaveBeenCalledWith(`${services.apiBaseUrl}/delete-account?language=en`);
  });

  test('acceptance check 11: public notes disappear, and signing in again gives an empty account', async () => {
    await openProfile();

    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete account');
    await pressButton('Sign in with Google');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    expect((await otherUser.request('GET', `/v1/notes/${note.id}`)).status).toBe(404);
  });
});
