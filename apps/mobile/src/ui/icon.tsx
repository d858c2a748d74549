import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useColors} from './theme.ts';
import type {ColorName} from './tokens.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Without a label, screen readers skip the icon. */
  label?: string;
}

export function Icon({icon: Glyph, size = 20, color = 'text', isFilled = false, label}: IconProps): ReactElement {
  const colors = useColors();
  const hasLabel = label !== undefined;
  return (
    <View accessible={hasLabel} role={hasLabel ? 'img' : undefined} aria-label={label} aria-hidden={!hasLabel}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
