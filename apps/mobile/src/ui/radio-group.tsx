import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {Option} from './option.ts';
import {Touchable} from './touchable.tsx';

interface RadioGroupProps<Value> {
  /** Names the group for screen readers. */
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
  renderOption(optionLabel: string, isSelected: boolean): ReactNode;
  style?: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

export function RadioGroup<Value>(props: RadioGroupProps<Value>): ReactElement {
  const {label, options, value, onSelect, renderOption, style, optionStyle} = props;
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onSelect(option.value)}
          style={optionStyle}
        >
          {renderOption(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
