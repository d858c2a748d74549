// The browser preview has no font scale and lays out nested text differently, so these tests check the native props.
import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {pressButton, setUpAppTests} from '../support/app-harness.tsx';

const {launchWithNotes} = setUpAppTests();

const MAX_IOS_FONT_SCALE = 3.571;
const IOS_HEADER_HEIGHT = 44;

beforeEach(async () => {
  await launchWithNotes([{title: 'Park view', dealType: 'rent', price: 18_000}]);
});

test("a price's unit inherits the line height of its amount", async () => {
  const unit = await screen.findByText('/mo');

  expect(StyleSheet.flatten(unit.props.style)).not.toHaveProperty('lineHeight');
});

test.each(['Cancel', 'Save'])("%s fits the height of the editor's header at the largest font scale", async (label) => {
  await pressButton('New note');

  const {style, maxFontSizeMultiplier = MAX_IOS_FONT_SCALE} = screen.getByText(label).props;

  expect(StyleSheet.flatten(style).lineHeight * maxFontSizeMultiplier).toBeLessThanOrEqual(IOS_HEADER_HEIGHT);
});
