import type { TextStyle } from 'react-native';
import { textSize } from './textSize';

const light = {
  background: '#FFFFFF',
  /** Sheets and dialogs, which lie over the background. */
  surface: '#FFFFFF',
  card: '#B3B4B526',
  pressed: '#B3B4B552',
  hairline: '#F0F1F3',
  /** A hairline that shows on a card. */
  divider: '#B3B4B559',
  glass: '#FFFFFFFC',
  scrim: '#00000073',
  text: '#11181C',
  muted: '#596167',
  icon: '#687076',
  accent: '#0A7EA4',
  onAccent: '#FFFFFF',
  /** The accent as text, dark enough for cards and chips. */
  link: '#076482',
  error: '#B31212',
  warning: '#834A00',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  background: '#151718',
  surface: '#1B1E1F',
  card: '#88888826',
  pressed: '#88888850',
  hairline: '#202325',
  divider: '#88888840',
  glass: '#1B1E1FFC',
  scrim: '#000000A6',
  text: '#ECEDEE',
  muted: '#A9AFB4',
  icon: '#9BA1A6',
  accent: '#FFFFFF',
  onAccent: '#11181C',
  link: '#FFFFFF',
  error: '#FF9A91',
  warning: '#FDBA5C',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** A tone is its colour at about 20% behind text in a readable shade of it. */
export const TONES = {
  neutral: { fill: '#88888829', text: 'text' },
  accent: { fill: '#0A7EA42E', text: 'link' },
  caution: { fill: '#FFD84D2B', text: 'warning' },
  warning: { fill: '#FC9E2333', text: 'warning' },
  danger: { fill: '#FF0C0C24', text: 'error' },
} as const satisfies Record<string, { fill: string; text: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { card: 8, group: 10, chip: 16, sheet: 20 } as const;

export const SIZE = {
  target: 44,
  row: 48,
  tabBar: 50,
  floatingButton: 50,
  rowSquare: 45,
  detailSquare: 64,
  sidePanel: 400,
  /** From this width a sheet is a side panel. */
  wide: 720,
  content: 1000,
} as const;

export const MOTION_MS = 200;
export const SHADOW = '0 2px 12px rgba(0, 0, 0, 0.2)';

export const FONTS = { regular: 'Montserrat-Medium', bold: 'Montserrat-Bold', mono: 'SpaceMono' } as const;

const face = (fontFamily: string, size: number, line: number): TextStyle => ({
  fontFamily,
  fontSize: textSize(size),
  lineHeight: textSize(line),
});

export const TYPE = {
  heading: face(FONTS.bold, 22, 28),
  title: face(FONTS.bold, 18, 24),
  body: face(FONTS.regular, 16, 24),
  strong: face(FONTS.bold, 16, 24),
  secondary: face(FONTS.regular, 14, 20),
  label: face(FONTS.bold, 14, 20),
  caption: face(FONTS.regular, 12, 16),
  mono: face(FONTS.mono, 16, 24),
};

export type TypeVariant = keyof typeof TYPE;
