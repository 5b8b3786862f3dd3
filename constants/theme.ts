import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F5F7F5',
  surface: '#FFFFFF',
  /** The selected segment, which is lighter than its `border` track in both themes. */
  raisedSurface: '#FFFFFF',
  border: '#E4E8E5',
  /** Outline of an unchecked control: at least 3:1 against `surface`. */
  controlBorder: '#878F9B',
  text: '#222B45',
  textMuted: '#5F6879',
  /** Logo, bars and focus rings. Too light behind white text; use `primary` there. */
  brand: '#45BA65',
  onBrand: '#FFFFFF',
  primary: '#1C7A3E',
  primaryTint: '#E6F6EB',
  onPrimary: '#FFFFFF',
  /** Icon tiles and dividers on a `primary` background. */
  onPrimaryTint: '#FFFFFF33',
  danger: '#C4283C',
  dangerTint: '#FDECEE',
  warning: '#8A5A00',
  warningTint: '#FFF3D9',
  warningBorder: '#EDB54F',
  info: '#1F6699',
  infoTint: '#E5F2FB',
  sleep: '#5B49B5',
  sleepTint: '#EFECFC',
  shadow: '#222B450F',
  backdrop: '#101613',
};

type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#101613',
  surface: '#1A221E',
  raisedSurface: '#46544C',
  border: '#2A352F',
  controlBorder: '#75837B',
  text: '#EDF2EE',
  textMuted: '#9FADA5',
  brand: '#45BA65',
  onBrand: '#FFFFFF',
  primary: '#5FD080',
  primaryTint: '#17331F',
  onPrimary: '#08230F',
  onPrimaryTint: '#08230F26',
  danger: '#FF8793',
  dangerTint: '#3A1B20',
  warning: '#F2C063',
  warningTint: '#362B12',
  warningBorder: '#A9812F',
  info: '#86C3F0',
  infoTint: '#152B3A',
  sleep: '#B9ACFF',
  sleepTint: '#262144',
  shadow: '#00000040',
  backdrop: '#000000',
};

export type Tone = 'primary' | 'danger' | 'warning' | 'info' | 'sleep' | 'neutral';

/** The colour names that a tone uses for text and icons, for their background and for an outline. */
export const toneColors: Record<Tone, Record<'foreground' | 'background' | 'border', ColorName>> = {
  primary: { foreground: 'primary', background: 'primaryTint', border: 'brand' },
  danger: { foreground: 'danger', background: 'dangerTint', border: 'danger' },
  warning: { foreground: 'warning', background: 'warningTint', border: 'warningBorder' },
  info: { foreground: 'info', background: 'infoTint', border: 'info' },
  sleep: { foreground: 'sleep', background: 'sleepTint', border: 'sleep' },
  neutral: { foreground: 'textMuted', background: 'border', border: 'border' },
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  message: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 48,
  input: 52,
  microphone: 56,
  maxContentWidth: 640,
};

export const MAX_FONT_SCALE = 2;

/** For titles, fixed headers and controls that share a row, which at full scale would not fit. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
