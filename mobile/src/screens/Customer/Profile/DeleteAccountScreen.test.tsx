import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockRequest } from '@/testing/server';

import { DeleteAccountScreen } from './DeleteAccountScreen';

function confirmDeletion() {
  const view = renderScreen(DeleteAccountScreen, { otherRoutes: ['Orders', 'Card'] });
  pressButton('Delete my account');
  pressButton('Delete permanently');
  return view;
}

test('deletes the account and ends the session', async () => {
  mockRequest('delete', '/me');

  confirmDeletion();

  await screen.findByText('Your account has been deleted.');
  expect(useSessionStore.getState().user).toBeNull();
});

test.each([
  ['deletion_blocked_by_order', 'View my orders', 'Orders'],
  ['deletion_blocked_by_unpaid_charge', 'Update my card', 'Card'],
])('answers %s with "%s", which opens %s', async (code, actionLabel, expectedRoute) => {
  mockError('delete', '/me', 409, code);
  const { navigation } = confirmDeletion();
  await screen.findByText('Your account cannot be deleted yet');

  pressButton(actionLabel);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
