import { writeFileSync } from 'node:fs';

import { OPENAPI_FILE, openApiDocument } from './openapi';

writeFileSync(OPENAPI_FILE, `${JSON.stringify(openApiDocument(), null, 2)}\n`);
