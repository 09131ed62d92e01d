import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { useSessionStore } from '@/stores/session';
import { fillFields, pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { apiUrl, mockError, mockGet, mockRequest, server } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { CodeSignInScreen } from './CodeSignInScreen';

const email = 'camille@example.com';

function submitEmail() {
  const view = renderScreen(CodeSignInScreen, {
    user: null,
    params: { email },
    previousRoute: 'SignIn',
  });
  pressButton('Send the code');
  return view;
}

async function openCodeStep(resendAfterS = 30) {
  const codeRequests = mockRequest('post', '/auth/code/request', { resendAfterS, expiresInS: 600 });
  const { navigation } = submitEmail();
  await screen.findByLabelText('6-digit code');
  return { codeRequests, navigation };
}

function mockRateLimit(retryAfterS) {
  server.use(
    http.post(apiUrl('/auth/code/request'), () =>
      HttpResponse.json(
        { code: 'rate_limited' },
        { status: 429, headers: { 'Retry-After': retryAfterS } },
      ),
    ),
  );
}

test('signs in after the sixth digit', async () => {
  const requests = mockRequest('post', '/auth/code/verify', { accessToken: 'new-token' });
  mockGet('/me', buildUser());
  await openCodeStep();

  fillFields({ '6-digit code': '012345' });

  await waitFor(() => expect(useSessionStore.getState().user).not.toBeNull());
  expect(requests).toEqual([{ email, code: '012345' }]);
});

test('says that a code is incorrect', async () => {
  mockError('post', '/auth/code/verify', 400, 'incorrect_code');
  await openCodeStep();

  fillFields({ '6-digit code': '999999' });

  expect(await screen.findByText('This code is incorrect.')).toBeOnTheScreen();
});

test('shows a countdown instead of the resend button', async () => {
  await openCodeStep();

  expect(screen.getByText(/Resend the code in \d+ s/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Resend/ })).toBeNull();
});

test('resends the code after the countdown', async () => {
  const { codeRequests } = await openCodeStep(0);

  pressButton('Resend the code');

  await screen.findByText('A new code has been sent.');
  expect(codeRequests).toHaveLength(2);
});

test('accepts the previous code when a request comes within the resend interval', async () => {
  mockRateLimit('12');

  submitEmail();

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('reports a longer rate limit', async () => {
  mockRateLimit('900');

  submitEmail();

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('returns to the email on Android Back', async () => {
  const { navigation } = await openCodeStep();

  act(() => navigation.goBack());

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});
