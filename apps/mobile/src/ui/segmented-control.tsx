import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Option} from './option.ts';
import {RadioGroup} from './radio-group.tsx';
import {Text} from './text.tsx';
import {createThemedStyles} from './theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing} from './tokens.ts';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({label, options, value, onChange}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <RadioGroup
      label={label}
      options={options}
      value={value}
      onSelect={onChange}
      style={styles.track}
      optionStyle={styles.touchTarget}
      renderOption={(optionLabel, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
          <Text variant={isSelected ? 'heading' : 'body'} color={isSelected ? 'text' : 'onMuted'}>
            {optionLabel}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, backgroundColor: colors.muted},
  touchTarget: {flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  selectedSegment: {backgroundColor: colors.raised},
}));
