import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BottomSheet} from './bottom-sheet.tsx';
import type {Option} from './option.ts';
import {RadioGroup} from './radio-group.tsx';
import {SelectionMark} from './selection-mark.tsx';
import {Text} from './text.tsx';
import {spacing} from './tokens.ts';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function OptionList<Value>(props: OptionListProps<Value>): ReactElement {
  return (
    <RadioGroup
      {...props}
      optionStyle={styles.option}
      renderOption={(optionLabel, isSelected) => (
        <>
          <Text variant={isSelected ? 'heading' : 'body'} color={isSelected ? 'primary' : 'text'} style={styles.label}>
            {optionLabel}
          </Text>
          <SelectionMark isSelected={isSelected} />
        </>
      )}
    />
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
