import type { ColorName } from '@/theme';

export const toneColors = {
  neutral: { background: 'card', foreground: 'textSecondary' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof toneColors;
