import {getLocales} from 'react-native-localize';
import type {LocaleService} from '../platform/device-services.ts';

export function createLocaleService(): LocaleService {
  return {getLanguageTags: () => getLocales().map((locale) => locale.languageTag)};
}
