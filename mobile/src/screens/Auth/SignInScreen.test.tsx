import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { fillFields, pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { SignInScreen } from './SignInScreen';

function renderSignIn() {
  const view = renderScreen(SignInScreen, { user: null, otherRoutes: ['CodeSignIn'] });
  fillFields({ Email: ' Camille@Example.com ', Password: 'correct horse' });
  return view;
}

test('signs in with the normalized email', async () => {
  const requests = mockRequest('post', '/auth/login', { accessToken: 'new-token' });
  mockGet('/me', buildUser());
  renderSignIn();

  pressButton('Sign in');

  await waitFor(() => expect(useSessionStore.getState().user).toEqual(buildUser()));
  expect(requests).toEqual([{ email: 'camille@example.com', password: 'correct horse' }]);
});

test('keeps what was typed after a refusal', async () => {
  mockError('post', '/auth/login', 400, 'invalid_credentials');
  renderSignIn();

  pressButton('Sign in');

  expect(await screen.findByText('Incorrect email or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('carries the email to the sign-in by code', () => {
  const { navigation } = renderSignIn();

  pressButton('Email me a code instead');

  expect(navigation.getCurrentRoute().params).toEqual({ email: 'Camille@Example.com' });
});
