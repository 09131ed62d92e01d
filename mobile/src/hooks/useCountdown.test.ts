import { act, renderHook } from '@testing-library/react-native';

import { synchronizeServerClock } from '@/utils/serverClock';

import { useCountdown } from './useCountdown';

beforeEach(() => {
  // The device's clock is five minutes ahead of the server's.
  jest.useFakeTimers({ now: new Date('2027-01-11T10:05:00Z') });
  synchronizeServerClock('Mon, 11 Jan 2027 10:00:00 GMT');
});

afterEach(() => jest.useRealTimers());

test('counts against the clock of the server', () => {
  const { result } = renderHook(() => useCountdown('2027-01-11T10:00:30Z'));

  expect(result.current).toBe(30);
});

test('stops at zero', () => {
  const { result } = renderHook(() => useCountdown('2027-01-11T10:00:30Z'));

  act(() => jest.advanceTimersByTime(45_000));

  expect(result.current).toBe(0);
});
