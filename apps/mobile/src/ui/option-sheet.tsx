import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomSheet} from './bottom-sheet.tsx';
import type {Option} from './option.ts';
import {SelectionMark} from './selection-mark.tsx';
import {Text} from './text.tsx';
import {spacing} from './tokens.ts';
import {Touchable} from './touchable.tsx';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function OptionList<Value>({options, value, onSelect}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.option}
          >
            <Text
              variant={isSelected ? 'heading' : 'body'}
              color={isSelected ? 'primary' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose(): void;
}

/** Closes itself after a selection. */
export function OptionSheet<Value>({title, options, value, onSelect, onClose}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    onSelect(selectedValue);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onSelect={selectOption} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
