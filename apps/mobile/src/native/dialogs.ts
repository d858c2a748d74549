import {Alert} from 'react-native';
import type {DialogService} from '../platform/device-services.ts';

export function createDialogService(): DialogService {
  return {
    requestConfirmation: ({title, message, confirmLabel, cancelLabel, isDestructive}) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
            {text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true)},
          ],
          {cancelable: true, onDismiss: () => resolve(false)},
        );
      }),
  };
}
