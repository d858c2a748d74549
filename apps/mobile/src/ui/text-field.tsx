import {useEffect, useState, type ComponentRef, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {Text} from './text.tsx';
import {createThemedStyles, useColors} from './theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing, typography} from './tokens.ts';

const DEFAULT_MULTILINE_HEIGHT = 144;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  /** A button beside the first line, which is the only one that iOS is certain to keep above the keyboard. */
  action?: ReactElement;
  /** Fixed, because iOS scrolls to a field only when the keyboard appears, so a growing one would extend under it. */
  multilineHeight?: number;
  /** Displayed under the input unless there is an error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    unit,
    action,
    multilineHeight = DEFAULT_MULTILINE_HEIGHT,
    hint,
    error,
    style,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // The numeric keypads of iOS have no return key. This adds a button that closes them.
          inputAccessoryViewButtonLabel={t('done')}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline === true && [styles.multilineInput, {height: multilineHeight}]]}
        />
        {unit !== undefined && (
          <Text variant="callout" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({hint, error}: Pick<TextFieldProps, 'hint' | 'error'>): ReactElement | null {
  useEffect(() => {
    // iOS ignores aria-live.
    if (error !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (error !== undefined) {
    return (
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint === undefined ? null : (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {gap: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalidBox: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {paddingTop: spacing.md, textAlignVertical: 'top'},
  unit: {paddingEnd: spacing.md},
  action: {alignSelf: 'flex-start', paddingEnd: spacing.xs},
}));
