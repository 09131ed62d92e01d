import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { endSession } from '@/stores/session';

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

test('resolves Android Back and the VoiceOver escape gesture to false', async () => {
  const eventName = Platform.select({ ios: 'accessibilityEscape', android: 'requestClose' });

  fireEvent(screen.getByRole('heading'), eventName);

  expect(await answer).toBe(false);
});

test('presents no native modal on iOS, where another one would prevent it', () => {
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});

test('resolves to false when the session ends', async () => {
  await act(() => endSession('expired'));

  expect(await answer).toBe(false);
});
