import {formatPricePerPing} from '@viewing-notes/domain/format/format-price';
import {calculatePricePerPing, hasParking} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';

/** States whether the figure includes a parking space, which usually lowers it. Null when the figure is unknown. */
export function usePricePerPingText(home: HomeDescription): string | null {
  const {t} = useTranslation('note');
  const language = useLanguage();
  const pricePerPing = calculatePricePerPing(home);
  if (pricePerPing === null) {
    return null;
  }
  const price = formatPricePerPing(pricePerPing, home.dealType, language);
  return hasParking(home) ? t('priceWithParking', {price}) : price;
}
