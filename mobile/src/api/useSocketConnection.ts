import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOffline } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

import { connectSocket } from './socket';

/**
 * Keeps the socket open while a user is signed in, online and in the foreground. The server gives
 * a driver with no open socket more time to answer an offer.
 */
export function useSocketConnection(): void {
  const accessToken = useSessionStore((state) => (state.user ? state.accessToken : null));
  const isOffline = useIsOffline();
  const isInForeground = useIsInForeground();
  useEffect(
    () => (accessToken && isInForeground && !isOffline ? connectSocket(accessToken) : undefined),
    [accessToken, isInForeground, isOffline],
  );
}
