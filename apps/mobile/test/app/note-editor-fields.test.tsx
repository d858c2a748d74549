import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import {CITIES} from '@viewing-notes/domain/geography/districts';
import {Platform} from 'react-native';
import {pressButton, pressControl, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {fillRequiredFields, openNewNote, waitForServerNote} from '../support/editor-actions.ts';

const {createUser, launchSignedIn} = setUpAppTests();

let user;
let services;

beforeEach(async () => {
  user = await createUser();
  services = await launchSignedIn(user);
  await openNewNote();
});

async function saveNote() {
  await fillRequiredFields();
  await pressButton('Save');
  return waitForServerNote(user);
}

describe('address', () => {
  beforeEach(() => pressButton('Address, floor, age'));

  function getRegionField() {
    return screen.getByRole('button', {name: 'City and district'});
  }

  test('the picker offers all 368 districts', async () => {
    await pressButton('City and district');

    let districtCount = 0;
    for (const city of CITIES) {
      await fireEvent.press(screen.getByLabelText(city.englishName));
      const districtPattern = new RegExp(`^(${city.districts.map(({englishName}) => englishName).join('|')})$`);
      districtCount += screen.getAllByLabelText(districtPattern).length;
      await fireEvent.press(screen.getByLabelText('All cities'));
    }

    expect(districtCount).toBe(368);
  });

  test('a search result sets the city and the district', async () => {
    await pressButton('City and district');

    await typeText('Search district', '大安');
    await pressButton("Da'an District, Taichung City");

    expect(await saveNote()).toMatchObject({city: '臺中市', district: '大安區'});
  });

  test('the search ignores a Zhuyin syllable that is being composed', async () => {
    await pressButton('City and district');

    await typeText('Search district', '大ㄢ');

    expect(screen.getByRole('button', {name: "Da'an District, Taipei City"})).toBeOnTheScreen();
  });

  test('the picker offers the cities of an ambiguous typed district', async () => {
    await typeText('Address', '中山區林森北路');

    await pressButton('City and district');

    expect(screen.getAllByRole('button', {name: /^Zhongshan District, /})).toHaveLength(2);
  });

  test('a typed address fills the empty city and district, and follows a correction', async () => {
    await typeText('Address', '台北市大安區');
    await typeText('Address', '台北市信義區松仁路');

    expect(getRegionField()).toHaveTextContent('Xinyi District, Taipei City');
  });

  test('a typed address keeps a chosen district', async () => {
    await pressButton('City and district');
    await pressButton('New Taipei City');
    await pressButton('Banqiao District');

    await typeText('Address', '台北市大安區');

    expect(getRegionField()).toHaveTextContent('Banqiao District, New Taipei City');
  });

  test('the keyboard of the floor field has letters for B1', () => {
    const expected = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

    expect(screen.getByLabelText('Floor')).toHaveProp('keyboardType', expected);
  });

  describe('location', () => {
    const DAAN_STATION = {latitude: 25.0329871, longitude: 121.5435329};

    test('the current location fills the coordinates and the district offline', async () => {
      services.network.setOnline(false);
      services.location.getCurrentLocation.mockResolvedValue({
        status: 'found',
        location: DAAN_STATION,
        accuracyMeters: 20,
      });

      await pressButton('Use current location');

      expect(await screen.findByDisplayValue('25.03299, 121.54353')).toBeOnTheScreen();
      expect(getRegionField()).toHaveTextContent("Da'an District, Taipei City");
    });

    test('an approximate location is refused with its accuracy', async () => {
      services.location.getCurrentLocation.mockResolvedValue({
        status: 'found',
        location: DAAN_STATION,
        accuracyMeters: 2000,
      });

      await pressButton('Use current location');

      expect(await screen.findByRole('alert')).toHaveTextContent(/only known to 2,000 m/);
      expect(screen.getByLabelText('Location')).toHaveDisplayValue('');
    });

    test('an unavailable location says what to do', async () => {
      await pressButton('Use current location');

      expect(await screen.findByRole('alert')).toHaveTextContent(/Check that location is on/);
    });

    test('denied access gets the explanation and the Settings link', async () => {
      services.location.getCurrentLocation.mockResolvedValue({status: 'denied'});

      await pressButton('Use current location');

      await waitFor(() => expect(services.links.openSettings).toHaveBeenCalled());
      expect(services.dialogs.requestConfirmation.mock.lastCall).toMatchObject([{title: 'Location access is off'}]);
    });

    test('a pasted map link is saved as its coordinates and district', async () => {
      await typeText('Location', 'https://www.google.com/maps/@25.033,121.5435,17z');

      expect(await saveNote()).toMatchObject({location: {latitude: 25.033, longitude: 121.5435}, district: '大安區'});
    });

    test('coordinates outside Taiwan get a field error', async () => {
      await typeText('Location', '35.68, 139.76');

      await pressButton('Save');

      expect(await screen.findByHintText('This location is outside Taiwan')).toHaveDisplayValue('35.68, 139.76');
    });
  });
});

describe('viewing date', () => {
  const dateAtStartup = getTaiwanDate();

  test('defaults to today in Taiwan', async () => {
    const {viewedOn} = await saveNote();

    expect([dateAtStartup, getTaiwanDate()]).toContain(viewedOn);
  });

  test('takes the date from the calendar', async () => {
    await pressButton('Notes and date');
    await pressButton('Viewing date');

    await fireEvent(screen.getByTestId('date-picker'), 'select', '2026-12-28');

    expect(await saveNote()).toMatchObject({viewedOn: '2026-12-28'});
  });
});

describe('checklist', () => {
  beforeEach(() => pressButton('Checklist'));

  function pressAnswer(statement, answer) {
    return fireEvent.press(within(screen.getByLabelText(statement)).getByText(answer));
  }

  test('shows eight items, and all 22 on request', async () => {
    expect(screen.getAllByText('Problem')).toHaveLength(8);

    await pressButton('Show all 22 items');

    expect(screen.getAllByText('Problem')).toHaveLength(22);
  });

  test('a red flag reaches the card in My Notes', async () => {
    await pressControl('radio', 'Buy');

    await pressAnswer(/^No crumbling concrete/, 'Problem');

    expect((await saveNote()).privateDetails.checklistAnswers).toEqual({concrete_condition: 'problem'});
    expect(await screen.findByText('Crumbling concrete')).toBeOnTheScreen();
  });

  test('a second tap clears an answer', async () => {
    await pressAnswer(/^Has an outside window/, 'OK');
    await pressAnswer(/^No leaks/, 'Problem');

    await pressAnswer(/^No leaks/, 'Problem');

    expect((await saveNote()).privateDetails.checklistAnswers).toEqual({daylight: 'ok'});
  });

  test('the collapsed section summarizes the answers', async () => {
    await pressAnswer(/^Has an outside window/, 'OK');
    await pressAnswer(/^No leaks/, 'Problem');

    await pressButton('Checklist');

    expect(screen.getByText('2/22 · Problems: 1')).toBeOnTheScreen();
  });
});

describe('agent rating', () => {
  beforeEach(async () => {
    await pressButton('Agent or landlord');
    await pressControl('radio', 'Landlord');
    await pressControl('radio', 'Rating: 2 of 5');
    await typeText('Comment', 'Arrived late');
  });

  test('is saved with the note', async () => {
    expect((await saveNote()).agentRating).toEqual({partyType: 'landlord', rating: 2, comment: 'Arrived late'});
  });

  test('is removed by None, after a confirmation', async () => {
    await pressControl('radio', 'None');

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect((await saveNote()).agentRating).toEqual({partyType: 'none', rating: null, comment: null});
  });
});

test("saves a rental's fees and deposit", async () => {
  await pressButton('Fees and deposit');
  await typeText('Management fee', '1,200');
  await typeText('Other monthly fees', '500');
  await typeText('Electricity per kWh', '5.5');
  await typeText('Security deposit', '2');

  const expected = {managementFee: 1200, otherMonthlyFees: 500, electricityPricePerKwh: 5.5, depositMonths: 2};
  expect(await saveNote()).toMatchObject(expected);
});

test('a parking price that is not below the total gets a field error', async () => {
  await pressControl('radio', 'Buy');
  await typeText('Total price', '250');
  await pressButton('Parking and fees');
  await typeText('Parking price', '250');

  await pressButton('Save');

  expect(await screen.findByHintText('Must be less than the total price')).toBe(screen.getByLabelText('Parking price'));
});

test('saves the home details', async () => {
  await pressButton('Home details');
  await typeText('Complex name', '森林苑');
  await typeText('Bedrooms', '3');
  await pressButton('Walk-up');
  await pressButton('Whole home');
  await pressControl('switch', 'Rooftop addition');

  expect(await saveNote()).toMatchObject({
    complexName: '森林苑',
    bedroomCount: 3,
    buildingType: 'walk_up',
    rentalType: 'whole_home',
    isRooftopAddition: true,
  });
});

test('saves the private details', async () => {
  await pressButton('Private details');
  await pressButton('Shortlisted');
  await typeText('Contact', '0912-345-678');
  await typeText('Listing link', 'https://example.com/listing/1');
  await typeText('Private remarks', 'Ask about the roof');

  expect((await saveNote()).privateDetails).toMatchObject({
    decisionStatus: 'shortlisted',
    contactDetails: '0912-345-678',
    listingUrl: 'https://example.com/listing/1',
    privateRemarks: 'Ask about the roof',
  });
});
