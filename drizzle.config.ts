import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: ['./db/schema.ts', './db/list-schema.ts'],
  out: './db/migrations',
});
