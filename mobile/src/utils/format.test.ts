import { formatCountdown, formatDistance, formatDuration } from './format';

test.each([
  [formatDistance, 243, '240 m'],
  [formatDistance, 998, '1 km'],
  [formatDistance, 3200, '3.2 km'],
  [formatDuration, 10, '1 min'],
  [formatDuration, 840, '14 min'],
  [formatDuration, 3590, '1 h'],
  [formatDuration, 3900, '1 h 05'],
  [formatCountdown, 582, '9:42'],
  [formatCountdown, -3, '0:00'],
])('%p formats %i as %s', (formatValue, value, expectedText) => {
  expect(formatValue(value)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});
