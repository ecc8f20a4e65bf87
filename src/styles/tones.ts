import type { ThemeColor } from './theme';

export const TONE_COLORS = {
  neutral: { foreground: 'text', background: 'fill' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} satisfies Record<string, Record<string, ThemeColor>>;

export type Tone = keyof typeof TONE_COLORS;

export function getSignTone(amount: bigint | number): Tone {
  if (amount > 0) {
    return 'positive';
  }
  return amount < 0 ? 'negative' : 'neutral';
}
