import { formatPhone, parsePhone } from './phone';

test.each([
  ['06 12 34 56 78', '+33612345678'],
  ['06.12.34.56.78', '+33612345678'],
  ['+33 (0)6 12 34 56 78', '+33612345678'],
  ['0033 6 12 34 56 78', '+33612345678'],
  ['0692 12 34 56', '+262692123456'],
  ['+590 690 00 12 34', '+590690001234'],
])('parses %s as %s', (text, expectedPhone) => {
  expect(parsePhone(text)).toBe(expectedPhone);
});

test.each(['', '06 39 98', '+44 7911 123456', 'call me'])('rejects %j', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test('formats a stored number in pairs of digits', () => {
  expect(formatPhone('+33612345678')).toBe('06 12 34 56 78');
});
