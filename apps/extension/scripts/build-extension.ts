import { copyFile, cp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import react from '@vitejs/plugin-react';
import { build, type BuildEnvironmentOptions } from 'vite';

import { ICONS, MANIFESTS } from './manifest';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');
const resolveModule = createRequire(import.meta.url).resolve;

interface BuildOptions {
  /** Receives one subdirectory for each browser. */
  outputDirectory: string;
  /** With `null`, the popup asks for a server before sign-in. */
  defaultServerUrl: string | null;
}

export async function buildExtension({
  outputDirectory,
  defaultServerUrl,
}: BuildOptions): Promise<void> {
  const commonDirectory = path.join(outputDirectory, 'common');

  const bundleEntry = (
    entryPath: string,
    rolldownOptions: BuildEnvironmentOptions['rolldownOptions'] = {},
  ) => {
    const input = path.join(SOURCE_DIRECTORY, entryPath);
    return build({
      configFile: false,
      logLevel: 'warn',
      root: path.dirname(input),
      plugins: [react()],
      define: { DEFAULT_SERVER_URL: JSON.stringify(defaultServerUrl) },
      build: {
        outDir: commonDirectory,
        emptyOutDir: false,
        // The content security policy allows no data: URL.
        assetsInlineLimit: 0,
        modulePreload: false,
        license: { fileName: `licences/${path.dirname(entryPath)}.md` },
        rolldownOptions: { input, ...rolldownOptions },
      },
    });
  };

  await rm(outputDirectory, { recursive: true, force: true });
  await bundleEntry('popup/popup.html');
  // A content script cannot be a module, so each script is one file without imports.
  for (const name of ['background', 'content']) {
    await bundleEntry(`${name}/main.ts`, {
      output: { format: 'iife', entryFileNames: `${name}.js` },
    });
  }
  for (const fileName of Object.values(ICONS)) {
    await copyFile(
      resolveModule(`@tuckleaf/theme/assets/${fileName}`),
      path.join(commonDirectory, fileName),
    );
  }

  for (const [browserName, manifest] of Object.entries(MANIFESTS)) {
    const browserDirectory = path.join(outputDirectory, browserName);
    await cp(commonDirectory, browserDirectory, { recursive: true });
    await writeFile(
      path.join(browserDirectory, 'manifest.json'),
      JSON.stringify(manifest, null, 2),
    );
  }
  await rm(commonDirectory, { recursive: true });
}
