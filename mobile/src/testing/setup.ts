import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { deleteToken } from '@/storage/tokenStorage';

import { server } from './server';
import { resetStores } from './zustand';

jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));

afterEach(async () => {
  cleanup();
  queryClient.clear();
  server.resetHandlers();
  resetStores();
  await Promise.all([AsyncStorage.clear(), deleteToken()]);
});

afterAll(() => server.close());
