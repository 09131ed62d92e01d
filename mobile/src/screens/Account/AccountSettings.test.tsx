import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { fillFields, pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderScreen';
import { mockError, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { AccountSettings } from './AccountSettings';

function submitPasswordChange() {
  pressButton('Change password');
  fillFields({ 'Current password': 'correct horse', 'New password': 'battery staple' });
  pressButton('Save');
}

beforeEach(() => {
  renderWithProviders(<AccountSettings />);
});

test('applies the language to the app and to the account', async () => {
  const requests = mockRequest('patch', '/me', buildUser({ language: 'fr' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  await waitFor(() => expect(requests).toEqual([{ language: 'fr' }]));
  expect(screen.getByText('Langue')).toBeOnTheScreen();
});

test('stores the chosen theme', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('changes the password', async () => {
  const requests = mockRequest('put', '/me/password');

  submitPasswordChange();

  await screen.findByText('Password changed.');
  expect(requests).toEqual([{ currentPassword: 'correct horse', newPassword: 'battery staple' }]);
});

test('marks an incorrect current password', async () => {
  mockError('put', '/me/password', 400, 'incorrect_password', { currentPassword: 'incorrect' });

  submitPasswordChange();

  expect(await screen.findByRole('alert')).toHaveTextContent('This is incorrect.');
});
