import { radius, sizes, spacing, type Theme } from '@/theme';

/** The style of a labelled element that floats over the map. */
export function buildFloatingPillStyle({ colors, floatingShadow }: Theme) {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: floatingShadow,
  } as const;
}
