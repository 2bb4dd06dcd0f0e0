import assert from 'node:assert/strict';
import { test } from 'node:test';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { createSchemaResolver } from './schemaResolver';

const schema = z.object({
  name: z.string().trim().min(2).regex(/^\D+$/),
  portions: z.array(z.object({ grams: z.string().transform(Number).pipe(z.number().positive()) })),
});
const errorMap = (issue: { code: string }) => `translated ${issue.code}`;
const options = { fields: {}, shouldUseNativeValidation: false };

const INPUTS = {
  'valid values': { name: ' Oats ', portions: [{ grams: '40' }] },
  'a field with two issues': { name: '1', portions: [] },
  'an issue inside an array': { name: 'Oats', portions: [{ grams: '40' }, { grams: '0' }] },
};

for (const [description, input] of Object.entries(INPUTS)) {
  test(`matches zodResolver on ${description}`, async () => {
    const expected = await zodResolver(schema, { error: errorMap })(input, undefined, options);

    assert.deepEqual(
      await createSchemaResolver(schema, errorMap)(input, undefined, options),
      expected,
    );
  });
}
