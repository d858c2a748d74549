import {screen} from '@testing-library/react-native';
import {buildFacilityDataset} from '@viewing-notes/domain/facilities/facility-dataset';
import {openTab, pressButton, setUpAppTests} from '../support/app-harness.tsx';

const {createUser, launchSignedIn, launchWithNotes} = setUpAppTests();

const DATASET = buildFacilityDataset([{name: '測試國小', type: 'school', latitude: 25.035, longitude: 121.544}]);
/** 178 m from the school; 222 m after rounding to three decimals. */
const NOTE = {title: 'Park view', location: {latitude: 25.0334, longitude: 121.544}};

async function openOwnNoteOffline(content) {
  const services = await launchWithNotes([content]);
  services.facilities.loadDataset.mockReturnValue(DATASET);
  services.network.setOnline(false);
  await pressButton(/Park view/);
}

test('lists a facility offline, with its distance from the exact location', async () => {
  await openOwnNoteOffline(NOTE);

  expect(screen.getByRole('listitem')).toHaveTextContent('測試國小180 m');
});

test('credits the sources', async () => {
  await openOwnNoteOffline(NOTE);

  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});

test('hides the section when no facility is within 500 m', async () => {
  await openOwnNoteOffline({...NOTE, location: {latitude: 25.02, longitude: 121.544}});

  expect(screen.queryByText('Nearby facilities')).toBeNull();
});

test("measures a reader's distances from the rounded location", async () => {
  const owner = await createUser();
  await owner.createPublicNote(NOTE);
  const services = await launchSignedIn();
  services.facilities.loadDataset.mockReturnValue(DATASET);

  await openTab('Explore');
  await pressButton(/Park view/);

  expect(await screen.findByText('220 m')).toBeOnTheScreen();
});

test('does not load the dataset at startup', async () => {
  const services = await launchWithNotes([NOTE]);

  expect(services.facilities.loadDataset).not.toHaveBeenCalled();
});
