import { getItemAsync } from 'expo-secure-store';
import { delay, http, HttpResponse } from 'msw';

import { writeToken } from '@/storage/tokenStorage';
import { writeStoredUser } from '@/storage/userStorage';
import { useConnectivityStore } from '@/stores/connectivity';
import { restoreSession, useSessionStore } from '@/stores/session';
import { apiUrl, mockError, mockGet, mockNetworkError, server } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { getErrorCode, getErrorMessage } from './errors';
import { getProfile } from './generated';

const user = buildUser();

function requestProfile(options = {}) {
  return getProfile({ ...options, throwOnError: false });
}

beforeEach(async () => {
  await writeToken('stored-token');
  await writeStoredUser({ user, lastUserId: user.id });
});

describe('with a readable keychain', () => {
  beforeEach(restoreSession);

  test('sends the stored token as a bearer header', async () => {
    mockGet('/me', user);

    const { config } = await requestProfile();

    expect(config.headers.Authorization).toBe('Bearer stored-token');
  });

  test('signs out on a 401', async () => {
    mockError('get', '/me', 401, 'unauthenticated');

    await requestProfile();

    expect(useSessionStore.getState().user).toBeNull();
  });

  test('ignores a 401 for an earlier token', async () => {
    mockError('get', '/me', 401, 'unauthenticated');

    await requestProfile({ headers: { Authorization: 'Bearer earlier-token' } });

    expect(useSessionStore.getState().user).toEqual(user);
  });

  test('stays signed in on a 503', async () => {
    mockError('get', '/me', 503, 'service_unavailable');

    await requestProfile();

    expect(useSessionStore.getState().user).toEqual(user);
  });

  test('stays signed in on a timeout', async () => {
    server.use(http.get(apiUrl('/me'), () => delay('infinite')));

    const error = await requestProfile({ timeout: 20 });

    expect(getErrorCode(error)).toBe('unreachable');
    expect(useSessionStore.getState().user).toEqual(user);
  });

  test.each([
    ['no response', () => mockNetworkError('get', '/me'), true],
    [
      'a proxy error',
      () =>
        server.use(
          http.get(apiUrl('/me'), () => HttpResponse.html('Bad Gateway', { status: 502 })),
        ),
      true,
    ],
    ['an error from the API', () => mockError('get', '/me', 503, 'payment_unavailable'), false],
  ])(
    'records the reachability of the server after %s',
    async (_outcome, mockOutcome, isUnreachable) => {
      mockOutcome();

      await requestProfile();

      expect(useConnectivityStore.getState().isServerUnreachable).toBe(isUnreachable);
    },
  );

  test('shows a generic message for an unknown error code', async () => {
    mockError('get', '/me', 409, 'added_in_a_later_version');

    expect(getErrorMessage(await requestProfile())).toBe('Something went wrong. Try again.');
  });
});

describe('with a keychain that is unreadable at startup', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await restoreSession();
  });

  test('stays signed in', () => {
    expect(useSessionStore.getState().user).toEqual(user);
  });

  test('reads the token again for the next request', async () => {
    mockGet('/me', user);

    const { config } = await requestProfile();

    expect(config.headers.Authorization).toBe('Bearer stored-token');
  });
});
