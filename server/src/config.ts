import path from 'node:path';
import { z } from 'zod';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'Expected 64 hexadecimal characters'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WEB_DIRECTORY: z.string().default(path.resolve(import.meta.dirname, '../../dist/web')),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.output<typeof environmentSchema>;

/** Throws an error that names every missing or malformed variable in `environment`. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
