import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { buildExtension } from '../../../scripts/build-extension';
import { MANIFESTS } from '../../../scripts/manifest';

const INJECTED_SCRIPTS = ['manual-clock.js', 'prerendering.js'];

async function copyWithManualClock(sourceDirectory: string, targetDirectory: string) {
  const manifest = structuredClone(MANIFESTS.chrome);
  manifest.content_scripts[0].js.unshift(...INJECTED_SCRIPTS);
  await fs.cp(sourceDirectory, targetDirectory, { recursive: true });
  for (const fileName of INJECTED_SCRIPTS) {
    await fs.cp(path.join(import.meta.dirname, fileName), path.join(targetDirectory, fileName));
  }
  await fs.writeFile(path.join(targetDirectory, 'manifest.json'), JSON.stringify(manifest));
}

/** Makes the release builds in a temporary directory. */
export default async function buildProducts() {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tuckleaf-extension-'));
  process.env.EXTENSION_DIRECTORY = path.join(outputDirectory, 'chrome');
  process.env.MANUAL_CLOCK_DIRECTORY = path.join(outputDirectory, 'manual-clock');

  await buildExtension({ outputDirectory, defaultServerUrl: null });
  await copyWithManualClock(process.env.EXTENSION_DIRECTORY, process.env.MANUAL_CLOCK_DIRECTORY);
  return () => fs.rm(outputDirectory, { recursive: true });
}
