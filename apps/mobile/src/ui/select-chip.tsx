import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {Chip} from './chip.tsx';
import {OptionSheet} from './option-sheet.tsx';
import type {Option} from './option.ts';

interface SelectChipProps<Value> {
  /** The sheet's title, and the chip's text while `value` is null. */
  title: string;
  /** The first option is the default, for which the chip is not highlighted. */
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectChip<Value>({title, options, value, onChange}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value === null ? undefined : options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={valueLabel ?? title}
        accessibilityLabel={valueLabel === undefined ? title : `${title}: ${valueLabel}`}
        isSelected={value !== options[0]?.value}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
