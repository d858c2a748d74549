import {waitFor} from '@testing-library/react-native';
import {pressButton, setUpAppTests} from '../support/app-harness.tsx';

const {launchWithNotes} = setUpAppTests();

test('shows a toast when a picked image cannot be read', async () => {
  const {imagePicker, toasts} = await launchWithNotes([{title: 'Park view'}]);
  imagePicker.pickImages.mockRejectedValue(new Error('file does not exist'));
  await pressButton('New note');

  await pressButton('Add photo');

  await waitFor(() => expect(toasts.showToast).toHaveBeenCalledWith(expect.stringContaining('photo library'), 'error'));
});
