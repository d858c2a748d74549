import {randomUUID} from 'node:crypto';
import {screen, waitFor, within} from '@testing-library/react-native';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import {StyleSheet} from 'react-native';
import {pressButton, pressControl, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {findDraft, openNewNote, queryAllDrafts} from '../support/editor-actions.ts';
import {ROW_HEIGHT, scrollList} from '../support/simulate-layout.ts';

const {launchWithNotes} = setUpAppTests();

const NOTES = [
  {
    title: 'Home A',
    dealType: 'rent',
    price: 18_000,
    areaPing: 18,
    city: '臺北市',
    scoreLayout: 5,
    viewedOn: '2026-11-01',
  },
  {
    title: 'Home B',
    dealType: 'rent',
    price: 12_000,
    areaPing: 6,
    city: '新北市',
    scoreLayout: 1,
    viewedOn: '2026-12-01',
  },
  {
    title: 'Home C',
    dealType: 'buy',
    scoreLayout: 3,
    notes: '100% 採光',
    privateDetails: {decisionStatus: 'shortlisted'},
  },
];

/** The list positions its rows absolutely, so their order in the tree is not their order on the screen. */
function getRowTop(element) {
  const {position, top} = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' ? top : getRowTop(element.parent);
}

async function expectTitles(expectedTitles) {
  await waitFor(() => {
    const titles = sortBy(screen.queryAllByText(/^Home /), getRowTop).map((element) => element.props.children);
    expect(titles).toEqual(expectedTitles);
  });
}

test('a card shows the deal type, price, area, score and lock', async () => {
  await launchWithNotes([NOTES[0]]);

  const card = screen.getByRole('button', {name: /Home A/});

  expect(card).toHaveTextContent(/Rent.*NT\$18,000\/mo.*4\.0.*18\.0 ping/);
  expect(within(card).getByLabelText('Private')).toBeOnTheScreen();
});

test('a card shows its red flags', async () => {
  await launchWithNotes([{title: 'Home A', privateDetails: {checklistAnswers: {water_leaks: 'problem'}}}]);

  expect(screen.getByLabelText('Red flags: Leaks')).toBeOnTheScreen();
});

test('a card loads only the thumbnail of its cover', async () => {
  const photos = [{id: randomUUID()}, {id: randomUUID()}];
  await launchWithNotes([{title: 'Home A', photos}]);

  expect(screen.getByTestId('image').props.source.uri).toContain(`${photos[0].id}?size=thumbnail`);
});

test.each([
  ['Newest', ['Home C', 'Home B', 'Home A']],
  ['Lowest price', ['Home B', 'Home A', 'Home C']],
  ['Highest score', ['Home A', 'Home C', 'Home B']],
  ['Lowest price per ping', ['Home A', 'Home B', 'Home C']],
  ['Viewing date', ['Home B', 'Home A', 'Home C']],
])('sorts by %s', async (sortLabel, expectedTitles) => {
  await launchWithNotes(NOTES);

  await pressButton('Sort: Newest');
  await pressControl('radio', sortLabel);

  await expectTitles(expectedTitles);
});

test('filters by deal type', async () => {
  await launchWithNotes(NOTES);

  await pressButton('Rent');

  await expectTitles(['Home B', 'Home A']);
});

test.each([
  ['City', 'New Taipei City', 'Home B'],
  ['Status', 'Shortlisted', 'Home C'],
])('filters by %s', async (filterLabel, optionLabel, expectedTitle) => {
  await launchWithNotes(NOTES);

  await pressButton(filterLabel);
  await pressControl('radio', optionLabel);

  await expectTitles([expectedTitle]);
});

test('has no status filter while no note has a status', async () => {
  await launchWithNotes([{title: 'Home A'}]);

  expect(screen.queryByRole('button', {name: 'Status'})).toBeNull();
});

test('ignores a Zhuyin syllable that is being composed', async () => {
  await launchWithNotes(NOTES);

  await typeText('Search titles, addresses, notes', '採ㄍㄨㄤ');

  await expectTitles(['Home C']);
});

test('searches offline', async () => {
  const services = await launchWithNotes(NOTES);
  services.network.setOnline(false);

  await typeText('Search titles, addresses, notes', '１００％');

  await expectTitles(['Home C']);
});

test('offers to clear a search without matches', async () => {
  await launchWithNotes(NOTES);
  await typeText('Search titles, addresses, notes', 'penthouse');

  await pressButton('Clear filters');

  await expectTitles(['Home C', 'Home B', 'Home A']);
});

test('counts the matching notes beyond the first page', async () => {
  await launchWithNotes([{title: 'Penthouse'}, ...times(45, (index) => ({title: `Home ${index}`}))]);

  await typeText('Search titles, addresses, notes', 'home');

  expect(await screen.findByText('Matching notes: 45')).toBeOnTheScreen();
});

describe('a draft', () => {
  beforeEach(async () => {
    await launchWithNotes(NOTES);
    await openNewNote();
    await typeText('Title', '台大套房');
    await typeText('Monthly rent', '9500');
    await pressButton('Cancel');
    await findDraft('台大套房');
  });

  test('shows its price', async () => {
    expect(await screen.findByText('NT$9,500/mo')).toBeOnTheScreen();
  });

  test.each([
    ['臺大', 1],
    ['Home', 0],
  ])('search for %s lists %i drafts', async (searchText, expectedCount) => {
    await typeText('Search titles, addresses, notes', searchText);

    expect(queryAllDrafts()).toHaveLength(expectedCount);
  });

  test('is hidden by the filter of the other deal type', async () => {
    await pressButton('Buy');

    expect(queryAllDrafts()).toHaveLength(0);
  });
});

test('scrolls past the first page', async () => {
  await launchWithNotes(times(45, (index) => ({title: `Home ${index}`})));

  await scrollList(36 * ROW_HEIGHT);
  await screen.findByText('Home 4');
  await scrollList(41 * ROW_HEIGHT);

  expect(await screen.findByText('Home 0')).toBeOnTheScreen();
});
