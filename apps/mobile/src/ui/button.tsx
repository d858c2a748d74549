import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from './icon.tsx';
import {Text} from './text.tsx';
import {useColors} from './theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing, type ColorName} from './tokens.ts';
import {Touchable} from './touchable.tsx';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  floating: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primarySoft', foreground: 'primary'},
  danger: {background: 'dangerSoft', foreground: 'danger'},
  text: {background: null, foreground: 'primary'},
} as const satisfies Record<string, {background: ColorName | null; foreground: ColorName}>;

const LIMITED_SPACE_MAX_FONT_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityHint?: string;
  /** Set in a native header, whose height does not grow with the font scale. */
  isInHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isDisabled = false,
    isBusy = false,
    accessibilityHint,
    isInHeader = false,
    style,
  } = props;
  const colors = useColors();
  const {background, foreground} = VARIANT_COLORS[variant];
  const hasLimitedSpace = isInHeader || variant === 'floating';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={label}
      accessibilityHint={accessibilityHint}
      style={[
        styles.button,
        background !== null && [styles.filled, {backgroundColor: colors[background]}],
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant="heading"
        color={foreground}
        numberOfLines={hasLimitedSpace ? 1 : undefined}
        maxFontSizeMultiplier={hasLimitedSpace ? LIMITED_SPACE_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  filled: {minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.control},
  floating: {minHeight: 52, paddingHorizontal: 20, borderRadius: radius.pill, boxShadow: '0 4px 12px #00000038'},
  label: {flexShrink: 1, textAlign: 'center'},
});
