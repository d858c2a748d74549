import {formatPrice} from '@viewing-notes/domain/format/format-price';
import {estimateMortgage} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {createFact, FactList, omitUnknownFacts} from '../../ui/fact-list.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {CostAssumptions} from '../costs/cost-assumptions.tsx';
import {useHomeFacts} from './use-home-facts.ts';

export function CostsCard({home}: {home: HomeDescription}): ReactElement | null {
  const {t} = useTranslation(['noteDetail', 'note']);
  const language = useLanguage();
  const mortgage = useLocalQuery(({settings}) => estimateMortgage(home, settings.getPreferences().costSettings));
  const {costs} = useHomeFacts(home);

  function formatMonthlyAmount(amount: number): string {
    return formatPrice(amount, 'rent', language);
  }

  const facts = omitUnknownFacts([
    ...costs,
    createFact(t('costs.downPayment'), mortgage?.downPayment ?? null, (amount) => formatPrice(amount, 'buy', language)),
    createFact(t('costs.gracePayment'), mortgage?.graceMonthlyPayment ?? null, formatMonthlyAmount),
    createFact(t('note:fields.mortgagePayment'), mortgage?.monthlyPayment ?? null, formatMonthlyAmount),
  ]);
  if (facts.length === 0) {
    return null;
  }
  return (
    <Card title={t('costs.title')}>
      <FactList facts={facts} />
      <CostAssumptions homes={[home]} />
    </Card>
  );
}
