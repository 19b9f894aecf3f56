import { expect, test } from 'vitest';

import {
  codeSchema,
  createServerUrlSchema,
  describeApiError,
  emailSchema,
  listStatsCharts,
} from '../../src/account';

const releaseSchema = createServerUrlSchema({ allowsLocalHttp: false });
const developmentSchema = createServerUrlSchema({ allowsLocalHttp: true });

test('an email address ignores case and surrounding spaces', () => {
  expect(emailSchema.parse(' Reader@Example.com ')).toBe('reader@example.com');
});

test.each(['123456', ' 123 456\n', '123-456', '１２３４５６'])(
  'the code %j is accepted',
  (text) => {
    expect(codeSchema.parse(text)).toBe('123456');
  },
);

test.each(['', '12345', '1234567', 'abcdef'])('the code %j is refused', (text) => {
  expect(codeSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Example.com:8443/Tuckleaf/ ', 'https://example.com:8443/Tuckleaf'],
])('the server address %j becomes %s', (text, expected) => {
  expect(releaseSchema.parse(text)).toBe(expected);
});

test.each([
  '',
  'two words',
  'ftp://example.com',
  'https://name:secret@example.com',
  'http://example.com',
  'http://localhost.example.com',
])('the server address %j is refused in every build', (text) => {
  expect(developmentSchema.safeParse(text).success).toBe(false);
});

test('only a development build accepts a local HTTP server', () => {
  expect(developmentSchema.safeParse('http://127.0.0.1:3000').success).toBe(true);
  expect(releaseSchema.safeParse('http://127.0.0.1:3000').success).toBe(false);
});

test('a rate limit says how long to wait', () => {
  const error = Object.assign(new Error(), {
    code: 'rate_limited',
    reply: { retryAfterSeconds: 61 },
  });

  expect(describeApiError(error)).toBe('Too many attempts. Try again in 2 min.');
});

test("a chart's text alternative states every value", () => {
  const days = [
    { date: '2027-01-04', minutes: 28 },
    { date: '2027-01-05', minutes: 0 },
  ];

  expect(listStatsCharts('week', { days, weeks: [] })).toMatchObject([
    { description: 'Minutes per day. Monday 4 January: 28 minutes. All remaining days: none.' },
  ]);
});
