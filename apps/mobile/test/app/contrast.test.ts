import {darkColors, lightColors, TONE_COLORS} from '../../src/ui/tokens.ts';

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'price', 'danger'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => ['background', 'surface'].map((background) => ({foreground, background}))),
  ...Object.values(TONE_COLORS),
  {foreground: 'onPrimary', background: 'primary'},
  {foreground: 'primary', background: 'muted'},
  {foreground: 'text', background: 'raised'},
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), (byte) => {
    const value = byte / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('$foreground on $background has a contrast of at least 4.5', ({foreground, background}) => {
    const luminances = [colors[foreground], colors[background]].map(calculateLuminance);

    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
