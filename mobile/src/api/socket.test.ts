import { act, renderHook } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import { setSignedInUser } from '@/testing/renderScreen';

import { queryClient } from './queryClient';
import { useSocketEvent } from './socket';
import { useSocketConnection } from './useSocketConnection';

const onOrderChanged = jest.fn();
const originalWebSocket = globalThis.WebSocket;
let sockets;

function receiveEvent(event) {
  sockets.at(-1).onmessage({ data: JSON.stringify(event) });
}

function dropConnection(elapsedMs) {
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersByTime(elapsedMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  focusManager.setFocused(true);
  setSignedInUser();
  renderHook(() => {
    useSocketConnection();
    useSocketEvent('order_changed', onOrderChanged);
  });
});

afterEach(() => {
  globalThis.WebSocket = originalWebSocket;
  jest.useRealTimers();
});

test('authenticates with its first message', () => {
  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"test-token"}');
});

test('delivers only events of the subscribed type', () => {
  receiveEvent({ type: 'shift_changed' });
  receiveEvent({ type: 'order_changed', orderId: 'order-1' });

  expect(onOrderChanged.mock.calls).toEqual([[{ type: 'order_changed', orderId: 'order-1' }]]);
});

test('waits longer after each failed connection', () => {
  dropConnection(1000);
  dropConnection(2000);
  dropConnection(1999);

  expect(sockets).toHaveLength(3);
});

test('invalidates the queries after reconnecting', () => {
  queryClient.setQueryData(['order'], { state: 'requested' });

  dropConnection(1000);
  receiveEvent({ type: 'ready' });

  expect(queryClient.getQueryState(['order']).isInvalidated).toBe(true);
});

test('closes while the app is in the background', () => {
  act(() => focusManager.setFocused(false));

  expect(sockets[0].close).toHaveBeenCalled();
});
