import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the release build into `outputDirectory`. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', outputDirectory], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
