import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {AccessibilityInfo, Platform} from 'react-native';
import {createI18n} from '../../src/i18n/create-i18n.ts';
import {TextField} from '../../src/ui/text-field.tsx';

function renderField(props, language = 'en') {
  return render(
    <I18nextProvider i18n={createI18n(language)}>
      <TextField {...props} />
    </I18nextProvider>,
  );
}

test('gives the iOS numeric keypad a Done button', async () => {
  await renderField({label: '坪數', inputMode: 'decimal'}, 'zh-TW');

  expect(screen.getByLabelText('坪數')).toHaveProp('inputAccessoryViewButtonLabel', '完成');
});

test('announces an error to VoiceOver, which has no live regions', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await renderField({label: 'Title', error: 'Required'});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Required');
});
