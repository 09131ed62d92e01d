import { act, render, screen } from '@testing-library/react-native';

import { endSession } from '@/stores/session';

import { showToast, ToastHost } from './Toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('removes a message after its display duration', () => {
  render(<ToastHost />);
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3500));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('removes a message when the session ends', async () => {
  render(<ToastHost />);
  act(() => showToast('Order K7M-4QD was cancelled'));

  await act(() => endSession('signedOut'));

  expect(screen.queryByText(/K7M-4QD/)).toBeNull();
});
