import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderScreen';
import { mockRequest } from '@/testing/server';

import { SideDrawer } from './SideDrawer';

const onClose = jest.fn();
const item = { icon: 'history', label: 'Orders', onPress: jest.fn() };

beforeEach(() => {
  renderWithProviders(<SideDrawer isOpen title="Camille" items={[item]} onClose={onClose} />);
});

test('closes and runs the pressed item', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Orders' }));

  expect(onClose).toHaveBeenCalled();
  expect(item.onPress).toHaveBeenCalled();
});

test('signs out from its last row', async () => {
  const logoutRequests = mockRequest('post', '/auth/logout');

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(logoutRequests).toHaveLength(1));
});
