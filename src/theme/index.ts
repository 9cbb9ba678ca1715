const colors = {
  primary: '#0B63B6',
  primaryDark: '#084680',
  primaryTint: '#E3F0FC',
  onPrimary: '#FFFFFF',
  text: '#161B22',
  textSecondary: '#556070',
  divider: '#E3E8EE',
  inputBorder: '#B4BFCC',
  surface: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.8)',
  track: '#DCE3EC',
  success: '#14692F',
  successTint: '#DFF5E5',
  warning: '#8A4B00',
  warningTint: '#FFEFD2',
  danger: '#B3261E',
  dangerTint: '#FDE7E5',
  logoAccent: '#FFC247',
} as const;

const fonts = { regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black' } as const;

export const theme = {
  colors,
  /** Pairs of a text color and a background color with at least 4.5:1 contrast. */
  tones: {
    neutral: { foreground: 'textSecondary', background: 'divider' },
    primary: { foreground: 'primary', background: 'primaryTint' },
    success: { foreground: 'success', background: 'successTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    danger: { foreground: 'danger', background: 'dangerTint' },
  },
  gradients: {
    screen: { colors: ['#E1EAF4', '#F4F6F8', '#EDF3EE'], endX: 0 },
    primary: { colors: ['#0F70CB', colors.primaryDark], endX: 1 },
  },
  typography: {
    display: { fontFamily: fonts.black, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: fonts.black, fontSize: 18, lineHeight: 24 },
    button: { fontFamily: fonts.black, fontSize: 17, lineHeight: 22 },
    bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
    detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  },
  /** Upper limits on the system font scale. `compact` is for text in bars that cannot scroll. */
  maxFontScale: { content: 2, compact: 1.3 },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 10, md: 14, lg: 20, xl: 26, pill: 999 },
  sizes: {
    touchTarget: 48,
    button: 54,
    floatingButton: 58,
    multilineInput: 88,
    dialogWidth: 400,
    logo: 72,
    thumbnail: 84,
    progressBar: 8,
    chart: 136,
    iconSmall: 16,
    icon: 22,
    iconLarge: 32,
  },
  shadows: {
    card: '0 2px 8px rgba(22, 27, 34, 0.07)',
    bar: '0 0 18px rgba(22, 27, 34, 0.12)',
    primary: '0 6px 14px rgba(8, 70, 128, 0.25)',
  },
  opacity: { pressed: 0.65, backdrop: 0.45 },
} as const;

export type ColorName = keyof typeof theme.colors;
export type TextVariant = keyof typeof theme.typography;
export type Tone = keyof typeof theme.tones;
