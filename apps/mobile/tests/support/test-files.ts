import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../../packages/epub/fixtures');
const DEMO_DIRECTORY = path.resolve(__dirname, '../../dev/demo-stories');

/** The name of an EPUB fixture, an absolute path, or generated content. */
export type TestFile = string | { name: string; bytes: Uint8Array };

export const DEMO_STORIES = readdirSync(DEMO_DIRECTORY).map((name) =>
  path.join(DEMO_DIRECTORY, name),
);

export function readTestFile(file: TestFile): { name: string; buffer: Buffer } {
  return typeof file === 'string'
    ? { name: path.basename(file), buffer: readFileSync(path.resolve(FIXTURE_DIRECTORY, file)) }
    : { name: file.name, buffer: Buffer.from(file.bytes) };
}
