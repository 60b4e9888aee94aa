import { readFileSync } from 'node:fs';

import { createApi, createState } from '@/stand-in/api';
import { scratchFolder } from '@/test-kit/disk-folder';

import { OPENAPI_FILE, openApiDocument } from '../openapi';

const committed = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

test('the document is in step with the schemas (npm run docs:openapi rewrites it)', () => {
  expect(committed).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});

test('it lists exactly the calls that the stand-in serves', () => {
  const call = (method, path) => `${method.toUpperCase()} ${path.replace(/:\w+|\{\w+\}/g, '*')}`;
  const served = createApi(createState(scratchFolder())).routes.map(({ method, path }) =>
    call(method, path),
  );
  const listed = Object.entries(committed.paths).map(([path, item]) =>
    call(Object.keys(item)[0], path),
  );
  expect(new Set(listed)).toEqual(new Set(served));
});
