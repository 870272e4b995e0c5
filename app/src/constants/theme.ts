import type { TextStyle } from 'react-native';

export const colors = {
  page: '#000000',
  surface: '#1A1A1A',
  sheet: '#111111',
  border: '#333333',
  inputBorder: '#707070',
  scrim: 'rgba(0, 0, 0, 0.72)',
  clear: 'transparent',
  text: '#FFFFFF',
  secondary: '#CCCCCC',
  muted: '#999999',
  onPeach: '#000000',
  teal: '#0091AD',
  tealBright: '#04A7C7',
  tealFill: '#007F98',
  peach: '#FCD3AA',
  peachHairline: 'rgba(252, 211, 170, 0.2)',
  error: '#EF4444',
  success: '#22C55E',
  warning: '#F59E0B',
} as const;

export type ColorName = keyof typeof colors;

/** Each ink keeps a contrast of 4.5 on its tint, over the page or a card. */
export const tones = {
  peach: { ink: colors.peach, tint: 'rgba(252, 211, 170, 0.12)' },
  teal: { ink: '#2FC0DC', tint: 'rgba(0, 145, 173, 0.2)' },
  neutral: { ink: colors.secondary, tint: 'rgba(255, 255, 255, 0.1)' },
  success: { ink: colors.success, tint: 'rgba(34, 197, 94, 0.12)' },
  warning: { ink: colors.warning, tint: 'rgba(245, 158, 11, 0.12)' },
  error: { ink: '#F87171', tint: 'rgba(239, 68, 68, 0.14)' },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  fill: [colors.tealFill, '#006B7D'],
  accent: [colors.teal, colors.tealBright],
  hairline: [colors.clear, 'rgba(252, 211, 170, 0.4)', colors.clear],
  underline: [colors.clear, colors.peach, colors.clear],
  initials: [colors.tealFill, '#003F4D'],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tail: 6, sm: 12, md: 16, lg: 20, round: 999 } as const;

export const sizes = {
  target: 44,
  control: 56,
  column: 480,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** How far the phone's text size may enlarge what is large already, and the bars that never scroll away. */
export const largestScale = { display: 1.25, title: 1.5, heading: 1.8, button: 1.6, bar: 1.3 } as const;
