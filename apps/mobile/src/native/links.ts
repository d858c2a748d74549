import {Linking} from 'react-native';
import type {LinkService} from '../platform/device-services.ts';

export function createLinkService(): LinkService {
  return {openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings()};
}
