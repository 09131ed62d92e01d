import { screen } from '@testing-library/react-native';

import { buildDriverOrder, buildShift, childFields, driverUser } from '@/testing/driverData';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet } from '@/testing/server';

import { UpcomingScreen } from './UpcomingScreen';

test('lists each order with its Paris time and what its type needs', async () => {
  const order = buildDriverOrder({ ...childFields, state: 'assigned', isActive: false });
  mockGet('/driver/shift', buildShift({ upcomingOrders: [order] }));
  renderScreen(UpcomingScreen, { user: driverUser });

  expect(await screen.findByRole('heading', { name: /08:00$/ })).toBeOnTheScreen();
  expect(screen.getByText('Be on duty from 07:30 to accept it')).toBeOnTheScreen();
  expect(screen.getByText('Child: Léa')).toBeOnTheScreen();
});

test('shows a skeleton, then the empty state', async () => {
  mockGet('/driver/shift', buildShift());
  renderScreen(UpcomingScreen, { user: driverUser });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('No upcoming orders')).toBeOnTheScreen();
});

test('shows a failure as an error', async () => {
  mockError('get', '/driver/shift', 500, 'internal_error');
  renderScreen(UpcomingScreen, { user: driverUser });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
