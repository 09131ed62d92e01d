import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivity';

import { getHealth } from './generated';
import { refetchActiveQueries } from './queryClient';

const PROBE_INTERVAL_MS = 4000;

/** The client's interceptors record the outcome of the request. */
function probeUnreachableServer(): void {
  const { isOffline, isServerUnreachable } = useConnectivityStore.getState();
  if (isServerUnreachable && !isOffline && focusManager.isFocused()) {
    void getHealth({ throwOnError: false, timeout: PROBE_INTERVAL_MS });
  }
}

function recordNetworkState(isOffline: boolean): void {
  if (isOffline === useConnectivityStore.getState().isOffline) return;
  useConnectivityStore.setState({ isOffline, isServerUnreachable: false });
  onlineManager.setOnline(!isOffline);
}

/** Tracks the network, the server and the app's focus; returns the function that stops it. */
export function monitorConnectivity(): () => void {
  // NetInfo's own probe would call a third party; the API's responses give reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) =>
    recordNetworkState(isConnected === false),
  );
  const unsubscribeStore = useConnectivityStore.subscribe((state, previousState) => {
    if (previousState.isServerUnreachable && !state.isServerUnreachable && !state.isOffline) {
      refetchActiveQueries();
    }
  });
  // iOS may launch the app in the background to deliver a driver's position.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status !== 'background'),
  );
  const probeInterval = setInterval(probeUnreachableServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeNetwork();
    unsubscribeStore();
    appStateSubscription.remove();
    clearInterval(probeInterval);
  };
}
