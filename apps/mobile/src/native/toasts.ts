import {toast} from 'burnt';
import {AccessibilityInfo, Platform, ToastAndroid} from 'react-native';
import type {ToastService} from '../platform/device-services.ts';

const HAPTIC_BY_KIND = {success: 'success', error: 'error', info: 'none'} as const;
const IOS_DURATION_SECONDS = 3.5;

export function createToastService(): ToastService {
  return {
    showToast(message, kind) {
      if (Platform.OS === 'android') {
        // burnt multiplies `duration` by 1000 and passes it on as ToastAndroid's SHORT or LONG constant.
        toast({title: message, duration: ToastAndroid.LONG / 1000});
        return;
      }
      // The view truncates `title` after two lines, and a preset's icon takes a third of their width.
      toast({title: message, preset: 'none', haptic: HAPTIC_BY_KIND[kind], duration: IOS_DURATION_SECONDS});
      // TalkBack announces system toasts, but VoiceOver does not announce this view.
      AccessibilityInfo.announceForAccessibility(message);
    },
  };
}
