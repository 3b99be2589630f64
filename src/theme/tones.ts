import type { ColorName } from './palette';

export type Tone = 'primary' | 'success' | 'warning' | 'danger';

/** The colours of tinted icons, pills and notices. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  success: { foreground: 'successText', background: 'successTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'dangerText', background: 'dangerTint' },
};
