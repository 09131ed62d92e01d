import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { useTheme } from '@/theme';

/** Applies the theme and language to what the system draws: bars, pickers and scroll bars. */
export function SystemAppearance() {
  const { colors, scheme } = useTheme();
  const language = usePreferencesStore((state) => state.language);
  const preference = usePreferencesStore((state) => state.theme);

  useEffect(() => {
    void setBackgroundColorAsync(colors.sheet);
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }
  }, [colors, language, preference, scheme]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
