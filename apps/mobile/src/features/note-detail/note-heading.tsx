import {formatShortDate} from '@viewing-notes/domain/format/format-date';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {PriceText} from '../note-display/price-text.tsx';
import {usePricePerPingText} from '../note-display/use-price-per-ping-text.ts';
import {useHomeFacts} from './use-home-facts.ts';

export function NoteHeading({home, accessory}: {home: HomeDescription; accessory?: ReactNode}): ReactElement {
  const {summary} = useHomeFacts(home, formatShortDate);
  const pricePerPingText = usePricePerPingText(home);
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" selectable style={styles.title}>
          {home.title}
        </Text>
        {accessory}
      </View>
      <View style={styles.priceRow}>
        {home.price !== null && <PriceText price={home.price} dealType={home.dealType} variant="largeTitle" />}
        {pricePerPingText !== null && (
          <Text variant="callout" color="price" style={styles.pricePerPing}>
            {pricePerPingText}
          </Text>
        )}
      </View>
      <Text variant="callout" color="textSecondary">
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  priceRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md},
  pricePerPing: {flexShrink: 1},
});
