import { customType } from 'drizzle-orm/sqlite-core';
import type * as z from 'zod';

import { logFault } from '@/libs/log';

type JsonColumn<Value> = ReturnType<ReturnType<typeof customType<{ data: Value }>>>;

/** JSON that another release may have written. The schema must make a whole value of `{}`. */
export function storedJson<Value>(name: string, schema: z.ZodType<Value>): JsonColumn<Value> {
  return customType<{ data: Value }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver(text) {
      try {
        return schema.parse(JSON.parse(String(text)));
      } catch (error) {
        logFault(`database.${name}`, error);
        return schema.parse({});
      }
    },
  })(name);
}
