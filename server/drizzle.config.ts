import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/**/*.tables.ts',
  out: './migrations',
  casing: 'snake_case',
});
