import { strToU8, zipSync, type Zippable } from 'fflate';

export type ZipFiles = Record<string, string | Uint8Array>;

/** Zip timestamps are in local time, so this gives the same bytes in every time zone. */
const MODIFICATION_TIME = new Date(2024, 0, 1);

/** Compresses `files` in their order. An entry named `mimetype` is stored, as EPUB requires. */
export function buildZip(files: ZipFiles): Uint8Array {
  const entries: Zippable = {};
  for (const [path, content] of Object.entries(files)) {
    // Under Jest, an encoded string is an array of another realm, which fflate does not accept.
    const bytes = new Uint8Array(typeof content === 'string' ? strToU8(content) : content);
    entries[path] = [bytes, { level: path === 'mimetype' ? 0 : 4 }];
  }
  return zipSync(entries, { mtime: MODIFICATION_TIME });
}
