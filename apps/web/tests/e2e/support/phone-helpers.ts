import { createRequire } from 'node:module';

// The phone's test helpers are CommonJS modules.
const requireHelper = createRequire(
  new URL('../../../../mobile/tests/e2e/support/', import.meta.url),
);

export const { AccountPage, EMAIL: PHONE_EMAIL } = requireHelper('./account-page.ts');
export const { PreviewApp } = requireHelper('./preview-app.ts');
export const { ReaderPage } = requireHelper('./reader-page.ts');
export const { default: servePreview } = requireHelper('./serve-preview.ts');
