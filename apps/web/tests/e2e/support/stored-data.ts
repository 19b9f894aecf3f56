import type { Page } from '@playwright/test';

/** Returns, as text, every byte of the origin's files, `localStorage` and IndexedDB. */
export async function readStoredText(page: Page): Promise<string> {
  const fileText = await page.evaluate(async () => {
    const entries = [await navigator.storage.getDirectory()];
    let text = '';
    for (const entry of entries) {
      if (entry.kind === 'file') text += await (await entry.getFile()).text();
      else for await (const child of entry.values()) entries.push(child);
    }
    return text.replace(/[^ -~]+/g, ' ');
  });
  return fileText + JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
