import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** `boxShadow` value of a control that floats over the map. */
  floatingShadow: string;
}

function createTheme(scheme: ColorScheme, colors: Colors): Theme {
  return { scheme, colors, floatingShadow: `0 4px 16px ${colors.shadow}` };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferencesStore((state) => state.theme);
  return themes[preference === 'system' ? systemScheme : preference];
}
