import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const ListSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const PrivateKeySchema = z.string().transform((pem, context) => {
  try {
    // Service account files, and many secret stores, write line feeds as `\n`.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected a private key in PEM format');
    return z.NEVER;
  }
});

export const DatabaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
});

const ServerConfigSchema = DatabaseConfigSchema.extend({
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  ACCOUNT_RECORD_LIMIT: z.coerce.number().int().min(1).optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: ListSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  ).optional(),
  ALLOWED_ORIGINS: ListSchema.pipe(
    z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)),
  ).optional(),
  WEB_DIRECTORY: z
    .string()
    .refine((directory) => existsSync(join(directory, 'index.html')), {
      error: 'Expected a directory that contains index.html',
    })
    .optional(),
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),
});

const AppStoreConfigSchema = z.object({
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: PrivateKeySchema,
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_PRODUCT_IDS: ListSchema,
});

const GooglePlayConfigSchema = z.object({
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: PrivateKeySchema,
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_PRODUCT_IDS: ListSchema,
});

type Environment = Record<string, string | undefined>;
export type Config = ReturnType<typeof parseConfig>;

/** An empty variable counts as unset. The error names variables and never their values. */
export function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Requires all the variables of `schema` once any of them is set. */
function parseOptionalGroup<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseVariables(schema, environment) : undefined;
}

export function parseConfig(environment: Environment) {
  return {
    ...parseVariables(ServerConfigSchema, environment),
    appStore: parseOptionalGroup(AppStoreConfigSchema, environment),
    googlePlay: parseOptionalGroup(GooglePlayConfigSchema, environment),
  };
}
