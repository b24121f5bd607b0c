import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';
import { parseConfig } from '../src/config.ts';

const REQUIRED_SETTINGS = {
  DATA_DIRECTORY: 'data',
  PUBLIC_URL: 'https://shelter.example/',
  ENCRYPTION_KEY: 'ab'.repeat(32),
};

it('treats an empty variable as unset', () => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, SMTP_URL: '', PORT: '' });

  expect(config).toMatchObject({ PORT: 3000, PUBLIC_URL: 'https://shelter.example' });
  expect(config.SMTP_URL).toBeUndefined();
});

it('names every required setting that is missing', () => {
  expect(() => parseConfig({})).toThrow(
    'Invalid configuration:\n  DATA_DIRECTORY: Required\n  PUBLIC_URL: Required\n  ENCRYPTION_KEY: Required',
  );
});

it.each([
  ['HOST', { HOST: '127.0.0.1:3000' }],
  ['PORT', { PORT: '70000' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'shelter.example' }],
  ['TRUSTED_PROXY_COUNT', { TRUSTED_PROXY_COUNT: 'true' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'verbose' }],
  ['SMS_GATEWAY_TOKEN', { SMS_GATEWAY_TOKEN: 'two words' }],
  ['ADOPT_A_PET_FTP_URL', { ADOPT_A_PET_FTP_URL: 'feeds.example' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://mail.example' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example:25', MAIL_FROM: 'no-reply@shelter.example' }],
  ['SMS_GATEWAY_URL', { SMS_GATEWAY_URL: 'https://user:password@sms.example' }],
  ['PETFINDER_FTP_URL', { PETFINDER_FTP_URL: 'https://feeds.example' }],
  ['BACKUP_RETENTION_DAYS', { BACKUP_RETENTION_DAYS: '0' }],
  ['BACKUP_TIME_UTC', { BACKUP_TIME_UTC: '3am' }],
])('names %s when it is invalid', (settingName, settings) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, ...settings })).toThrow(`${settingName}:`);
});

it('stops the production entry point with the name of a bad setting and no stack trace', () => {
  const result = spawnSync(process.execPath, ['--no-warnings', '--import', 'tsx', 'src/main.ts'], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...REQUIRED_SETTINGS, ENCRYPTION_KEY: 'short' },
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: 'Invalid configuration:\n  ENCRYPTION_KEY: Expected 64 hexadecimal characters\n',
  });
});
