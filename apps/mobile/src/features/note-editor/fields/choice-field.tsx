import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {ReactElement} from 'react';
import type {FieldPathValue} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../ui/chip.tsx';
import type {Option} from '../../../ui/option.ts';
import {Text} from '../../../ui/text.tsx';
import {spacing} from '../../../ui/tokens.ts';
import {useNoteField} from '../form/use-note-field.ts';
import {AdSourceBadge} from './ad-source-badge.tsx';

type ChoicePath = 'buildingType' | 'rentalType' | 'privateDetails.decisionStatus';

interface ChoiceFieldProps<Path extends ChoicePath> {
  path: Path;
  label: string;
  options: Option<FieldPathValue<NoteFormValues, Path>>[];
}

/** An optional choice. A second tap on the selected chip clears it. */
export function ChoiceField<Path extends ChoicePath>({path, label, options}: ChoiceFieldProps<Path>): ReactElement {
  const {value, setValue, adSource} = useNoteField<ChoicePath>(path);
  return (
    <View>
      <View style={styles.labelRow}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <AdSourceBadge adSource={adSource} />
      </View>
      <ChipGroup<typeof value>
        options={options}
        value={value}
        onSelect={(selected) => setValue(selected === value ? null : selected)}
      />
    </View>
  );
}

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onSelect(value: Value): void;
}

export function ChipGroup<Value>({options, value, onSelect}: ChipGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
