import path from 'node:path';
import { z } from 'zod';
import type { BackupOptions } from './jobs/backup/create-backup.ts';

const ftpUrlSchema = z.url({
  protocol: /^ftps?$/,
  hostname: /./,
  error: 'Expected an ftp:// or ftps:// URL',
});

/** The settings that the command-line tools share with the server. */
const storageSchema = z.object({
  DATA_DIRECTORY: z.string(),
  BACKUP_DIRECTORY: z.string().optional(),
  BACKUP_RETENTION_DAYS: z.coerce.number().int().min(1).max(3650).default(30),
});

const environmentSchema = storageSchema
  .extend({
    HOST: z.union([z.ipv4(), z.ipv6()], 'Expected an IP address').optional(),
    PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'Expected 64 hexadecimal characters'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    WEB_DIRECTORY: z.string().default(path.resolve(import.meta.dirname, '../../dist/web')),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'Expected an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.email().optional(),
    SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMS_GATEWAY_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'Expected printable ASCII without spaces')
      .optional(),
    PETFINDER_FTP_URL: ftpUrlSchema.default('ftp://members.petfinder.com'),
    ADOPT_A_PET_FTP_URL: ftpUrlSchema.default('ftp://autoupload.adoptapet.com'),
    BACKUP_TIME_UTC: z.iso.time({ precision: -1, error: 'Expected HH:mm' }).default('08:00'),
  })
  .refine((config) => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Required with SMTP_URL',
  })
  // fetch refuses such a URL and quotes it, password included, in the error that the message log shows.
  .refine((config) => !/^https?:\/\/[^/]*@/i.test(config.SMS_GATEWAY_URL ?? ''), {
    path: ['SMS_GATEWAY_URL'],
    error: 'Must not contain credentials; use SMS_GATEWAY_TOKEN',
  });

export type Config = z.output<typeof environmentSchema>;
export type StorageConfig = z.output<typeof storageSchema>;

/** Throws an error that names every missing or malformed variable. An empty variable counts as unset. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseStorageConfig(environment: NodeJS.ProcessEnv): StorageConfig {
  return parseEnvironment(storageSchema, environment);
}

export function getBackupOptions(config: StorageConfig): BackupOptions {
  return {
    dataDirectory: config.DATA_DIRECTORY,
    backupDirectory: config.BACKUP_DIRECTORY ?? path.join(config.DATA_DIRECTORY, 'backups'),
    retentionDays: config.BACKUP_RETENTION_DAYS,
  };
}
