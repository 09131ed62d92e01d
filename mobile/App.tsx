import '@/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { getPersistOptions, queryClient } from '@/api/queryClient';
import { ServerSync } from '@/api/ServerSync';
import { ConfirmDialogHost } from '@/components/ConfirmDialog';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { SystemAppearance } from '@/components/SystemAppearance';
import { ToastHost } from '@/components/Toast';
import { useAppStartup } from '@/hooks/useAppStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useSessionStore } from '@/stores/session';

export function App() {
  const isReady = useAppStartup();
  const userId = useSessionStore((state) => state.user?.id ?? 'anonymous');
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <SystemAppearance />
        {/* The key discards every screen's state when the user changes. */}
        <PersistQueryClientProvider
          key={userId}
          client={queryClient}
          persistOptions={getPersistOptions(userId)}
        >
          <ServerSync />
          <ConnectivityBanner>
            <RootNavigator />
          </ConnectivityBanner>
        </PersistQueryClientProvider>
        <ConfirmDialogHost />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
