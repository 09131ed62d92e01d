export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 12, input: 16, card: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  iconButton: 48,
  button: 56,
  driverButton: 60,
  input: 58,
  icon: 24,
  smallIcon: 20,
  /** Maximum width of a single-column screen on a tablet or a desktop browser. */
  contentWidth: 480,
} as const;

/** Animation durations in milliseconds. */
export const durations = { press: 90, fade: 200, sheet: 320, camera: 400 } as const;

/** One family per weight: Android does not select a font file from `fontWeight`. */
export const fontFamilies = {
  regular: 'Geologica_400Regular',
  medium: 'Geologica_500Medium',
  semibold: 'Geologica_600SemiBold',
} as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 22, lineHeight: 28 },
  display: { fontSize: 30, lineHeight: 36 },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
