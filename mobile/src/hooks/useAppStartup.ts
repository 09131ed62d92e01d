import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_500Medium } from '@expo-google-fonts/geologica/500Medium';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { refreshUser } from '@/api/session';
import { usePreferencesStore } from '@/stores/preferences';
import { restoreSession, useSessionStore } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

const fonts = {
  Geologica_400Regular,
  Geologica_500Medium,
  Geologica_600SemiBold,
  ...MaterialCommunityIcons.font,
};

async function loadSession(): Promise<void> {
  await restoreSession();
  const { accessToken, user } = useSessionStore.getState();
  // The keychain outlives the cached user, for example across a reinstallation on iOS.
  if (accessToken && !user) await refreshUser();
}

/** Loads fonts, preferences and the session behind the splash screen; returns true when done. */
export function useAppStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const tasks = [loadAsync(fonts), usePreferencesStore.persist.rehydrate(), loadSession()];
    void Promise.allSettled(tasks).then((results) => {
      for (const result of results) {
        if (result.status === 'rejected') console.warn('A startup task failed', result.reason);
      }
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);
  return isReady;
}
