import type { TextStyle } from 'react-native';

export const colors = {
  background: '#17143A',
  tabBar: '#110E30',
  surface: '#272359',
  surfaceRaised: '#353072',
  surfaceSunken: '#141138',
  border: '#3A3577',
  borderStrong: '#7C76BD',
  glass: 'rgba(255, 255, 255, 0.13)',
  shade: 'rgba(17, 14, 48, 0.7)',
  scrim: 'rgba(9, 7, 28, 0.78)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textMuted: '#B9B4E6',
  textOnAccent: '#1E1B4B',
  textMutedOnPaper: '#5B5788',
  successOnPaper: '#166534',
  errorOnPaper: '#B3261E',

  primary: '#FFC83D',
  primaryEdge: '#C98A0B',
  secondary: '#544CAD',
  secondaryEdge: '#322C78',
  success: '#4ADE80',
  successEdge: '#1F9D55',
  warning: '#FDBA74',
  error: '#FF8A8A',
  errorEdge: '#C24F5B',
  white: '#FFFFFF',
  paper: '#FFF9F0',
  paperLine: '#E9DFCF',

  blue: '#38BDF8',
  violet: '#A78BFA',
  lilac: '#C9B8FF',
  orange: '#FB923C',
  green: '#4ADE80',
  pink: '#F472B6',
} as const;

export const gradients = {
  sky: ['#141138', '#2A2270', '#4A2C8A'],
  careers: ['#0F5C9C', '#183066', colors.background],
  university: ['#4A34A8', '#2A2170', colors.background],
  startup: ['#8A3D1C', '#43224A', colors.background],
  skills: ['#11643F', '#17364A', colors.background],
  arcade: ['#7A2262', '#38184F', colors.background],
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 8,
  control: 16,
  card: 22,
  dialog: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  buttonEdge: 5,
  iconSmall: 16,
  icon: 22,
  artSmall: 28,
  art: 48,
  artLarge: 112,
  tabletBreakpoint: 600,
  maxContentWidth: 700,
  maxDialogWidth: 420,
} as const;

export const fonts = {
  heading: 'Fredoka-SemiBold',
  body: 'Nunito-SemiBold',
  strong: 'Nunito-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.heading, fontSize: 23, lineHeight: 28 },
  subheading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const springConfig = { mass: 0.6, damping: 14, stiffness: 320 } as const;

/** Returns the six-digit hex `color` with `opacity` (0 to 1) as its alpha. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
