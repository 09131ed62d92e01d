import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { fillFields, pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { EditProfileScreen } from './EditProfileScreen';

function submitLastName(lastName) {
  const view = renderScreen(EditProfileScreen, { previousRoute: 'Profile' });
  fillFields({ 'Last name': lastName });
  pressButton('Save');
  return view;
}

test('saves the name and returns to the profile', async () => {
  mockRequest('patch', '/me', buildUser({ lastName: 'Garnier' }));

  const { navigation } = submitLastName('Garnier');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Profile'));
  expect(useSessionStore.getState().user.lastName).toBe('Garnier');
});

test('keeps what was typed when saving fails', async () => {
  mockError('patch', '/me', 503, 'service_unavailable');

  submitLastName('Garnier');

  await screen.findByText(/temporarily unavailable/);
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Garnier');
});
