import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from './icon.tsx';
import {Text} from './text.tsx';
import {spacing} from './tokens.ts';
import {Touchable} from './touchable.tsx';

interface ListRowProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  value?: string;
  /** Set when the row opens another screen or a sheet. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  value,
  hasChevron,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={label}
      aria-valuetext={value}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Text color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '50%'},
});
