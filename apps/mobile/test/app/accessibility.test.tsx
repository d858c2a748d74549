import {randomUUID} from 'node:crypto';
import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {openTab, pressButton, pressControl, setUpAppTests} from '../support/app-harness.tsx';
import {importAdImage, openNoteEditor} from '../support/editor-actions.ts';
import {insertSales} from '../support/price-transactions.ts';
import {readSampleImage} from '../support/sample-image.ts';

const {createDevice, createUser, launchApp, launchSignedIn, runSql, writePickedFile} = setUpAppTests({
  imageReader: 'fake',
});

const HOME = {
  dealType: 'buy',
  price: 29_800_000,
  areaPing: 35.2,
  city: '臺北市',
  district: '大安區',
  complexName: 'Park Court',
  agentRating: {partyType: 'agent', rating: 4},
  privateDetails: {decisionStatus: 'viewed', contactDetails: '0912345678', listingUrl: 'https://example.com/1'},
};

let user;
let services;

async function createNoteWithPhoto(owner, title) {
  const photoId = randomUUID();
  const note = await owner.createNote({...HOME, title, photos: [{id: photoId}]});
  await owner.uploadPhoto(note.id, photoId, readSampleImage());
  return note;
}

/** A text input has its role from the platform. */
function expectAccessibleControls() {
  const controls = screen.container.queryAll(
    (element) =>
      (element.props.onClick || element.props.onPress || element.type === 'TextInput') &&
      !isHiddenFromAccessibility(element),
  );
  expect(controls).not.toHaveLength(0);
  for (const control of controls) {
    expect(control).toHaveAccessibleName();
    expect(control).toHaveProp(control.type === 'TextInput' ? 'aria-label' : 'role', expect.any(String));
  }
}

beforeAll(async () => {
  await insertSales(runSql, HOME.district, 5);
  user = await createUser();
  const author = await createUser();
  const publicNote = await createNoteWithPhoto(author, 'Public home');
  await author.setVisibility(publicNote.id, 'public');
  await author.createPublicNote({...HOME, title: 'Neighboring home', price: 1_000_000});
  await author.postComment(publicNote.id, 'A comment');
  await user.postComment(publicNote.id, 'A reply');
  await user.saveNote(publicNote.id);
  await user.blockUser((await createUser()).id);
  await createNoteWithPhoto(user, 'Own home');
  await user.createNote({title: 'Other home'});
});

test('each control of Sign-in has a role and a name', async () => {
  await launchApp(createDevice());
  await screen.findByText('Terms');

  expectAccessibleControls();
});

describe('each control has a role and a name', () => {
  beforeEach(async () => {
    services = await launchSignedIn(user);
  });

  // The columns are the screen or sheet, its tab, the buttons that lead to it, and a text that it shows once loaded.
  test.each([
    ['My Notes', 'My Notes', [], 'Own home'],
    ['an option sheet', 'My Notes', ['Sort: Newest'], 'Lowest price'],
    ['an own note', 'My Notes', [/^Own home/], 'Listing link'],
    ['the transactions sheet', 'My Notes', [/^Own home/, /comparable transactions/], /^Most similar first/],
    ['the publishing sheet', 'My Notes', [/^Own home/, 'Visibility: Private'], 'Make public'],
    ['the photo sheet', 'My Notes', [/^Own home/, 'Edit', 'Photo 1 of 1'], 'Remove photo'],
    ['the region sheet', 'My Notes', [/^Own home/, 'Edit', /^Address/, 'City and district'], 'All cities'],
    ['Import', 'My Notes', ['Import from ad'], 'Choose image'],
    ['the ad text sheet', 'My Notes', ['Import from ad', 'Paste ad text'], 'Fill in'],
    ['Explore', 'Explore', [], 'Public home'],
    ['a public note', 'Explore', [/^Public home/], 'A comment'],
    ['the report sheet', 'Explore', [/^Public home/, 'Report'], 'Send report'],
    ['the notes on a complex', 'Explore', [/^Public home/, /^Other notes/], 'Neighboring home'],
    ['Saved', 'Saved', [], 'Public home'],
    ['the memo sheet', 'Saved', ['Add a private memo'], 'Save memo'],
    ['Profile', 'Profile', [], 'Sign out'],
    ['the avatar sheet', 'Profile', ['Change avatar'], 'Take photo'],
    ['the display name sheet', 'Profile', ['Edit display name'], 'Use this name'],
    ['the cost settings sheet', 'Profile', ['Cost estimates'], 'Loan term'],
    ['Blocked users', 'Profile', ['Blocked users'], 'Unblock'],
    ['Delete account', 'Profile', ['Delete account'], 'Type DELETE to confirm'],
  ])('in %s', async (_name, tabName, buttonNames, loadedText) => {
    await openTab(tabName);
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }
    await screen.findByText(loadedText);

    expectAccessibleControls();
  });

  test('in every section of the editor', async () => {
    await openNoteEditor('Own home');
    for (const sectionButton of screen.getAllByRole('button', {expanded: false})) {
      await pressButton(sectionButton.props.accessibilityLabel);
    }
    await screen.findByText('Private remarks');

    expectAccessibleControls();
  });

  test('in the result of an import', async () => {
    await importAdImage(services, writePickedFile(readSampleImage()));
    await screen.findByText('Confirm');

    expectAccessibleControls();
  });

  test('in Compare', async () => {
    await pressButton('Compare');
    await pressControl('checkbox', /^Own home/);
    await pressControl('checkbox', /^Other home/);
    await pressButton('Compare 2 notes');
    await screen.findByText('Building age');

    expectAccessibleControls();
  });
});
