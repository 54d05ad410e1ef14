import { expect, it } from 'vitest';
import * as z from 'zod';
import { parseInput } from '../index.js';

it('throws validation_failed with the first issue of a field', () => {
  const schema = z.object({ code: z.string().min(2, 'Too short').regex(/^\d+$/, 'Not a number') });

  expect(() => parseInput(schema, { code: 'a' })).toThrow(
    expect.objectContaining({
      code: 'validation_failed',
      details: { fields: { code: 'Too short' } },
    }),
  );
});
