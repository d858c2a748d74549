import {toast} from 'burnt';
import {Platform} from 'react-native';
import {createToastService} from '../../src/native/toasts.ts';

jest.mock('burnt', () => ({toast: jest.fn()}));

test('gives the whole width of an iOS toast to its message', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createToastService().showToast('Not allowed', 'error');

  expect(toast.mock.lastCall).toMatchObject([{title: 'Not allowed', preset: 'none', haptic: 'error'}]);
});
