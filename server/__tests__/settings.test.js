import { expect, it } from 'vitest';
import { readSettings } from '../settings.js';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://hopword@db.example.test/hopword',
  PUBLIC_URL: 'https://go.example.test',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'go@example.test',
  SIGNUP_DOMAINS: '*',
};

it('has a default for every other setting, also when it is empty', () => {
  expect(readSettings({ ...REQUIRED_ENV, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databasePoolSize: 10,
    oidc: null,
    passwordsEnabled: true,
    trustProxy: 'loopback',
    appBundleId: 'com.hopword.app',
    logLevel: 'info',
  });
});

it.each([
  [{ PUBLIC_URL: 'HTTPS://Go.example.test:443/' }, { publicUrl: 'https://go.example.test' }],
  [
    { SIGNUP_DOMAINS: 'Example.test, eu.example.test,' },
    { signupDomains: ['example.test', 'eu.example.test'] },
  ],
  [{ MAIL_FROM: 'Hopword <go@example.test>' }, { mailFrom: 'Hopword <go@example.test>' }],
  [{ MAIL_FROM: 'hopword@localhost' }, { mailFrom: 'hopword@localhost' }],
  [{ TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ TRUST_PROXY: 'loopback, 10.0.0.0/8' }, { trustProxy: 'loopback, 10.0.0.0/8' }],
])('reads %j', (env, expectedSettings) => {
  expect(readSettings({ ...REQUIRED_ENV, ...env })).toMatchObject(expectedSettings);
});

it.each(Object.keys(REQUIRED_ENV))('names a missing %s', (name) => {
  expect(() => readSettings({ ...REQUIRED_ENV, [name]: undefined })).toThrow(
    new RegExp(`^${name} is required and must be an? `),
  );
});

it.each([
  ['PORT', 'abc'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'go.example.test'],
  ['PUBLIC_URL', 'https://example.test/go'],
  ['MAIL_FROM', 'Hopword'],
  ['SIGNUP_DOMAINS', '@example.test'],
  ['OIDC_ISSUER', 'http://idp.example.test'],
  ['PASSWORDS_ENABLED', 'sometimes'],
  ['TRUST_PROXY', 'true'],
  ['APP_BUNDLE_ID', 'app'],
  ['LOG_LEVEL', 'loud'],
  ['DATABASE_POOL_SIZE', '0'],
])('names %s and its invalid value %j', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_ENV, [name]: value })).toThrow(
    new RegExp(`^${name} must be (?!undefined).+, received "${value}"$`),
  );
});

it('does not repeat an invalid value that may hold a password', () => {
  expect(() =>
    readSettings({ ...REQUIRED_ENV, SMTP_URL: 'user:secret@mail.example.test' }),
  ).toThrow(/^SMTP_URL must be (?!.*secret)/);
});

it('requires all of the OIDC variables once one is set', () => {
  const env = {
    ...REQUIRED_ENV,
    OIDC_ISSUER: 'https://idp.example.test',
    OIDC_CLIENT_ID: 'hopword',
  };

  expect(() => readSettings(env)).toThrow(/^OIDC_CLIENT_SECRET is required/);
});

it('refuses settings with which nobody could sign in', () => {
  expect(() => readSettings({ ...REQUIRED_ENV, PASSWORDS_ENABLED: 'false' })).toThrow(
    'OIDC_ISSUER is required when PASSWORDS_ENABLED is false',
  );
});
