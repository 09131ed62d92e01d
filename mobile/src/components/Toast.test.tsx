import { act, render, screen } from '@testing-library/react-native';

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
