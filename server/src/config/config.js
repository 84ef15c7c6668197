import path from 'node:path';

import { emailSchema } from '@rondalog/domain/auth.js';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

import { LOG_LEVELS } from '../logging/logger.js';
import { parseSettings } from '../validation.js';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;
const MIN_SECRET_LENGTH = 32;
const DEFAULT_RATE_LIMIT_PER_MINUTE = 3000;

function createUrlSchema(protocols) {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return z
    .string()
    .trim()
    .refine(
      (url) => prefixes.some((prefix) => url.startsWith(prefix)) && URL.canParse(url),
      `must be a URL that starts with ${prefixes.join(' or ')}, with reserved characters percent-encoded`,
    );
}

/** Returns `url` in ASCII, without credentials, query, fragment or trailing slash. */
function toBaseUrl(url) {
  const { origin, pathname } = new URL(url);
  return origin + pathname.replace(/\/+$/, '');
}

function isMailbox(text) {
  const mailboxes = parseAddresses(text);
  return mailboxes.length === 1 && emailSchema.safeParse(mailboxes[0].address).success;
}

export const portSchema = z.coerce
  .number(`must be an integer from 1 to ${MAX_PORT}`)
  .int()
  .min(1)
  .max(MAX_PORT);

export const databaseUrlSchema = createUrlSchema(['postgres', 'postgresql']);

/** Returns the schema of a comma-separated list whose entries match `entrySchema`. */
function createListSchema(entrySchema, message) {
  return z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((entries) => entries.every((entry) => entrySchema.safeParse(entry).success), message);
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustedProxiesSchema = createListSchema(
  proxyAddressSchema,
  'must be IP addresses or CIDR ranges, separated by commas',
);

const iosAppIdSchema = z
  .string()
  .trim()
  .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the Apple team id, a dot and the bundle id');

const packageNameSchema = z
  .string()
  .trim()
  .regex(/^\w+(\.\w+)+$/, 'must be a package name such as com.example.rondalog');

const fingerprintsSchema = createListSchema(
  z.string().regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/),
  'must be SHA-256 fingerprints as keytool prints them (14:6D:E9:…), separated by commas',
);

const databaseConfigSchema = z.object({ DATABASE_URL: databaseUrlSchema });

const serverConfigSchema = databaseConfigSchema.extend({
  JWT_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  MAIL_FROM: z.string().trim().refine(isMailbox, 'must be one address, alone or as Name <address>'),
  MEDIA_DIRECTORY: z
    .string()
    .trim()
    .overwrite((directory) => path.resolve(directory)),
  PUBLIC_URL: createUrlSchema(['https', 'http']).transform(toBaseUrl),
  PASSKEY_ORIGIN: createUrlSchema(['https', 'http']).optional(),
  IOS_APP_ID: iosAppIdSchema.optional(),
  ANDROID_PACKAGE_NAME: packageNameSchema.optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintsSchema.optional(),
  PORT: portSchema.default(DEFAULT_PORT),
  HOST: z.string().trim().optional(),
  TRUSTED_PROXIES: trustedProxiesSchema.default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a positive integer, or 0 for no limit')
    .int()
    .min(0)
    .default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of: ${LOG_LEVELS.join(', ')}`).default('info'),
  LOG_FORMAT: z.enum(['json', 'text'], 'must be json or text').default('json'),
});

/** Returns the variables of `environment` that `schema` declares. A blank variable is unset. */
export function parseEnvironment(schema, environment) {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  return parseSettings(schema, Object.fromEntries(entries));
}

export function parseServerConfig(environment) {
  return parseEnvironment(serverConfigSchema, environment);
}

/** Returns DATABASE_URL, which is the only setting that the commands need. */
export function parseDatabaseUrl(environment) {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
