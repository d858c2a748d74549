import {formatPriceParts} from '@viewing-notes/domain/format/format-price';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Text} from '../../ui/text.tsx';

interface PriceTextProps {
  price: number;
  dealType: DealType;
  variant?: 'title' | 'largeTitle';
}

export function PriceText({price, dealType, variant = 'title'}: PriceTextProps): ReactElement {
  const {amount, unit} = formatPriceParts(price, dealType, useLanguage());
  return (
    <Text variant={variant} color="price" style={styles.price}>
      {amount}
      <Text variant="callout" color="price">
        {unit}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  price: {flexShrink: 1},
});
