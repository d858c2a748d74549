import {formatDate} from '@viewing-notes/domain/format/format-date';
import {formatSignedPercent} from '@viewing-notes/domain/format/format-number';
import {formatPricePerPing} from '@viewing-notes/domain/format/format-price';
import {calculatePricePerPingWithoutParking} from '@viewing-notes/domain/notes/costs';
import {calculateMedianDifference} from '@viewing-notes/domain/notes/median-difference';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {calculateComparablePricePerPing, getParkingBasis} from '@viewing-notes/domain/prices/price-basis';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {createFact, FactList} from '../../ui/fact-list.tsx';
import {ListRow} from '../../ui/list-row.tsx';
import {Text} from '../../ui/text.tsx';
import {PriceRangeChart} from './price-range-chart.tsx';
import {TransactionsSheet} from './transactions-sheet.tsx';
import {usePriceReferences} from './use-price-references.ts';

export function PriceReferenceCard({home}: {home: HomeDescription}): ReactElement | null {
  const {t} = useTranslation(['noteDetail', 'note']);
  const language = useLanguage();
  const [reference] = usePriceReferences([home]);
  const [isListOpen, setIsListOpen] = useState(false);
  if (!reference) {
    return null;
  }
  const {
    medianPricePerPing: median,
    lowerQuartilePricePerPing: lowerQuartile,
    upperQuartilePricePerPing: upperQuartile,
    earliestTransactedOn,
    latestTransactedOn,
    transactionCount,
  } = reference;
  if (!median || !lowerQuartile || !upperQuartile || !earliestTransactedOn || !latestTransactedOn) {
    return null;
  }

  function formatValue(pricePerPing: number): string {
    return formatPricePerPing(pricePerPing, home.dealType, language);
  }

  const askingValue = calculateComparablePricePerPing(home);
  const askingKey = `prices.${getAskingLabelKey(home)}` as const;
  return (
    <Card
      title={t('prices.title')}
      accessory={
        <Text variant="caption" color="textSecondary">
          {`${formatDate(earliestTransactedOn)} – ${formatDate(latestTransactedOn)}`}
        </Text>
      }
    >
      <PriceRangeChart
        lowerQuartile={lowerQuartile}
        upperQuartile={upperQuartile}
        median={{value: median, label: t('prices.median', {price: formatValue(median)})}}
        asking={
          askingValue === null ? null : {value: askingValue, label: t(askingKey, {price: formatValue(askingValue)})}
        }
      />
      <FactList
        facts={[
          {label: t('prices.quartiles'), value: `${formatValue(lowerQuartile)} – ${formatValue(upperQuartile)}`},
          createFact(
            t('note:fields.medianDifference'),
            calculateMedianDifference(home, reference),
            formatSignedPercent,
          ),
        ]}
      />
      <ListRow label={t('prices.transactions', {transactionCount})} hasChevron onPress={() => setIsListOpen(true)} />
      {isListOpen && (
        <TransactionsSheet reference={reference} dealType={home.dealType} onClose={() => setIsListOpen(false)} />
      )}
    </Card>
  );
}

function getAskingLabelKey(home: HomeDescription): 'asking' | 'askingWithParking' | 'askingWithoutParking' {
  if (home.dealType === 'buy' && getParkingBasis(home) === 'included') {
    return 'askingWithParking';
  }
  return calculatePricePerPingWithoutParking(home) === null ? 'asking' : 'askingWithoutParking';
}
