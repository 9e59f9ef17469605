import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings, serverSettingsSchema } from '@server/config';

const REQUIRED_SETTINGS = {
  DATABASE_PATH: 'data/server.sqlite',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
};

const readServerSettings = (overrides = {}) =>
  readSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
const readExampleFile = () => parseEnv(readFileSync('.env.example', 'utf8'));

it('applies the defaults', () => {
  expect(readServerSettings()).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    RATE_LIMIT_PER_MINUTE: 1200,
    TRUSTED_PROXIES: [],
  });
});

it('treats a blank value as unset', () => {
  expect(readServerSettings({ PORT: ' ' }).PORT).toBe(8787);
});

it('reads a list of trusted proxies', () => {
  const settings = readServerSettings({ TRUSTED_PROXIES: '127.0.0.1, ::1,10.0.0.0/8' });

  expect(settings.TRUSTED_PROXIES).toEqual(['127.0.0.1', '::1', '10.0.0.0/8']);
});

it('accepts a sender with a display name', () => {
  const settings = readServerSettings({ MAIL_FROM: 'あさよみ <no-reply@example.com>' });

  expect(settings.MAIL_FROM).toBe('あさよみ <no-reply@example.com>');
});

it('names every missing setting', () => {
  expect(() => readSettings(serverSettingsSchema, {})).toThrow(
    /DATABASE_PATH .*\nSMTP_URL .*\nMAIL_FROM /,
  );
});

it.each([
  ['HOST', 'http://localhost'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'no-reply'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ['TRUSTED_PROXIES', 'true'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readServerSettings({ [name]: value })).toThrow(`${name} must be`);
});

it('keeps the SMTP password out of the error', () => {
  expect(() => readServerSettings({ SMTP_URL: 'smpt://user:secret@mail.example.com' })).toThrow(
    new Error('SMTP_URL must be an smtp:// or smtps:// URL'),
  );
});

it('finds a valid value for every setting in .env.example', () => {
  const settings = readSettings(serverSettingsSchema, readExampleFile());

  expect(Object.keys(readExampleFile()).sort()).toEqual(Object.keys(settings).sort());
});
