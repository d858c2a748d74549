import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from './icon.tsx';
import {MIN_TOUCH_SIZE, type ColorName} from './tokens.ts';
import {Touchable} from './touchable.tsx';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityHint?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  color,
  isDisabled,
  accessibilityHint,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={label}
      accessibilityHint={accessibilityHint}
      style={styles.button}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
