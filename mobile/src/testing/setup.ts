import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { useConfirmStore } from '@/components/ConfirmDialog';
import { useToastStore } from '@/components/Toast';
import { deleteToken } from '@/storage/tokenStorage';
import { useConnectivityStore } from '@/stores/connectivity';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { server } from './server';

const sharedStores = [
  useConfirmStore,
  useConnectivityStore,
  usePreferencesStore,
  useSessionStore,
  useToastStore,
];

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
  sharedStores.forEach((store) => store.setState(store.getInitialState()));
  await Promise.all([AsyncStorage.clear(), deleteToken()]);
});

afterAll(() => server.close());
