import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { readToken } from '@/storage/tokenStorage';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { usePreferencesStore } from '@/stores/preferences';
import { endSession } from '@/stores/session';
import { mockGet, mockNetworkError, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { getPersistOptions, queryClient } from './queryClient';
import { signOut, startSession } from './session';

const firstUser = buildUser({ id: 'first-user' });
const secondUser = buildUser({ id: 'second-user' });

function signIn(user) {
  mockGet('/me', user);
  return startSession(`token-of-${user.id}`);
}

async function restoreCache(user) {
  await persistQueryClientRestore({ queryClient, ...getPersistOptions(user.id) });
}

beforeEach(async () => {
  await signIn(firstUser);
  useOrderDraftStore.getState().updateDraft({ note: 'Ring twice' });
  await queryClient.fetchQuery({
    queryKey: ['orders'],
    queryFn: () => ['K7M-4QD'],
    meta: { persist: true },
  });
  queryClient.setQueryData(['position'], { lat: 45.76, lon: 4.83 });
  await persistQueryClientSave({ queryClient, ...getPersistOptions(firstUser.id) });
});

test('restores only the queries that opted in to persistence', async () => {
  queryClient.clear();

  await restoreCache(firstUser);

  expect(queryClient.getQueriesData({})).toEqual([[['orders'], ['K7M-4QD']]]);
});

test('does not restore the cache of another user', async () => {
  queryClient.clear();

  await restoreCache(secondUser);

  expect(queryClient.getQueriesData({})).toEqual([]);
});

describe.each([
  ['online', () => mockRequest('post', '/auth/logout')],
  ['offline', () => mockNetworkError('post', '/auth/logout')],
])('signing out %s', (_network, mockLogout) => {
  beforeEach(async () => {
    mockLogout();
    await signOut();
  });

  test('deletes the token', async () => {
    expect(await readToken()).toBeNull();
  });

  test('clears the cache in memory and on the device', async () => {
    await restoreCache(firstUser);

    expect(queryClient.getQueriesData({})).toEqual([]);
  });

  test('clears the order draft', () => {
    expect(useOrderDraftStore.getState().draft.note).toBe('');
  });
});

test.each([
  ['keeps', 'the same customer', firstUser, 'Ring twice'],
  ['clears', 'another customer', secondUser, ''],
])('%s the draft when %s signs in after a 401', async (_outcome, _who, user, expectedNote) => {
  await endSession('expired');

  await signIn(user);

  expect(useOrderDraftStore.getState().draft.note).toBe(expectedNote);
});

test('keeps the displayed language at sign-in and saves it to the account', async () => {
  const updates = mockRequest('patch', '/me', secondUser);

  await signIn({ ...secondUser, language: 'fr' });

  expect(usePreferencesStore.getState().language).toBe('en');
  expect(updates).toEqual([{ language: 'en' }]);
});
