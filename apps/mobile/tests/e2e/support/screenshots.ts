import type { PreviewApp } from './preview-app';

const PHONE = { width: 390, height: 844 };
const DEFAULT_VARIANT = { colorScheme: 'light', fontScale: 1, viewport: PHONE } as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, fontScale: 2 },
  { ...DEFAULT_VARIANT, viewport: { width: 320, height: 568 } },
] as const;

async function applyVariant(app: PreviewApp, variant: (typeof VARIANTS)[number]) {
  await app.page.emulateMedia({ colorScheme: variant.colorScheme });
  await app.page.setViewportSize(variant.viewport);
  await app.setSystem({ fontScale: variant.fontScale });
  await app.waitForStableScreen();
}

/** Saves one picture of the current screen in light, dark, 200% text and 320 points wide. */
export async function captureVariants(app: PreviewApp, outputPath: string) {
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(app, variant);
    const screenshot = await app.page.screenshot();
    images.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
  }
  await applyVariant(app, DEFAULT_VARIANT);

  const sheet = await app.page.context().newPage();
  await sheet.setContent(
    `<body style="display: flex; align-items: start; gap: 12px; margin: 0; background: gray">${images.join('')}`,
  );
  await sheet.screenshot({ path: outputPath, fullPage: true });
  await sheet.close();
}
