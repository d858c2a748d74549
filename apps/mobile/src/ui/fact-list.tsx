import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './text.tsx';
import {spacing} from './tokens.ts';

export interface Fact {
  label: string;
  /** A fact whose value is null is omitted. */
  value: string | null;
}

export function createFact<Value>(label: string, value: Value | null, formatValue: (value: Value) => string): Fact {
  return {label, value: value === null ? null : formatValue(value)};
}

export function omitUnknownFacts(facts: readonly Fact[]): Fact[] {
  return facts.filter(({value}) => value !== null);
}

export function FactList({facts}: {facts: readonly Fact[]}): ReactNode {
  return omitUnknownFacts(facts).map(({label, value}) => (
    <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant="callout" color="textSecondary">
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg},
  value: {flexShrink: 1, marginStart: 'auto'},
});
