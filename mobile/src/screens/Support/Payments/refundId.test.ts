import { z } from 'zod';

import { createRefundId } from './refundId';

it('returns a version 4 UUID', () => {
  expect(z.uuidv4().safeParse(createRefundId()).success).toBe(true);
});
