import type { ColorName } from '@/theme';

export const TONE_COLORS = {
  info: { foreground: 'textHeading', background: 'primaryContainer' },
  likeIn: { foreground: 'likeIn', background: 'likeInContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
