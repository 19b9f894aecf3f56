import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

const configFile = path.resolve(__dirname, '../../../dev/preview/vite.config.mts');

/** Builds the preview into a temporary directory, and serves it on a free port for this run. */
export default async function servePreview() {
  const { build, preview } = await import('vite');
  const outDir = await fs.mkdtemp(path.join(os.tmpdir(), 'tuckleaf-preview-'));
  const config = { configFile, logLevel: 'error' as const, build: { outDir } };

  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await fs.rm(outDir, { recursive: true });
  };
}
