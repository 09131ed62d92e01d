import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { confirmAction, ConfirmDialogHost } from './ConfirmDialog';

let answer;

beforeEach(() => {
  render(<ConfirmDialogHost />);
  act(() => {
    answer = confirmAction({ title: 'Delete the address?', confirmLabel: 'Delete' });
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves the %s button to %s', async (name, expectedAnswer) => {
  fireEvent.press(screen.getByRole('button', { name }));

  expect(await answer).toBe(expectedAnswer);
});

test('resolves Android Back to false', async () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(await answer).toBe(false);
});
