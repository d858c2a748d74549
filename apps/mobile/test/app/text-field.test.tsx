import {render} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {TextField} from '../../src/ui/text-field.tsx';

test('announces an error to VoiceOver, which has no live regions', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await render(<TextField label="Title" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Required');
});
