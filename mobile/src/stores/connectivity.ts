import { create } from 'zustand';

export type ConnectivityStatus = 'online' | 'offline' | 'unreachable';

interface ConnectivityState {
  /** The device has no network connection. */
  isOffline: boolean;
  /** The last request received no response from the API. */
  isServerUnreachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isOffline: false,
  isServerUnreachable: false,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}

export function useConnectivityStatus(): ConnectivityStatus {
  return useConnectivityStore(({ isOffline, isServerUnreachable }) => {
    if (isOffline) return 'offline';
    return isServerUnreachable ? 'unreachable' : 'online';
  });
}
