export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  accent: '#6155F5',
  onAccent: '#FFFFFF',
  /** Icons on the `success`, `warning` and `danger` fills. */
  onBadge: '#000000',
  /** Fill of a destructive button: white text on it has a contrast above 4.5:1. */
  destructive: '#D70015',
  /** Behind photos and videos. */
  media: '#000000',
  onMedia: '#FFFFFF',
  scrim: 'rgba(0,0,0,0.6)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  /** Dialogs, menus and panels. */
  elevated: '#FFFFFF',
  surface: '#F2F2F7',
  surfacePressed: '#E5E5EA',
  /** Pills, steppers and tracks. Distinct from `background`, `elevated` and `surface`. */
  control: '#E5E5EA',
  controlSelected: '#FFFFFF',
  border: '#C6C6C8',
  backdrop: 'rgba(0,0,0,0.35)',
  menuBackdrop: 'rgba(0,0,0,0.06)',
  text: '#000000',
  textSecondary: 'rgba(60,60,67,0.75)',
  accentText: '#5145E0',
  accentTint: '#EFEEFE',
  success: '#34C759',
  successText: '#1B7532',
  warning: '#FF8D28',
  warningText: '#A34A00',
  warningTint: '#FFF2E5',
  danger: '#FF383C',
  dangerText: '#C90014',
  dangerTint: '#FFECEC',
};

export type ThemeColor = keyof typeof LIGHT_COLORS;
export type ThemeColors = Readonly<Record<ThemeColor, string>>;

export const COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    ...SHARED_COLORS,
    background: '#000000',
    elevated: '#1C1C1E',
    surface: '#2C2C2E',
    surfacePressed: '#3A3A3C',
    control: '#3A3A3C',
    controlSelected: '#636366',
    border: '#48484A',
    backdrop: 'rgba(0,0,0,0.7)',
    menuBackdrop: 'rgba(0,0,0,0.55)',
    text: '#FFFFFF',
    textSecondary: 'rgba(235,235,245,0.7)',
    accentText: '#9AA4FF',
    accentTint: '#1D1A45',
    success: '#30D158',
    successText: '#30D158',
    warning: '#FF9230',
    warningText: '#FF9230',
    warningTint: '#35200B',
    danger: '#FF4245',
    dangerText: '#FF8082',
    dangerTint: '#3A1213',
  },
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const;

export const RADIUS = { sm: 8, md: 10, button: 14, card: 16, dialog: 24, full: 999 } as const;

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title1: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title2: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title3: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  subheadline: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 13, fontWeight: '600' },
} as const;

/** Limits of the system's text scaling. Bars cannot scroll, and controls share their row. */
export const MAX_FONT_SCALE = { bar: 1.3, control: 1.5, body: 2 } as const;

export const OPACITY = { pressed: 0.85, disabled: 0.35 } as const;
export const FLOATING_SHADOW = '0 8px 28px rgba(0,0,0,0.2)';
export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 60;
export const MAX_CONTENT_WIDTH = { narrow: 480, column: 640, wide: 1120 } as const;
