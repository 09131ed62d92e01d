import { usePreferencesStore } from '@/stores/preferences';

import { formatMonth, formatRelativeDateTime, formatTime, parseParisDateTime } from './dates';

afterEach(() => jest.useRealTimers());

describe.each([
  ['2027-03-26T08:00', '2027-03-26T07:00:00.000Z'],
  ['2027-03-29T08:00', '2027-03-29T06:00:00.000Z'],
])('%s in Paris, on a device in New York', (wallClockTime, instant) => {
  test(`is parsed as ${instant}`, () => {
    expect(parseParisDateTime(wallClockTime).toISOString()).toBe(instant);
  });

  test('is shown as 08:00', () => {
    expect(formatTime(instant)).toBe('08:00');
  });
});

test('rejects an incomplete date', () => {
  expect(parseParisDateTime('0002-03-26T08:00')).toBeNull();
});

test('counts days from midnight in Paris', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T22:30:00Z') });

  expect(formatRelativeDateTime('2027-01-11T23:30:00Z')).toBe('Tomorrow, 00:30');
});

test('names the month in the language of the app', () => {
  usePreferencesStore.setState({ language: 'fr' });

  expect(formatMonth('2027-07-31T23:00:00Z')).toBe('Août 2027');
});
