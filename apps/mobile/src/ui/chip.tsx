import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon} from './icon.tsx';
import {Text} from './text.tsx';
import {createThemedStyles} from './theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing} from './tokens.ts';
import {Touchable} from './touchable.tsx';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant={isSelected ? 'label' : 'callout'} color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends through its parent's side padding to the screen's edges. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  rowContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
