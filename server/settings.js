import express from 'express';
import * as z from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const MAILBOX = /^(?:[^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/;
const OIDC_NAMES = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'];
const SECRET_NAMES = ['DATABASE_URL', 'SMTP_URL', 'OIDC_CLIENT_SECRET'];

export class SettingsError extends Error {}

function isOrigin(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, href, origin } = new URL(text);
  return /^https?:$/.test(protocol) && href === `${origin}/`;
}

function isTrustProxyValue(value) {
  try {
    express().set('trust proxy', value);
    return true;
  } catch (error) {
    if (error instanceof TypeError) return false;
    throw error;
  }
}

// Each description completes the sentence "<NAME> must be ...".
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(?:ql)?:\/\//)
    .describe('a URL such as postgres://user:password@host/hopword'),
  DATABASE_POOL_SIZE: z.coerce
    .number()
    .int()
    .min(2)
    .default(10)
    .describe('an integer of at least 2'),
  PUBLIC_URL: z
    .string()
    .refine(isOrigin)
    .transform((text) => new URL(text).origin)
    .describe('an http or https origin without a path, such as https://go.example.test'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('a URL such as smtp://127.0.0.1:2525'),
  MAIL_FROM: z.string().regex(MAILBOX).describe('an address such as Hopword <go@example.test>'),
  SIGNUP_DOMAINS: z
    .string()
    .toLowerCase()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(/^(?:\*|[a-z0-9-]+(?:\.[a-z0-9-]+)+)$/)).min(1))
    .describe('a comma-separated list of email domains, or *'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe('an integer from 0 to 65535'),
  OIDC_ISSUER: z
    .url({ protocol: /^https$/ })
    .optional()
    .describe('an https URL'),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  PASSWORDS_ENABLED: z.stringbool().default(true).describe('true or false'),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
    .refine(isTrustProxyValue)
    .default('loopback')
    .describe('a number of proxies, or a comma-separated list of their addresses or subnets'),
  APP_BUNDLE_ID: z
    .string()
    .regex(/^[a-z][a-z0-9-]*(?:\.[a-z0-9-]+)+$/i)
    .default('com.hopword.app')
    .describe('a reverse-domain identifier such as com.hopword.app'),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
});

function describeInvalidSetting(name, value) {
  const expectation = environmentSchema.shape[name].description;
  if (value === undefined) return `${name} is required and must be ${expectation}`;
  const suffix = SECRET_NAMES.includes(name) ? '' : `, received ${JSON.stringify(value)}`;
  return `${name} must be ${expectation}${suffix}`;
}

function readOidcSettings(values) {
  const missingNames = OIDC_NAMES.filter((name) => !values[name]);
  if (missingNames.length === 0) {
    return {
      issuer: values.OIDC_ISSUER,
      clientId: values.OIDC_CLIENT_ID,
      clientSecret: values.OIDC_CLIENT_SECRET,
    };
  }
  if (missingNames.length < OIDC_NAMES.length) {
    throw new SettingsError(`${missingNames[0]} is required when another OIDC_ variable is set`);
  }
  if (!values.PASSWORDS_ENABLED) {
    throw new SettingsError('OIDC_ISSUER is required when PASSWORDS_ENABLED is false');
  }
  return null;
}

/** Throws a SettingsError that names the first missing or invalid variable. Empty means unset. */
export function readSettings(env) {
  const input = Object.fromEntries(
    Object.keys(environmentSchema.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data: values, error } = environmentSchema.safeParse(input);
  if (error) {
    const [name] = error.issues[0].path;
    throw new SettingsError(describeInvalidSetting(name, input[name]));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    publicUrl: values.PUBLIC_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    signupDomains: values.SIGNUP_DOMAINS,
    host: values.HOST,
    port: values.PORT,
    oidc: readOidcSettings(values),
    passwordsEnabled: values.PASSWORDS_ENABLED,
    trustProxy: values.TRUST_PROXY,
    appBundleId: values.APP_BUNDLE_ID,
    logLevel: values.LOG_LEVEL,
  };
}
