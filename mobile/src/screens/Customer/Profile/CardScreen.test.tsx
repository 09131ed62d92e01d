import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { useSessionStore } from '@/stores/session';
import { setOffline } from '@/testing/connectivity';
import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { CardScreen } from './CardScreen';

jest.mock('expo-linking', () => ({ createURL: (path) => `cabriole://${path}` }));
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
}));

const COMPLETION_PATH = '/me/card/setups/setup-1/complete';
const newCard = { brand: 'Mastercard', last4: '4444' };

function renderCard(card = null) {
  mockRequest('post', '/me/card/setups', { id: 'setup-1', url: 'https://pay.test/setup-1' });
  return renderScreen(CardScreen, { user: buildUser({ card }), previousRoute: 'Home' });
}

test('saves the card that was entered on the hosted page', async () => {
  mockRequest('post', COMPLETION_PATH, newCard);
  const { navigation } = renderCard();

  pressButton('Add a card');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.test/setup-1',
    'cabriole://card-return',
    { preferEphemeralSession: true },
  );
  expect(useSessionStore.getState().user.card).toEqual(newCard);
});

test('keeps the previous card when its replacement is declined', async () => {
  mockError('post', COMPLETION_PATH, 402, 'card_declined');
  renderCard({ brand: 'Visa', last4: '4242' });

  pressButton('Replace the card');

  await screen.findByText(/Your bank declined this card/);
  expect(screen.getByLabelText('Visa •••• 4242')).toBeOnTheScreen();
});

test('shows no error when the page is closed without a card', async () => {
  mockError('post', COMPLETION_PATH, 409, 'card_setup_incomplete');
  renderCard();

  pressButton('Add a card');

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add a card' })).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

test('returns to Home on "Later"', () => {
  const { navigation } = renderCard();

  pressButton('Later');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('disables the card page offline', () => {
  renderCard();

  setOffline();

  expect(screen.getByRole('button', { name: 'Add a card' })).toBeDisabled();
});
