import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { writeToken } from '@/storage/tokenStorage';
import { mockError, mockGet, mockNetworkError, testConfig } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { getProfile } from '@/api/generated';
import { App } from './App';

jest.mock('@/api/useSocketConnection');
jest.mock('expo-font');
jest.mock('expo-location');
jest.mock('expo-linking', () => ({
  createURL: (path) => `cabriole://${path}`,
  getLinkingURL: () => null,
}));

async function renderSignedOutApp() {
  render(<App />);
  await screen.findByTestId('welcome-screen');
}

async function renderOperatorApp() {
  await writeToken('stored-token');
  mockGet('/me', buildUser({ role: 'support', card: null }));
  render(<App />);
  await screen.findByText(testConfig.webUrl);
}

function emitNetworkState(state) {
  act(() => NetInfo.addEventListener.mock.lastCall[0](state));
}

test('shows the Offline banner without a network', async () => {
  await renderSignedOutApp();

  emitNetworkState({ isConnected: false, isInternetReachable: false });

  expect(screen.getByTestId('connectivity-banner')).toHaveTextContent('Offline');
});

test('shows no banner while isInternetReachable is null', async () => {
  await renderSignedOutApp();

  emitNetworkState({ isConnected: true, isInternetReachable: null });

  expect(screen.queryByTestId('connectivity-banner')).toBeNull();
});

test('shows on the sign-in screen that the server is unreachable', async () => {
  mockNetworkError('get', '/config');
  await renderSignedOutApp();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByTestId('connectivity-banner')).toHaveTextContent(/Server unreachable/);
});

test('removes the banner when the server answers again', async () => {
  mockNetworkError('get', '/config');
  await renderSignedOutApp();
  await screen.findByTestId('connectivity-banner');

  mockGet('/config', testConfig);
  mockGet('/health', { status: 'ok' });

  await waitForElementToBeRemoved(() => screen.queryByTestId('connectivity-banner'));
});

test('directs an operator on a phone to the web console', async () => {
  await renderOperatorApp();

  expect(screen.getByText('The console opens on a computer')).toBeOnTheScreen();
});

test('opens the sign-in screen after a 401', async () => {
  await renderOperatorApp();
  mockError('get', '/me', 401, 'unauthenticated');

  await act(() => getProfile({ throwOnError: false }));

  expect(await screen.findByTestId('sign-in-screen')).toBeOnTheScreen();
});
