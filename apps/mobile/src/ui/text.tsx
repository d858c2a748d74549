import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {useColors} from './theme.ts';
import {typography, type ColorName} from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({variant = 'body', color = 'text', style, ...textProps}: TextProps): ReactElement {
  const colors = useColors();
  return <NativeText {...textProps} style={[typography[variant], {color: colors[color]}, style]} />;
}
