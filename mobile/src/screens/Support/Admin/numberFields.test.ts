import { z } from 'zod';

import { createNumberSchema } from './numberFields';

const apiSchema = z.int().gte(1).lte(10_000);

test.each([
  ['amount', '1,50', 150],
  ['amount', '1.50', 150],
  ['amount', ' 2 € ', 200],
  ['percent', '5,5 %', 550],
  ['percent', '20', 2000],
  ['integer', '1 000', 1000],
] as const)('parses the %s "%s" as %d', (kind, text, expected) => {
  expect(createNumberSchema(kind, apiSchema).parse(text)).toBe(expected);
});

test.each([
  ['amount', '', 'required'],
  ['amount', '1,505', 'Enter an amount, such as 1.50.'],
  ['amount', '-1', 'Enter an amount, such as 1.50.'],
  ['amount', '100,01', 'Between €0.01 and €100.00.'],
  ['percent', '101', 'Between 0.01% and 100%.'],
  ['integer', '2,5', 'Enter a whole number.'],
  ['integer', '0', 'Between 1 and 10,000.'],
] as const)('rejects the %s "%s" with "%s"', (kind, text, expectedMessage) => {
  const { error } = createNumberSchema(kind, apiSchema).safeParse(text);

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
