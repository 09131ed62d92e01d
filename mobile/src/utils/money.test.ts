import { usePreferencesStore } from '@/stores/preferences';

import { formatCents, formatEuroInput, parseEuros } from './money';

test.each([
  ['en', 888, '€8.88'],
  ['fr', 888, '8,88\u00A0€'],
  ['fr', -222, '−2,22\u00A0€'],
  ['fr', 123456, '1\u00A0234,56\u00A0€'],
])('formats in %s %i cents as %s', (language, cents, expectedText) => {
  usePreferencesStore.setState({ language });

  expect(formatCents(cents)).toBe(expectedText);
});

test.each([
  ['1,50', 150],
  ['1.5', 150],
  [' 2 € ', 200],
  [',5', 50],
  ['19.99', 1999],
  ['1 200,00', 120000],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseEuros(text)).toBe(expectedCents);
});

test.each(['', '.', 'abc', '-1', '1,505', '1.2.3', '1e3'])('rejects %j', (text) => {
  expect(parseEuros(text)).toBeNull();
});

test('parses the text that it puts in a euro field', () => {
  usePreferencesStore.setState({ language: 'fr' });

  expect(parseEuros(formatEuroInput(123450))).toBe(123450);
});
