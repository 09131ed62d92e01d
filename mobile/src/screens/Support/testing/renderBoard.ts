import { act, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import type { ComponentType } from 'react';

import type { BoardOrder, SupportOrder } from '@/api/generated';
import { dispatchSocketEvent } from '@/api/socket';
import { renderScreen } from '@/testing/renderScreen';
import { apiUrl, mockGet, server } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { BoardScreen } from '../Board/BoardScreen';
import { buildCandidate, buildPayments, lyon } from './supportOrders';

// The phone presets have no DOM events; the browser tests cover the keyboard shortcuts.
Object.assign(window, { addEventListener: jest.fn(), removeEventListener: jest.fn() });

export const ORDER_PATH = '/support/orders/order-1';

/** Answers the board's list with the orders that `getOrders` returns for each query string. */
export function mockBoardOrders(getOrders: (query: URLSearchParams) => BoardOrder[]) {
  server.use(
    http.get(apiUrl('/support/orders'), ({ request }) =>
      HttpResponse.json({ items: getOrders(new URL(request.url).searchParams), nextCursor: null }),
    ),
  );
}

/** Answers every request of the board with an empty list or a default; tests then override some. */
export function mockConsole() {
  mockBoardOrders(() => []);
  mockGet('/support/order-counts', { attention: 0, inProgress: 0, upcoming: 0 });
  mockGet('/support/cities', [lyon]);
  mockGet('/cities', []);
  mockGet('/support/drivers', []);
  mockGet(`${ORDER_PATH}/drivers`, [buildCandidate()]);
  mockGet(`${ORDER_PATH}/payments`, buildPayments());
  mockGet('/orders/order-1/receipts', []);
}

export function renderBoard(params?: object) {
  return renderScreen(BoardScreen as ComponentType, {
    params,
    user: buildUser({ role: 'support' }),
  });
}

export async function renderOrder(order: SupportOrder) {
  mockGet(ORDER_PATH, order);
  renderBoard({ orderId: order.id });
  await screen.findByRole('heading', { name: order.orderReference });
}

export function announceOrderChange() {
  act(() => dispatchSocketEvent({ type: 'order_changed', orderId: 'order-1' }));
}
