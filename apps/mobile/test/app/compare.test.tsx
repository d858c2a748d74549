import {screen} from '@testing-library/react-native';
import {buildFacilityDataset} from '@viewing-notes/domain/facilities/facility-dataset';
import {navigateBack, openTab, pressButton, pressControl, setUpAppTests} from '../support/app-harness.tsx';

const {createUser, launchSignedIn, launchWithNotes} = setUpAppTests();

async function selectNotes(titles) {
  await pressButton('Compare');
  for (const title of titles) {
    await pressControl('checkbox', new RegExp(title));
  }
}

async function compareNotes(titles) {
  await selectNotes(titles);
  await pressButton(`Compare ${titles.length} notes`);
}

function listCells(rowLabel) {
  return screen.getAllByLabelText(new RegExp(`, ${rowLabel}, `)).map((cell) => cell.props['aria-label']);
}

test('acceptance check 9: three saved notes give three columns, with the highest overall score highlighted', async () => {
  const [owner, reader] = [await createUser(), await createUser()];
  const notes = [
    await owner.createPublicNote({title: 'Home A', scoreLayout: 1}),
    await owner.createPublicNote({title: 'Home B', scoreLayout: 5}),
    await reader.createNote({title: 'Home C', scoreLayout: 2}),
  ];
  await Promise.all(notes.map(({id}) => reader.saveNote(id)));
  await launchSignedIn(reader);
  await openTab('Saved');

  await compareNotes(['Home A', 'Home B', 'Home C']);

  expect(listCells('Overall score')).toEqual([
    'Home A, Overall score, 2.7',
    'Home B, Overall score, 4.0, Best',
    'Home C, Overall score, 3.0',
  ]);
});

test('highlights the rental with the lower monthly cost, offline', async () => {
  const services = await launchWithNotes([
    {title: 'Home A', price: 14_000, managementFee: 1200, otherMonthlyFees: 500, electricityPricePerKwh: 6},
    {title: 'Home B', price: 15_500, electricityPricePerKwh: 3},
  ]);
  services.network.setOnline(false);

  await compareNotes(['Home A', 'Home B']);

  expect(listCells('Estimated monthly cost')).toEqual([
    'Home A, Estimated monthly cost, NT$17,200',
    'Home B, Estimated monthly cost, NT$16,250, Excludes mgmt. fee, other fees, Best',
  ]);
});

test.each([
  ['rent', 'Monthly rent', 'Home A, Monthly rent, NT$14,000, Best'],
  ['buy', 'Price', 'Home A, Price, NT$14,000/mo'],
])('beside a home to %s, a rent is marked as monthly once', async (dealType, rowLabel, expectedCell) => {
  await launchWithNotes([
    {title: 'Home A', dealType: 'rent', price: 14_000},
    {title: 'Home B', dealType, price: 900_000},
  ]);

  await compareNotes(['Home A', 'Home B']);

  expect(listCells(rowLabel)[0]).toBe(expectedCell);
});

test('says which prices per ping include parking', async () => {
  await launchWithNotes([
    {title: 'Home A', dealType: 'buy', price: 29_800_000, areaPing: 35.2, parkingPrice: 2_500_000, parkingAreaPing: 8},
    {title: 'Home B', dealType: 'buy', price: 24_000_000, areaPing: 26.5},
  ]);

  await compareNotes(['Home A', 'Home B']);

  expect([...listCells('Price per ping'), ...listCells('Per ping without parking')]).toEqual([
    'Home A, Price per ping, NT$847K, With parking, Best',
    'Home B, Price per ping, NT$906K',
    'Home A, Per ping without parking, NT$1,004K',
    'Home B, Per ping without parking, NT$906K, No parking recorded, Best',
  ]);
});

test('shows the nearest station', async () => {
  const services = await launchWithNotes([
    {title: 'Home A', location: {latitude: 25.033, longitude: 121.5436}},
    {title: 'Home B'},
  ]);
  const station = {name: '測試站', type: 'transit_station', latitude: 25.034, longitude: 121.5436};
  services.facilities.loadDataset.mockReturnValue(buildFacilityDataset([station]));

  await compareNotes(['Home A', 'Home B']);

  expect(listCells('Nearest station')).toEqual([
    'Home A, Nearest station, 110 m, 測試站',
    'Home B, Nearest station, Not recorded',
  ]);
});

test('asks for more notes while only one is selected', async () => {
  await launchWithNotes([{title: 'Home A'}, {title: 'Home B'}]);

  await selectNotes(['Home A']);

  expect(screen.getByText('Choose 2 to 4 notes')).toBeOnTheScreen();
});

test('refuses a fifth note', async () => {
  const titles = ['Home A', 'Home B', 'Home C', 'Home D', 'Home E'];
  const services = await launchWithNotes(titles.map((title) => ({title})));

  await selectNotes(titles);

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(4);
  expect(services.toasts.showToast).toHaveBeenCalledWith('You can compare up to 4 notes', 'info');
});

test('removes a deleted note from the selection', async () => {
  await launchWithNotes([{title: 'Home A'}, {title: 'Home B'}, {title: 'Home C'}]);
  await compareNotes(['Home A', 'Home B', 'Home C']);

  await pressButton('Home C');
  await pressButton('Delete');
  await screen.findByRole('button', {name: 'Home A'});
  await navigateBack();

  expect(await screen.findByRole('button', {name: 'Compare 2 notes'})).toBeOnTheScreen();
});

describe('a note with private details', () => {
  const privateDetails = {checklistAnswers: {concrete_condition: 'problem'}, privateRemarks: 'Seller is in a hurry'};
  const contents = [{title: 'Home A', dealType: 'buy', price: 9_000_000, privateDetails}, {title: 'Home B'}];

  test('shows its red flags', async () => {
    await launchWithNotes(contents);

    await compareNotes(['Home A', 'Home B']);

    expect(listCells('Red flags')).toEqual([
      'Home A, Red flags, Crumbling concrete',
      'Home B, Red flags, Not recorded',
    ]);
  });

  test('is shared without them', async () => {
    const services = await launchWithNotes(contents);
    await compareNotes(['Home A', 'Home B']);

    await pressButton('Share');

    const [sharedText] = services.sharing.shareText.mock.lastCall;
    expect(sharedText).toContain('1. Home A\nPrice: NT$9M');
    expect(sharedText).not.toMatch(/concrete|hurry/);
  });
});
