import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const WORKSPACE_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');

const DEVELOPMENT_SOURCE =
  /^(apps|packages)\/[^/]+\/(dev|tests)\/|node_modules\/react-(native-web|dom)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds: Hermes compiles to bytecode, so minifying gains nothing.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
}

function assertReleaseSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentSources = sources
    .map((source) => path.relative(WORKSPACE_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermesc = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertReleaseSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${platform}.hbc: ${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}
