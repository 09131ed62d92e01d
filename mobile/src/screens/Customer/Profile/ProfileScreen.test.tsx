import { screen, waitFor } from '@testing-library/react-native';

import { saveFile } from '@/api/saveFile';
import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockGet, mockNetworkError } from '@/testing/server';

import { ProfileScreen } from './ProfileScreen';

jest.mock('@/api/saveFile', () => ({ saveFile: jest.fn() }));

beforeEach(() => {
  renderScreen(ProfileScreen);
});

test.each(['Camille Roux', '06 12 34 56 78', 'Visa •••• 4242'])('shows %s', (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shares the exported data as a file', async () => {
  mockGet('/me/export', { orders: [] });

  pressButton(/Export my data/);

  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(Buffer.from(saveFile.mock.lastCall[0]).toString()).toBe('{"orders":[]}');
});

test('reports a failed export', async () => {
  mockNetworkError('get', '/me/export');

  pressButton(/Export my data/);

  expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
});
