import {formatPriceParts} from '@viewing-notes/domain/format/format-price';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Text} from '../../ui/text.tsx';

// Within these limits, an amount fits on one line of a card at 320 points.
const MAX_LARGE_AMOUNT_LENGTH = 12;
const MAX_FONT_SCALE = 1.4;

interface PriceTextProps {
  price: number;
  dealType: DealType;
  variant?: 'title' | 'largeTitle';
}

export function PriceText({price, dealType, variant = 'title'}: PriceTextProps): ReactElement {
  const {amount, unit} = formatPriceParts(price, dealType, useLanguage());
  return (
    <Text
      variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'heading' : variant}
      color="price"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.price}
    >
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
