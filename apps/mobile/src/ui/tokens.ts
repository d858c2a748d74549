export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {badge: 6, control: 12, card: 16, sheet: 24, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  largeTitle: {fontSize: 28, lineHeight: 36, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  callout: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  badge: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const;

export const lightColors = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  muted: '#ECE9E1',
  onMuted: '#565F5B',
  border: '#E5E1D8',
  controlBorder: '#8C938F',
  text: '#1C2321',
  textSecondary: '#66706C',
  primary: '#0F6B5C',
  onPrimary: '#FFFFFF',
  primarySoft: '#E0F0EB',
  price: '#B4451F',
  star: '#E0A030',
  danger: '#B3261E',
  dangerSoft: '#FBE7E4',
  scrim: '#00000073',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121715',
  surface: '#1C2321',
  raised: '#48534F',
  muted: '#2A322F',
  onMuted: '#B5BEB9',
  border: '#303936',
  controlBorder: '#707B76',
  text: '#EFEDE7',
  textSecondary: '#A3ADA8',
  primary: '#6FCFB9',
  onPrimary: '#06261F',
  primarySoft: '#193A33',
  price: '#F29A76',
  star: '#EDB650',
  danger: '#F5A29B',
  dangerSoft: '#44211E',
  scrim: '#000000A6',
};

export const TONE_COLORS = {
  neutral: {background: 'muted', foreground: 'onMuted'},
  primary: {background: 'primarySoft', foreground: 'primary'},
  danger: {background: 'dangerSoft', foreground: 'danger'},
} as const satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONE_COLORS;
