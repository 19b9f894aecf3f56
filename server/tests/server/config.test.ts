import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createStoreClients } from '../../src/billing/configure-stores';
import { parseConfig } from '../../src/config';

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/tuckleaf',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'sign-in@example.test',
};

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APP_STORE = {
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: privateKey
    .export({ type: 'pkcs8', format: 'pem' })
    .replaceAll('\n', '\\n'),
  APP_STORE_BUNDLE_ID: 'test.tuckleaf',
  APP_STORE_PRODUCT_IDS: 'monthly, yearly',
};

describe('parseConfig', () => {
  it.each([...Object.keys(REQUIRED), ...Object.keys(APP_STORE)])('names a missing %s', (name) => {
    expect(() => parseConfig({ ...REQUIRED, ...APP_STORE, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['TOKEN_SECRET', 's'.repeat(31)],
    ['SMTP_URL', 'mail.example.test'],
    ['PORT', '65536'],
    ['TRUSTED_PROXIES', 'all'],
    ['ALLOWED_ORIGINS', '*'],
    ['WEB_DIRECTORY', 'migrations'],
    ['APP_STORE_PRIVATE_KEY', 'not a key'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED, ...APP_STORE, [name]: value })).toThrow(name);
  });

  it('reduces each allowed URL to its origin', () => {
    const config = parseConfig({
      ...REQUIRED,
      ALLOWED_ORIGINS: 'https://a.example.test/, https://b.example.test',
    });
    expect(config.ALLOWED_ORIGINS).toEqual(['https://a.example.test', 'https://b.example.test']);
  });

  it('enables only the stores that have credentials', () => {
    const clients = createStoreClients(parseConfig({ ...REQUIRED, ...APP_STORE }));
    expect(clients).toEqual({ app_store: { findPurchase: expect.any(Function) } });
  });
});
