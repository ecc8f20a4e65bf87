import type { AccountType } from '../domain/household/entities';

/** The colors of the logo and the add button, the same in both themes. */
export const BRAND = {
  ink: '#252233',
  mint: '#A0F5A0',
  lavender: '#C6C2FF',
  sky: '#72E1F5',
  lime: '#C7FB33',
  white: '#FFFFFF',
  gradient: ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'],
} as const;

export const PERSON_COLORS = [
  { name: 'Lavender', value: '#B9B3FA' },
  { name: 'Sky', value: '#72E1F5' },
  { name: 'Amber', value: '#F0BF54' },
  { name: 'Mint', value: '#53EFAE' },
  { name: 'Coral', value: '#FCA1A2' },
  { name: 'Lime', value: '#B5E84A' },
  { name: 'Pink', value: '#F5A9E1' },
  { name: 'Blue', value: '#8FB8FF' },
] as const;

export const JOINT_COLOR = '#C4C8CE';

/** Solid in charts, translucent behind icons and in headers. */
export const ACCOUNT_TYPE_TINTS: Record<AccountType, string> = {
  broker: '#9D97E9',
  bank: '#53EFAE',
  pension: '#72E1F5',
  deposit: '#F0BF54',
  property: '#B5E84A',
  loan: '#FCA1A2',
  other: '#C4C8CE',
};

const lightColors = {
  background: '#F6F7F8',
  surface: '#FFFFFF',
  text: '#252233',
  textSecondary: '#656972',
  border: '#E5E5EA',
  fill: '#EEF1F2',
  selectedSegment: '#FFFFFF',
  switchTrack: '#D3D5DB',
  switchTrackOn: '#10A874',
  primary: '#252233',
  onPrimary: '#FFFFFF',
  /** The label of a selected tab or date tile, on `primary`. */
  onPrimaryAccent: '#A0F5A0',
  positive: '#0B7A52',
  positiveTint: '#E3F8EE',
  negative: '#C4322F',
  negativeTint: '#FDECEC',
  onNegative: '#FFFFFF',
  warning: '#8A5A00',
  warningTint: '#FDF3DA',
  chart: '#10A874',
  chartSecondary: '#8B84E6',
  /** Secondary text and button fill on a gradient or tinted header. */
  headerTextSecondary: '#43465A',
  headerFill: '#FFFFFFA6',
  toast: '#252233',
  backdrop: '#14121D',
};

export type ThemeColor = keyof typeof lightColors;

export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly colors: Record<ThemeColor, string>;
  readonly headerGradient: readonly [string, string, ...string[]];
  readonly accountTypeColors: Record<AccountType, string>;
  readonly cardShadow: string;
  readonly floatingShadow: string;
}

const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  headerGradient: BRAND.gradient,
  accountTypeColors: {
    broker: '#6C63D6',
    bank: '#0E9468',
    pension: '#0E8FA8',
    deposit: '#B07D0B',
    property: '#5F8A00',
    loan: '#D2504D',
    other: '#6B7280',
  },
  cardShadow: '0 2px 8px rgba(37, 34, 51, 0.07)',
  floatingShadow: '0 6px 16px rgba(37, 34, 51, 0.2)',
};

const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    background: '#14121D',
    surface: '#211E2E',
    text: '#F4F3F8',
    textSecondary: '#A7A5B5',
    border: '#343043',
    fill: '#2E2A3E',
    selectedSegment: '#14121D',
    switchTrack: '#4A455F',
    switchTrackOn: '#10A874',
    primary: '#A0F5A0',
    onPrimary: '#252233',
    onPrimaryAccent: '#252233',
    positive: '#6FE8B4',
    positiveTint: '#17382E',
    negative: '#FF9A98',
    negativeTint: '#41232A',
    onNegative: '#252233',
    warning: '#F0BF54',
    warningTint: '#3B3220',
    chart: '#53EFAE',
    chartSecondary: '#9D97E9',
    headerTextSecondary: '#D8DCE4',
    headerFill: '#FFFFFF24',
    toast: '#3D3852',
    backdrop: '#000000',
  },
  headerGradient: ['#3B3378', '#1D4668', '#0F5457', '#14603F'],
  accountTypeColors: ACCOUNT_TYPE_TINTS,
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.45)',
};

export const THEMES = { light: lightTheme, dark: darkTheme };

/** Appends `opacity` (0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the text color for a gain, a loss or no change. */
export function getSignColor(amount: bigint | number): ThemeColor {
  if (amount > 0) {
    return 'positive';
  }
  return amount < 0 ? 'negative' : 'textSecondary';
}
