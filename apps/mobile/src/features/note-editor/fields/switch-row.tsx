import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../../../ui/theme.ts';
import {lightColors, MIN_TOUCH_SIZE, spacing} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** The visible label. */
  children: ReactNode;
}

/** The whole row is the control, because a native switch is smaller than a touch target. */
export function SwitchRow({label, isOn, onChange, children}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      {children}
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{false: colors.controlBorder, true: colors.primary}}
          thumbColor={lightColors.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  indicator: {marginStart: 'auto', pointerEvents: 'none'},
});
