import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from './button.tsx';
import {Icon} from './icon.tsx';
import {Text} from './text.tsx';
import {useColors} from './theme.ts';
import {radius, spacing, TONE_COLORS, type Tone} from './tokens.ts';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: {label: string; isBusy?: boolean; onPress(): void};
}

export function Banner({icon, message, tone = 'neutral', action}: BannerProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} size={16} color={foreground} />
      <Text variant="callout" color={foreground} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
});
