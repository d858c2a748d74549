import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';
import {COMPLETE_CONTENT} from '../../../server/test/support/complete-content.ts';
import {openTab, pressButton, pressControl, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {
  fillRequiredFields,
  openNewNote,
  openNoteEditor,
  setScores,
  waitForServerNote,
} from '../support/editor-actions.ts';

const {createUser, launchSignedIn, runSql} = setUpAppTests();

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('a new note', () => {
  beforeEach(async () => {
    await launchSignedIn(user);
    await openNewNote();
  });

  test('acceptance check 2: a title and three scores make a private note with their mean', async () => {
    await typeText('Title', 'Sunny flat');
    await setScores(5, 4, 4);

    await pressButton('Save');

    expect(await screen.findByText('Sunny flat')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overall score 4.3')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: 'Private'})).toBeOnTheScreen();
    await waitForServerNote(user, {visibility: 'private', overallScore: 4.3});
  });

  test('acceptance check 3: an area of 0 blocks the save with an error on the area field', async () => {
    await fillRequiredFields();
    await typeText('Area', '0');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 0.5 to 2,000');
    expect(screen.getByHintText('Enter 0.5 to 2,000')).toBe(screen.getByLabelText('Area'));
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('0');
    expect(await user.getProfile()).toMatchObject({noteCount: 0});
  });

  test('shows the errors of all required fields at once', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose 1 to 5 stars')).toHaveLength(3);
  });

  test('validates a number when its field loses the focus, not while it is typed', async () => {
    await typeText('Area', 'big');
    expect(screen.queryByRole('alert')).toBeNull();

    await fireEvent(screen.getByLabelText('Area'), 'blur');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number');
  });

  describe('with a floor above the total floors in a collapsed section', () => {
    const FLOOR_ERROR = "The floor can't be above the total floors";

    beforeEach(async () => {
      await fillRequiredFields();
      await pressButton('Address, floor, age');
      await typeText('Floor', '13');
      await typeText('Total floors', '12');
      await pressButton('Address, floor, age');
    });

    afterEach(() => View.prototype.measureLayout.mockReset());

    test('Save expands the section and scrolls to it', async () => {
      View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, 620, 358, 400));

      await pressButton('Save');

      expect(await screen.findByText(FLOOR_ERROR)).toBeOnTheScreen();
      await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 620}));
    });

    test('correcting the other field clears the error', async () => {
      await pressButton('Save');
      await screen.findByText(FLOOR_ERROR);

      await typeText('Total floors', '14');

      expect(screen.queryByText(FLOOR_ERROR)).toBeNull();
    });
  });

  test.each([
    ['Buy', 'Total price', '２，９８０', 'NT$29,800,000'],
    ['Rent', 'Monthly rent', '1萬8', 'NT$18,000'],
  ])('shows the parsed %s price back', async (dealType, label, text, expected) => {
    await pressControl('radio', dealType);

    await typeText(label, text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('keeps the amounts of the price and the offer when the deal type changes', async () => {
    await fillRequiredFields();
    await typeText('Monthly rent', '18000');
    await pressButton('Private details');
    await typeText('My offer', '17000');

    await pressControl('radio', 'Buy');

    expect(screen.getByLabelText('Total price')).toHaveDisplayValue('18000元');
    await pressButton('Save');
    await waitForServerNote(user, {dealType: 'buy', price: 18_000, privateDetails: {offerPrice: 17_000}});
  });

  test("hides the other deal type's empty fields", async () => {
    await pressButton('Fees and deposit');

    await pressControl('radio', 'Buy');

    expect(screen.getByLabelText('Parking price')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Security deposit')).toBeNull();
  });

  test("shows the error of the other deal type's field that blocks the save", async () => {
    await fillRequiredFields();
    await pressButton('Fees and deposit');
    await typeText('Security deposit', '99');
    await pressControl('radio', 'Buy');

    await pressButton('Save');

    expect(await screen.findByHintText('Enter 0 to 24')).toHaveDisplayValue('99');
  });

  test('starts with the deal type of the last saved note', async () => {
    await fillRequiredFields();
    await pressControl('radio', 'Buy');
    await pressButton('Save');

    await openNewNote();

    expect(await screen.findByRole('radio', {name: 'Buy'})).toBeChecked();
  });

  test('a double tap on Save creates one note', async () => {
    await fillRequiredFields();
    const {onClick} = screen.getByRole('button', {name: 'Save'}).props;

    await act(() => {
      onClick({nativeEvent: {}});
      onClick({nativeEvent: {}});
    });

    expect(await screen.findAllByText('Sunny flat')).toHaveLength(1);
    await waitForServerNote(user, {revision: 1});
  });

  test.each(['Title', 'Monthly rent', 'Address', 'Private remarks'])(
    'a keystroke in %s re-renders only its section',
    async (label) => {
      await pressButton('Address, floor, age');
      await pressButton('Private details');
      await pressButton('Save');
      await screen.findByText('Required');
      const input = screen.getByLabelText(label);
      const listRenderedSections = recordSectionRenders(getSection(input).parent.children);

      await fireEvent.changeText(input, '1');

      expect(listRenderedSections()).toEqual([getSection(input).parent.children.indexOf(getSection(input))]);
    },
  );
});

function getSection(element) {
  const isSection = element.props.collapsable === false && element.parent.props.collapsable === false;
  return isSection ? element : getSection(element.parent);
}

/** Returns a function that lists the indexes of the sections in which a host element has received new props. */
function recordSectionRenders(sections) {
  const listProps = (section) => section.queryAll(() => true, {includeSelf: true}).map(({props}) => props);
  const initialProps = new Set(sections.flatMap(listProps));
  return () =>
    [...sections.keys()].filter((index) => listProps(sections[index]).some((props) => !initialProps.has(props)));
}

test('a note created from another tab says where it was added', async () => {
  const {toasts} = await launchSignedIn(user);
  await openTab('Profile');
  await pressButton('New note');
  await fillRequiredFields();

  await pressButton('Save');

  expect(toasts.showToast).toHaveBeenCalledWith('Added to My Notes', 'success');
});

test('editing one field of a complete note changes no other field', async () => {
  await user.createNote(COMPLETE_CONTENT);
  await launchSignedIn(user);
  await openNoteEditor(COMPLETE_CONTENT.title);
  for (const sectionHeader of screen.getAllByRole('button', {expanded: false})) {
    await fireEvent.press(sectionHeader);
  }

  await typeText('Title', 'Edited');
  await pressButton('Save');

  await waitForServerNote(user, {...COMPLETE_CONTENT, title: 'Edited'});
});

describe('visibility', () => {
  beforeEach(() => user.fetchBody('PATCH', '/v1/me', {displayName: 'Mei', defaultVisibility: 'public'}));

  test("a new note takes the profile's default, after the publishing sheet", async () => {
    await launchSignedIn(user);
    await openNewNote();
    await fillRequiredFields();

    await pressButton('Save');
    await pressButton('Make public');

    await waitForServerNote(user, {visibility: 'public'});
  });

  test('closing the publishing sheet returns to the editor and publishes nothing', async () => {
    const note = await user.createNote();
    await launchSignedIn(user);
    await openNoteEditor(note.title);
    await pressControl('switch', 'Public');
    await pressButton('Save');

    await pressButton('Close');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(note.title);
    expect(await user.getNote(note.id)).toMatchObject({visibility: 'private'});
  });

  test("editing a private note ignores the profile's default", async () => {
    const note = await user.createNote();
    await launchSignedIn(user);
    await openNoteEditor(note.title);

    await typeText('Title', 'Edited');
    await pressButton('Save');

    await waitForServerNote(user, {title: 'Edited', visibility: 'private'});
  });

  test('the switch makes a public note private', async () => {
    const note = await user.createPublicNote();
    await launchSignedIn(user);
    await openNoteEditor(note.title);

    await pressControl('switch', 'Public');
    await pressButton('Save');

    await waitForServerNote(user, {visibility: 'private'});
  });
});

describe('a note that the server rejected', () => {
  const BLOCKED_TERM_ERROR = "This contains words that can't be posted publicly";

  beforeAll(() => runSql("INSERT INTO blocked_terms VALUES ('scam')"));

  beforeEach(async () => {
    const note = await user.createPublicNote();
    await launchSignedIn(user);
    await openNoteEditor(note.title);
    await pressButton('Notes and date');
    await typeText('Notes', 'It is a scam');
    await pressButton('Save');
    await screen.findByText(BLOCKED_TERM_ERROR, {exact: false});
    await fireEvent.press(screen.getAllByRole('button', {name: 'Edit'})[0]);
  });

  test('shows the error on its field, also after another field changes', async () => {
    await typeText('Title', 'Edited');

    expect(await screen.findByHintText(BLOCKED_TERM_ERROR)).toHaveDisplayValue('It is a scam');
  });

  test('offers no Retry, which would resend the same text', async () => {
    await pressButton('Cancel');

    await screen.findByText('Not synced');
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  test('syncs once the field is corrected', async () => {
    await typeText('Notes', 'It is overpriced');
    await pressButton('Save');

    await waitForServerNote(user, {notes: 'It is overpriced'});
  });
});
