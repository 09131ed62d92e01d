import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { fillFields, pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockGet, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { ResetPasswordScreen } from './ResetPasswordScreen';

async function submitPassword(password) {
  mockRequest('post', '/auth/password-reset/request', { resendAfterS: 30, expiresInS: 600 });
  renderScreen(ResetPasswordScreen, { user: null, routeName: 'ResetPassword' });
  fillFields({ Email: 'camille@example.com' });
  pressButton('Send the code');
  await screen.findByLabelText('6-digit code');
  fillFields({ '6-digit code': '123456', 'New password': password });
  pressButton('Save and sign in');
}

test('saves the new password and signs in', async () => {
  const requests = mockRequest('post', '/auth/password-reset/verify', { accessToken: 'new-token' });
  mockGet('/me', buildUser());

  await submitPassword('a longer password');

  await waitFor(() => expect(useSessionStore.getState().user).not.toBeNull());
  expect(requests).toEqual([
    { email: 'camille@example.com', code: '123456', password: 'a longer password' },
  ]);
});

test('refuses a short password before using the code', async () => {
  await submitPassword('too short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('welcomes an invited member of staff', () => {
  renderScreen(ResetPasswordScreen, { user: null, routeName: 'AcceptInvitation' });

  expect(screen.getByRole('heading', { name: 'Join the team' })).toBeOnTheScreen();
});
