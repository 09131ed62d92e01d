import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { fillFields, pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { SignUpScreen } from './SignUpScreen';

function renderFilledForm(overrides = {}) {
  renderScreen(SignUpScreen, { user: null, previousRoute: 'Welcome' });
  fillFields({
    'First name': ' Camille ',
    'Last name': 'Roux',
    Phone: '06.12.34.56.78',
    Email: 'Camille@example.com',
    Password: 'correct horse',
    ...overrides,
  });
}

async function openCodeStep() {
  const requests = mockRequest('post', '/auth/sign-up', {
    signUpId: 'sign-up-1',
    resendAfterS: 30,
  });
  renderFilledForm();
  pressButton('Continue');
  await screen.findByLabelText('6-digit code');
  return requests;
}

test('sends the normalized fields and the language', async () => {
  expect(await openCodeStep()).toEqual([
    {
      firstName: 'Camille',
      lastName: 'Roux',
      phone: '+33612345678',
      email: 'camille@example.com',
      password: 'correct horse',
      language: 'en',
    },
  ]);
});

test.each([
  ['First name', ' ', 'This field is required.'],
  ['Phone', '06 39 98', 'Enter a 10-digit French phone number.'],
  ['Email', 'camille@example', 'Enter an email such as name@example.com.'],
  ['Password', 'too short', 'Use at least 10 characters.'],
])('refuses %s %j', async (label, text, expectedMessage) => {
  renderFilledForm({ [label]: text });

  pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows a field error of the server beside its field', async () => {
  mockError('post', '/auth/sign-up', 422, 'invalid_input', { lastName: 'too_long' });
  renderFilledForm();

  pressButton('Continue');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Last name')).toHaveProp('accessibilityHint', 'This is too long.');
});

test('starts the session of a new account with the code', async () => {
  mockRequest('post', '/auth/sign-up/verify', { accessToken: 'new-token' });
  mockGet('/me', buildUser({ card: null }));
  await openCodeStep();

  fillFields({ '6-digit code': '123456' });

  await waitFor(() => expect(useSessionStore.getState().lastTransition).toBe('signedUp'));
});

test('returns to the filled form when the sign-up has expired', async () => {
  mockError('post', '/auth/sign-up/verify', 400, 'sign_up_expired');
  await openCodeStep();

  fillFields({ '6-digit code': '123456' });

  await screen.findByText(/This sign-up has expired/);
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Roux');
});

test('asks before discarding what was typed', async () => {
  renderFilledForm();

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
