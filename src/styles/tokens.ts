import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  ground: '#EFF6FF',
  card: '#FFFFFF',
  neutralFill: '#F1F5F9',
  separator: '#E2E8F0',
  track: '#CBD5E1',
  primary: '#2563EB',
  primaryText: '#1E40AF',
  primaryTint: '#DBEAFE',
  onPrimary: '#FFFFFF',
  text: '#111827',
  secondaryText: '#4B5563',
  inputBorder: '#6B7280',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  success: '#047857',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FFF4DB',
  access: '#6D28D9',
  accessTint: '#F1EAFE',
  playerGround: '#0F172A',
  lightOutline: '#E2E8F0',
  faintOutline: 'rgba(15, 23, 42, 0.12)',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  transparent: 'transparent',
} as const;

/** Foreground and background pairs for badges, chips and notices. Each has a contrast above 4.5. */
export const tones = {
  primary: { foreground: colors.primaryText, background: colors.primaryTint },
  neutral: { foreground: colors.secondaryText, background: colors.neutralFill },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
  access: { foreground: colors.access, background: colors.accessTint },
} as const;

export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Lexend-Regular',
  medium: 'Lexend-Medium',
  semiBold: 'Lexend-SemiBold',
  bold: 'Lexend-Bold',
} as const;

export const typography = {
  tabTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  screenTitle: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 27 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23 },
  action: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  hint: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  control: 14,
  card: 20,
  dialog: 28,
  playerButton: 28,
  pill: 999,
} as const;

export const sizes = {
  target: 48,
  primaryTarget: 52,
  maxDialogWidth: 560,
  /** From this window width, screens use two columns. */
  wideWindowWidth: 700,
} as const;

export const MAX_FONT_SCALE = 2;

export const cardElevation = {
  boxShadow: '0px 1px 3px rgba(15, 23, 42, 0.1)',
} satisfies ViewStyle;
