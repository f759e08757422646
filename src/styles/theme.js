const lightColors = {
  header: '#15803d',
  primary: '#15803d',
  onPrimary: '#ffffff',
  accent: '#15803d',
  tint: '#dcfce7',
  onTint: '#166534',
  tintSubtle: '#f0fdf4',
  tintBorder: '#bbf7d0',
  control: '#16a34a',
  controlTrack: '#c4cad4',
  background: '#f8fafc',
  surface: '#ffffff',
  raisedSurface: '#ffffff',
  subtle: '#f3f4f6',
  text: '#111827',
  secondary: '#5b6472',
  border: '#e5e7eb',
  today: '#2563eb',
  todayFill: '#2563eb',
  boundary: '#ef4444',
  danger: '#b91c1c',
  dangerFill: '#dc2626',
  dangerTint: '#fee2e2',
  warning: '#92400e',
  warningTint: '#fef3c7',
  info: '#1e40af',
  infoTint: '#dbeafe',
  backdrop: 'rgba(17, 24, 39, 0.5)',
};

const darkColors = {
  ...lightColors,
  header: '#1f2937',
  accent: '#4ade80',
  tint: '#14532d',
  onTint: '#86efac',
  tintSubtle: '#122a21',
  tintBorder: '#166534',
  controlTrack: '#4b5563',
  background: '#111827',
  surface: '#1f2937',
  raisedSurface: '#4b5563',
  subtle: '#273244',
  text: '#f9fafb',
  secondary: '#a8b0bd',
  border: '#374151',
  today: '#3b82f6',
  danger: '#fca5a5',
  dangerTint: '#4c1d1d',
  warning: '#fde68a',
  warningTint: '#78350f',
  info: '#bfdbfe',
  infoTint: '#1e3a8a',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const TABULAR_FIGURES = ['tabular-nums'];

const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, fontVariant: TABULAR_FIGURES },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  amount: {
    fontFamily: fonts.semibold,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: TABULAR_FIGURES,
  },
  option: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
  smallCaption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 56,
  maxContentWidth: 680,
  maxSheetWidth: 600,
};

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    /** Pairs of keys of `colors` with at least 4.5:1 contrast, for badges, notices and tiles. */
    tones: {
      accent: { foreground: 'onTint', background: 'tint' },
      info: { foreground: 'info', background: 'infoTint' },
      warning: { foreground: 'warning', background: 'warningTint' },
      danger: { foreground: 'danger', background: 'dangerTint' },
      neutral: { foreground: 'secondary', background: 'subtle' },
    },
    fonts,
    typography,
    spacing,
    sizes,
    radii: { small: 8, control: 12, card: 14, sheet: 24, pill: 999 },
    shadows: {
      card: '0 1px 2px rgba(17, 24, 39, 0.06)',
      control: '0 1px 3px rgba(17, 24, 39, 0.25)',
      raised: '0 6px 18px rgba(17, 24, 39, 0.2)',
    },
    durations: { short: 150, medium: 220 },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
