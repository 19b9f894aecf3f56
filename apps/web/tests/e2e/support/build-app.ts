import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { buildWebApp } from '../../../dev/build-web-app';

/** Builds the release into a temporary directory, which each test's server serves. */
export default async function buildApp() {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tuckleaf-web-'));
  await buildWebApp(outputDirectory);
  process.env.WEB_DIRECTORY = outputDirectory;
  return () => fs.rm(outputDirectory, { recursive: true });
}
