import { z } from 'zod';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** A scheme, a host, and optionally a port and a path: no credentials, query or fragment. */
const SERVER_URL_PATTERN = /^https?:\/\/[a-z\d]([a-z\d.-]*[a-z\d])?(:\d{1,5})?(\/[\w.~%/-]*)?$/;
const LOCAL_HTTP_PATTERN =
  /^http:\/\/(localhost|[a-z\d-]+\.local|(127\.\d+|10\.\d+|192\.168)\.\d+\.\d+)([:/]|$)/;
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE));

/** Accepts a code that was pasted with spaces or a hyphen. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);

function normalizeServerUrl(text: string): string {
  const url = text.includes('://') ? text : `https://${text}`;
  return url.replace(/^[^/]*\/\/[^/]*/, (origin) => origin.toLowerCase()).replace(/\/+$/, '');
}

/** Requires HTTPS. With `allowsLocalHttp`, a server on this machine or network may use HTTP. */
export function createServerUrlSchema({ allowsLocalHttp }: { allowsLocalHttp: boolean }) {
  return z
    .string()
    .trim()
    .overwrite(normalizeServerUrl)
    .regex(SERVER_URL_PATTERN, {
      error: 'Enter an address, such as https://sync.example.com.',
      abort: true,
    })
    .refine(
      (url) => url.startsWith('https://') || (allowsLocalHttp && LOCAL_HTTP_PATTERN.test(url)),
      'The address must start with https://, so that your records travel encrypted.',
    );
}
