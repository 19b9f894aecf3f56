import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildDocument } from './build-document';

/** Replaces `outputDirectory` with the reader's assets, and returns the path of the page. */
export async function writeDocument(outputDirectory: string): Promise<string> {
  const { html, fonts } = await buildDocument();
  const pagePath = path.join(outputDirectory, 'index.html');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(path.join(outputDirectory, 'fonts'), { recursive: true });
  await writeFile(pagePath, html);
  for (const [url, bytes] of fonts) await writeFile(path.join(outputDirectory, url), bytes);
  return pagePath;
}
