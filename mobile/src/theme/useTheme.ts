import { Appearance } from 'react-native';
import { create } from 'zustand';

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

function getSystemScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// One subscription for the app: on the web, `useColorScheme` subscribes again at every render of
// every component, and misses a change that happens in between.
const useSystemScheme = create<ColorScheme>(getSystemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(getSystemScheme()));

export function useTheme(): Theme {
  const systemScheme = useSystemScheme();
  const preference = usePreferencesStore((state) => state.theme);
  return themes[preference === 'system' ? systemScheme : preference];
}
