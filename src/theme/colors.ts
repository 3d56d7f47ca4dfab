import type {LedgerMethod} from '@torit/domain';

export const LIGHT_COLORS = {
  screenBackground: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  outline: '#DBEAFE',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  accentText: '#4F46E5',
  accentFill: '#4F46E5',
  confirmFill: '#047857',
  dangerFill: '#BE123C',
  textOnFill: '#FFFFFF',
  successText: '#047857',
  warningText: '#B45309',
  errorText: '#BE123C',
  accentTint: '#EAEBFD',
  successTint: '#DFF5EC',
  warningTint: '#FEF5E3',
  errorTint: '#FDE8EC',
  disabledFill: '#E2E8F0',
  inactiveTrack: '#64748B',
  inverseSurface: '#0F172A',
  inverseText: '#F8FAFC',
  inverseAccentText: '#A5B4FC',
  inverseSuccessText: '#34D399',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  screenBackground: '#0F172A',
  surface: '#1E293B',
  surfaceVariant: '#334155',
  outline: '#1E3A8A',
  textPrimary: '#F1F5F9',
  textSecondary: '#CBD5E1',
  accentText: '#A5B4FC',
  successText: '#34D399',
  warningText: '#FBBF24',
  errorText: '#FB7185',
  accentTint: '#2A3262',
  successTint: '#1B3F44',
  warningTint: '#3A3226',
  errorTint: '#3B2639',
  disabledFill: '#334155',
  inverseSurface: '#334155',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'neutral';

export const TONE_COLOR_NAMES: Record<Tone, {text: ColorName; tint: ColorName}> = {
  accent: {text: 'accentText', tint: 'accentTint'},
  success: {text: 'successText', tint: 'successTint'},
  warning: {text: 'warningText', tint: 'warningTint'},
  error: {text: 'errorText', tint: 'errorTint'},
  neutral: {text: 'textSecondary', tint: 'surfaceVariant'},
};

export const PAYMENT_METHOD_COLORS: Record<LedgerMethod, string> = {
  cash: '#10B981',
  walletA: '#E2136E',
  walletB: '#F97316',
  card: '#6366F1',
  emi: '#0EA5E9',
  due: '#EAB308',
  credit: '#A855F7',
};
