import { act, screen } from '@testing-library/react-native';

import type { CustomerOrder, DriverPosition } from '@/api/generated';
import { dispatchSocketEvent } from '@/api/socket';
import { TrackingScreen } from '@/screens/Customer/Tracking/TrackingScreen';
import { useOrderUpdates } from '@/screens/Customer/Tracking/useOrderUpdates';

import { buildPosition, driver } from './orders';
import { renderScreen } from './renderScreen';
import { mockError, mockGet } from './server';

function TrackingWithUpdates(props) {
  useOrderUpdates();
  return <TrackingScreen {...props} />;
}

export function renderTrackingScreen() {
  return renderScreen(TrackingWithUpdates, {
    params: { orderId: 'order-1' },
    previousRoute: 'Home',
    otherRoutes: ['Card', 'OrderForm', 'OrderDetail'],
  });
}

/** Serves `order` and `position` (404 if null), and waits until the order is displayed. */
export async function openTracking(
  order: CustomerOrder,
  position: DriverPosition | null = buildPosition(),
) {
  mockGet(`/orders/${order.id}`, order);
  if (position) mockGet('/drivers/:driverId/position', position);
  else mockError('get', '/drivers/:driverId/position', 404, 'not_found');
  const rendered = renderTrackingScreen();
  await screen.findByTestId('tracking');
  return rendered;
}

export function publishOrder(order: CustomerOrder) {
  mockGet(`/orders/${order.id}`, order);
  act(() => dispatchSocketEvent({ type: 'order_changed', orderId: order.id }));
}

export function publishPosition(position: DriverPosition, driverId = driver.id) {
  act(() => dispatchSocketEvent({ type: 'position', orderId: 'order-1', driverId, position }));
}
