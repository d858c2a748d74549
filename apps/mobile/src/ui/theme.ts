import {useColorScheme, type ImageStyle, type TextStyle, type ViewStyle} from 'react-native';
import {darkColors, lightColors, type Colors} from './tokens.ts';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Builds the styles of both color schemes once, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
