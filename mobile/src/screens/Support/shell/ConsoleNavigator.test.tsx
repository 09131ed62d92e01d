import { fireEvent, screen } from '@testing-library/react-native';

import type { Role } from '@/api/generated';
import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockGet } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { mockConsole } from '../testing/renderBoard';
import { ConsoleNavigator } from './ConsoleNavigator';

async function renderConsole(role: Role) {
  mockConsole();
  renderScreen(ConsoleNavigator, { routeName: 'Main', user: buildUser({ role }) });
  await screen.findByText('Nothing to handle');
}

it('hides the admin pages from an operator', async () => {
  await renderConsole('support');

  expect(screen.queryByRole('link', { name: 'Activity' })).toBeNull();
});

it('shows the admin pages to an admin', async () => {
  await renderConsole('admin');

  expect(screen.getByRole('link', { name: 'Activity' })).toBeOnTheScreen();
});

it('unmounts the board on another page', async () => {
  mockGet('/support/bills', { items: [], nextCursor: null });
  await renderConsole('support');

  fireEvent.press(screen.getByRole('link', { name: 'Payments' }));

  await screen.findByText('No flagged payments');
  expect(screen.queryByTestId('order-list', { includeHiddenElements: true })).toBeNull();
});

it('opens the account settings', async () => {
  await renderConsole('support');

  pressButton('My account');

  expect(screen.getByRole('radio', { name: 'Français' })).toBeOnTheScreen();
});
