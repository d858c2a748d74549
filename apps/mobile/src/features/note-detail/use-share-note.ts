import {joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatTenths} from '@viewing-notes/domain/format/format-number';
import {formatPrice} from '@viewing-notes/domain/format/format-price';
import {buildPublicAddress} from '@viewing-notes/domain/geography/address';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {getPartyName} from '@viewing-notes/domain/notes/party-name';
import {calculateOverallScore, SCORE_FIELDS} from '@viewing-notes/domain/notes/scores';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {createFact} from '../../ui/fact-list.tsx';
import {useShareFacts} from '../device/use-share-facts.ts';
import {usePricePerPingText} from '../note-display/use-price-per-ping-text.ts';
import {useHomeFacts} from './use-home-facts.ts';

/** Returns a function that shares the home as text, with no more than a reader of the public note would see. */
export function useShareNote(home: HomeDescription): () => void {
  const {t} = useTranslation('note');
  const language = useLanguage();
  const shareFacts = useShareFacts();
  const {summary, details, costs} = useHomeFacts(home);
  const pricePerPingText = usePricePerPingText(home);
  return () => {
    const scores = joinFacts([
      `★${formatTenths(calculateOverallScore(home))}`,
      ...SCORE_FIELDS.map((field) => `${t(`fields.${field}`)} ${home[field]}`),
    ]);
    const {partyType, rating, comment} = home.agentRating;
    const partyLabel =
      partyType === 'none' ? t('fields.partyType') : t(`partyType.${getPartyName(partyType, home.dealType)}`);
    const facts = [
      createFact(t(`price.${home.dealType}`), home.price, (price) => formatPrice(price, home.dealType, language)),
      {label: t('fields.pricePerPing'), value: pricePerPingText},
      {label: t('fields.address'), value: buildPublicAddress(home)},
      ...details,
      ...costs,
      {label: t('fields.overallScore'), value: scores},
      {label: partyLabel, value: joinFacts([rating !== null && `★${rating}`, comment]) || null},
      {label: t('fields.notes'), value: home.notes},
    ];
    shareFacts([{heading: `${home.title}\n${summary}`, facts}]);
  };
}
