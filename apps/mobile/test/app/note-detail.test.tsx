import {randomUUID} from 'node:crypto';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {navigateBack, pressButton, pressControl, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {SALE} from '../support/sale-content.ts';

const {createUser, launchSignedIn, launchWithNotes, runSql} = setUpAppTests();

async function openOwnNote(content) {
  const services = await launchWithNotes([{title: 'Park view', ...content}]);
  await pressButton(/Park view/);
  return services;
}

test('a note with only a title, scores and the default date has no optional section', async () => {
  await openOwnNote({viewedOn: '2027-01-06'});

  expect(screen.getByLabelText('Overall score: 3.7')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', {name: /\w/})).toHaveLength(1);
});

test('shows the true cost of a sale', async () => {
  await openOwnNote(SALE);

  expect(screen.getByText('NT$847K/ping with parking')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per ping without parking: NT$1,004K/ping')).toBeOnTheScreen();
  expect(screen.getByLabelText('Common-area ratio: 32.0%')).toBeOnTheScreen();
});

test("recalculates the mortgage from the user's terms", async () => {
  await openOwnNote({dealType: 'buy', price: 12_500_000});

  await pressButton('Change the assumptions');
  await typeText('Grace period', '5');
  await fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByLabelText('Monthly mortgage: NT$44,862/mo')).toBeOnTheScreen();
});

test("opens the address in the platform's map app", async () => {
  const services = await openOwnNote(SALE);

  await pressButton('Open in Maps');

  const baseUrl = Platform.select({ios: 'https://maps.apple.com/', android: 'geo:0,0'});
  expect(services.links.openUrl).toHaveBeenCalledWith(
    `${baseUrl}?q=${encodeURIComponent('臺北市大安區信義路三段147號')}`,
  );
});

test('calls the contact', async () => {
  const services = await openOwnNote({privateDetails: {contactDetails: '房東 0912-345-678'}});

  await pressButton('Call 0912345678');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:0912345678');
});

test('lists the answered checklist items with the red flags', async () => {
  await openOwnNote({privateDetails: {checklistAnswers: {water_leaks: 'problem', daylight: 'ok'}}});

  expect(screen.getByText('2/22')).toBeOnTheScreen();
  expect(screen.getByLabelText('Red flags: Leaks')).toBeOnTheScreen();
});

test('shares a note without its house number or private details', async () => {
  const services = await openOwnNote({...SALE, privateDetails: {offerPrice: 26_000_000, privateRemarks: 'In a hurry'}});

  await pressButton('Share');

  const [sharedText] = services.sharing.shareText.mock.lastCall;
  expect(sharedText).toContain('Address: 臺北市大安區信義路三段\n');
  expect(sharedText).not.toMatch(/147|26M|hurry/);
});

test("shares a rental's monthly cost and its landlord's rating", async () => {
  const services = await openOwnNote({
    price: 15_500,
    electricityPricePerKwh: 3,
    viewedOn: '2027-01-06',
    agentRating: {partyType: 'landlord', rating: 5, comment: 'Friendly'},
  });

  await pressButton('Share');

  expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Park view',
    'Rent · Viewed 2027/1/6',
    'Monthly rent: NT$15,500/mo',
    'Estimated monthly cost: NT$16,250/mo',
    'Electricity per kWh: NT$3',
    'Overall score: ★3.7 · Layout 4 · Construction quality 3 · Surroundings 4',
    'Landlord: ★5 · Friendly',
  ]);
});

test('opens a photo full screen', async () => {
  await openOwnNote({photos: [{id: randomUUID()}]});

  await pressButton('Photo 1 of 1');

  expect(await screen.findByTestId('image')).toHaveProp('contentFit', 'contain');
});

test('shows a changed status in My Notes', async () => {
  await openOwnNote({});

  await pressButton('Status');
  await pressControl('radio', 'Negotiating');
  await navigateBack();

  expect(await screen.findByRole('button', {name: /Park view/})).toHaveTextContent(/Negotiating/);
});

test("counts the owner's save offline", async () => {
  const services = await launchWithNotes([{title: 'Park view'}]);
  await pressButton(/^Park view/);
  services.network.setOnline(false);

  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Save'})).toHaveAccessibilityValue({text: '1'});
});

test('deletes a note after a confirmation', async () => {
  await openOwnNote({});

  await pressButton('Delete');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

describe('visibility', () => {
  test('publishes under the display name that the owner confirms', async () => {
    const [owner, reader] = [await createUser(), await createUser()];
    const note = await owner.createNote({title: 'Park view'});
    await launchSignedIn(owner);
    await pressButton(/Park view/);

    await pressButton('Visibility: Private');
    await typeText('Display name', 'First-time buyer');
    await pressButton('Make public');

    await waitFor(async () => expect((await reader.getNote(note.id)).owner.displayName).toBe('First-time buyer'));
  });

  test('says that publishing also reveals the comments', async () => {
    await openOwnNote({});

    await pressButton('Visibility: Private');

    expect(screen.getByText(/^Everyone can see/)).toHaveTextContent(/comments/);
  });

  test('says that a note is still public until the server has made it private', async () => {
    const owner = await createUser();
    await owner.createPublicNote({title: 'Park view'});
    const services = await launchSignedIn(owner);
    await pressButton(/Park view/);
    services.network.setOnline(false);

    await pressButton('Visibility: Public');
    expect(screen.getByText('Still public until this change syncs')).toBeOnTheScreen();
    services.network.setOnline(true);

    await waitFor(() => expect(screen.queryByText('Still public until this change syncs')).toBeNull());
  });

  test('tells the owner that a moderator has hidden the note', async () => {
    const owner = await createUser();
    const note = await owner.createPublicNote({title: 'Park view'});
    await runSql('UPDATE notes SET hidden = true WHERE id = $1', [note.id]);
    await launchSignedIn(owner);

    await pressButton(/Park view/);

    expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
  });
});
