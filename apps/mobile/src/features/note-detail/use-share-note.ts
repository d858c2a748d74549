import {joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatTenths} from '@viewing-notes/domain/format/format-number';
import {formatPrice, formatPricePerPing} from '@viewing-notes/domain/format/format-price';
import {buildPublicAddress} from '@viewing-notes/domain/geography/address';
import {calculatePricePerPing} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {calculateOverallScore, SCORE_FIELDS} from '@viewing-notes/domain/notes/scores';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {createFact} from '../../ui/fact-list.tsx';
import {useShareFacts} from '../device/use-share-facts.ts';
import {useHomeFacts} from './use-home-facts.ts';

/** Returns a function that shares the home as text, with no more than a reader of the public note would see. */
export function useShareNote(home: HomeDescription): () => void {
  const {t} = useTranslation('note');
  const language = useLanguage();
  const shareFacts = useShareFacts();
  const {summary, details, costs} = useHomeFacts(home);
  return () => {
    const scores = joinFacts([
      `★${formatTenths(calculateOverallScore(home))}`,
      ...SCORE_FIELDS.map((field) => `${t(`fields.${field}`)} ${home[field]}`),
    ]);
    const facts = [
      createFact(t(`price.${home.dealType}`), home.price, (price) => formatPrice(price, home.dealType, language)),
      createFact(t('fields.pricePerPing'), calculatePricePerPing(home), (price) =>
        formatPricePerPing(price, home.dealType, language),
      ),
      {label: t('fields.address'), value: buildPublicAddress(home)},
      ...details,
      ...costs,
      {label: t('fields.overallScore'), value: scores},
      createFact(t('fields.agentRating'), home.agentRating.rating, String),
      {label: t('fields.agentComment'), value: home.agentRating.comment},
      {label: t('fields.notes'), value: home.notes},
    ];
    shareFacts([{heading: `${home.title}\n${summary}`, facts}]);
  };
}
