import {trigger} from 'react-native-haptic-feedback';
import type {HapticService} from '../platform/device-services.ts';

export function createHapticService(): HapticService {
  return {triggerImpact: () => trigger('impactLight')};
}
