import {formatPriceParts} from '@viewing-notes/domain/format/format-price';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Text} from '../../ui/text.tsx';
import {typography} from '../../ui/tokens.ts';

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
      <NativeText style={styles.unit}>{unit}</NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({
  price: {flexShrink: 1},
  // Android applies a nested lineHeight to the whole paragraph, where the unit's would clip the amount.
  unit: {fontSize: typography.callout.fontSize, fontWeight: typography.callout.fontWeight},
});
