export type { ColorName, Colors } from './colors';
export { createStyles } from './createStyles';
export * from './tokens';
export { type ColorScheme, type Theme, themes, useTheme } from './useTheme';
