import path from 'node:path';

import { emailSchema } from '@rondalog/domain/auth.js';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

import { parseSettings } from '../validation.js';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;
const MIN_SECRET_LENGTH = 32;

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
  PUBLIC_URL: createUrlSchema(['https', 'http']),
  PORT: portSchema.default(DEFAULT_PORT),
  HOST: z.string().trim().optional(),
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
