import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './icon.tsx';
import {Text} from './text.tsx';
import {useColors} from './theme.ts';
import {radius, spacing, TONE_COLORS, type Tone} from './tokens.ts';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when the icon carries part of the meaning. */
  accessibilityLabel?: string;
}

export function Badge({label, tone = 'neutral', icon, accessibilityLabel}: BadgeProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text variant="badge" color={foreground} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: {flexShrink: 1},
});
