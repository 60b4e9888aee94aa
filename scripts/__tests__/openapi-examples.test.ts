import * as z from 'zod';

import { expenseRequest } from '@/libs/ap/schemas';
import { demoCompany } from '@/stand-in/company';
import { reasonToRefuse } from '@/stand-in/judge';

import { openApiDocument } from '../openapi';
import { examplesOf } from '../openapi-examples';

const bodies = Object.entries(openApiDocument().paths).flatMap(([path, item]) => {
  const [{ requestBody, responses }] = Object.values(item);
  return Object.entries({ request: requestBody, ...responses })
    .map(([part, body]) => [path, part, body?.content?.['application/json']])
    .filter(([, , json]) => json);
});

test.each(bodies)('%s, %s, has examples that fit its schema', (_path, _part, json) => {
  const schema = z.fromJSONSchema(json.schema);
  const errors = Object.values(json.examples).map(({ value }) => schema.safeParse(value).error);
  expect(new Set(errors)).toEqual(new Set([undefined]));
  expect(schema.safeParse({}).success).toBe(false);
});

test.each(Object.entries(examplesOf(expenseRequest)))(
  'the stand-in takes the %s example',
  (_, { value }) => {
    expect(reasonToRefuse(expenseRequest.parse(value), demoCompany())).toBeNull();
  },
);
