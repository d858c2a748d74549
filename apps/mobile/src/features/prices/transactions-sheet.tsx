import type {ComparableTransaction, PriceReference} from '@viewing-notes/domain/api/prices';
import {formatDate} from '@viewing-notes/domain/format/format-date';
import {formatArea, formatFloors, joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatPrice, formatPricePerPing} from '@viewing-notes/domain/format/format-price';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {spacing} from '../../ui/tokens.ts';

interface TransactionsSheetProps {
  reference: PriceReference;
  dealType: DealType;
  onClose(): void;
}

export function TransactionsSheet({reference, dealType, onClose}: TransactionsSheetProps): ReactElement {
  const {t} = useTranslation('noteDetail');
  return (
    <BottomSheet title={t('prices.transactions', {transactionCount: reference.transactionCount})} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        {t('prices.method')}
      </Text>
      {reference.transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} dealType={dealType} />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('prices.credit')}
      </Text>
    </BottomSheet>
  );
}

function TransactionRow({
  transaction,
  dealType,
}: {
  transaction: ComparableTransaction;
  dealType: DealType;
}): ReactElement {
  const {t} = useTranslation(['noteDetail', 'note']);
  const language = useLanguage();
  const styles = useStyles();
  const {areaPing, parkingAreaPing, buildingAgeYears, buildingType, rentalType} = transaction;
  const areaText =
    parkingAreaPing === null
      ? formatArea(areaPing, language)
      : t('prices.areaWithParking', {
          homeArea: formatArea(areaPing - parkingAreaPing, language),
          parkingArea: formatArea(parkingAreaPing, language),
        });
  return (
    <View accessible role="listitem" style={styles.transaction}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.address}>
          {transaction.address}
        </Text>
        <View style={styles.unitPrice}>
          <Text variant="label" color="price">
            {formatPricePerPing(transaction.pricePerPing, dealType, language)}
          </Text>
          {transaction.hasParking && (
            <Text variant="caption" color="textSecondary">
              {t(transaction.isParkingDeducted ? 'prices.parkingDeducted' : 'prices.parkingIncluded')}
            </Text>
          )}
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {joinFacts([
          formatDate(transaction.transactedOn),
          formatPrice(transaction.price, dealType, language),
          areaText,
          formatFloors(transaction, language),
          buildingAgeYears !== null && t('buildingAge', {buildingAgeYears}),
          buildingType !== null && t(`note:buildingType.${buildingType}`),
          rentalType !== null && t(`note:rentalType.${rentalType}`),
        ])}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  transaction: {gap: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border},
  heading: {flexDirection: 'row', gap: spacing.sm},
  address: {flex: 1},
  unitPrice: {alignItems: 'flex-end'},
}));
