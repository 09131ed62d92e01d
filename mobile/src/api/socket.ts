import { useEffect, useEffectEvent } from 'react';

import { API_URL } from './apiUrl';
import type { SocketEvent } from './generated';
import { refetchActiveQueries } from './queryClient';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws')}/ws`;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type EventOfType<Type extends SocketEvent['type']> = Extract<SocketEvent, { type: Type }>;

const listeners = new Set<(event: SocketEvent) => void>();

export function dispatchSocketEvent(event: SocketEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Calls `handler` for each event of `type` while the component is mounted. */
export function useSocketEvent<Type extends SocketEvent['type']>(
  type: Type,
  handler: (event: EventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent((event: SocketEvent) => {
    if (event.type === type) handler(event as EventOfType<Type>);
  });
  useEffect(() => {
    const listener = (event: SocketEvent) => handleEvent(event);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

/** Exponential backoff with jitter, so that clients do not all reconnect after a restart at once. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket open for `accessToken`; returns the function that closes it. */
export function connectSocket(accessToken: string): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasSubscribed = false;

  function openSocket() {
    socket = new WebSocket(SOCKET_URL);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => {
      const event: SocketEvent = JSON.parse(data);
      if (event.type === 'ready') {
        // Events published during an interruption of the subscription are lost.
        if (hasSubscribed || failureCount > 0) refetchActiveQueries();
        hasSubscribed = true;
        failureCount = 0;
      }
      dispatchSocketEvent(event);
    };
    socket.onclose = ({ code }) => {
      // The refetch receives the 401 that ends the session.
      if (code === UNAUTHENTICATED_CLOSE_CODE) refetchActiveQueries();
      reconnectTimeout = setTimeout(openSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
