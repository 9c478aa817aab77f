import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

export const colors = {
  /** A fill. Text on it is `text`, because white has a contrast of only 2.35. */
  accent: '#FF8A3C',
  accentText: '#B84A00',
  accentWell: '#FFF3EB',
  accentBorder: '#FFE0CC',
  accentBackdrop: '#FACAB4',
  surface: '#FFFFFF',
  panel: '#FAFAFA',
  track: '#F0F0F0',
  border: '#EDEDED',
  inputBorder: '#8F8F8F',
  text: '#1F1F1F',
  textSecondary: '#666666',
  textPlaceholder: '#6F6F6F',
  textInverse: '#FFFFFF',
  success: '#2E7D32',
  caution: '#FFC107',
  danger: '#C62828',
  scanner: '#121212',
  scannerRaised: '#242424',
  scannerTextSecondary: '#C7C7C7',
  scannerSuccess: '#4CAF50',
  scannerDanger: '#F44336',
  scrim: 'rgba(0, 0, 0, 0.45)',
  darkOverlay: 'rgba(0, 0, 0, 0.22)',
  lightOverlay: 'rgba(255, 255, 255, 0.45)',
  black: '#000000',
  transparent: 'transparent',
} as const;

/** Text and background pairs of chips, banners and icon wells. */
export const tones = {
  neutral: { text: '#444444', background: '#F4F4F4' },
  accent: { text: colors.accentText, background: colors.accentWell },
  success: { text: colors.success, background: '#E8F5E9' },
  warning: { text: '#7A5200', background: '#FFF4D6' },
  danger: { text: colors.danger, background: '#FFEBEE' },
  info: { text: '#1565C0', background: '#E3F2FD' },
  /** On cover artwork. */
  light: { text: colors.text, background: colors.surface },
  dark: { text: colors.textInverse, background: colors.scrim },
} as const;

export type Tone = keyof typeof tones;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const fontScales = {
  /** From this scale, rows stack their parts. */
  large: 1.5,
  /** The limit for text that never scrolls away, so that it leaves room for the content. */
  maxPinned: 1.4,
} as const;

export const radii = {
  input: 8,
  tile: 12,
  button: 14,
  panel: 16,
  dialog: 20,
  cover: 24,
  sheet: 32,
  pill: 999,
} as const;

export const spacing = { gutter: 20, card: 16, grid: 12, field: 20 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  /** Below this window width, rows drop or move their icons. */
  narrowBreakpoint: 360,
  /** From this window width, grids have three columns. */
  wideBreakpoint: 600,
  maxContentWidth: 720,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.1)',
  accent: '0 4px 10px rgba(255, 138, 60, 0.25)',
} as const;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.text,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.track,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.inputBorder,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentText,
    background: colors.surface,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};
