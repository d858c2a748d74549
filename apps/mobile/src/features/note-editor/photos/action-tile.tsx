import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Badge} from '../../../ui/badge.tsx';
import {Icon} from '../../../ui/icon.tsx';
import {Text} from '../../../ui/text.tsx';
import {createThemedStyles, useColors} from '../../../ui/theme.ts';
import {radius, spacing} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** The action's full name, when `label` abbreviates it. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  /** Disables the tile, and is displayed over its icon. */
  disabledReason?: string;
}

export function ActionTile(props: ActionTileProps): ReactElement {
  const {icon, label, onPress, accessibilityLabel = label, isBusy = false, disabledReason} = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        accessibilityHint={disabledReason}
        disabled={disabledReason !== undefined}
        onPress={() => onPress()}
        style={styles.tile}
      >
        {isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon icon={icon} color="primary" />}
        <Text variant="badge" color="primary">
          {label}
        </Text>
      </Touchable>
      {disabledReason !== undefined && (
        <View style={styles.disabledReason}>
          <Badge label={disabledReason} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {flexGrow: 1, minWidth: '22%'},
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
  },
  disabledReason: {position: 'absolute', top: spacing.sm, alignSelf: 'center'},
}));
