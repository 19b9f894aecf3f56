import { appendFile, exists, read, readDir, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { FileError, type StoredEntry } from '@tuckleaf/core';

/**
 * Binary data crosses to native code as base64, which is converted on the JavaScript thread. Each
 * chunk is a native round trip, so other work runs between chunks.
 */
export const CHUNK_BYTES = 192 * 1024;

export async function getFileSize(path: string): Promise<number | null> {
  return (await exists(path)) ? (await stat(path)).size : null;
}

export async function listDirectory(path: string): Promise<StoredEntry[]> {
  const entries = await readDir(path);
  return entries.map((entry) => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    size: entry.size,
    modifiedAt: entry.mtime?.getTime() ?? 0,
  }));
}

export async function readFileBytes(path: string): Promise<Uint8Array> {
  const { size } = await stat(path);
  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size;) {
    const length = Math.min(CHUNK_BYTES, size - offset);
    const chunk = fromBase64(await read(path, length, offset, 'base64'));
    if (chunk.length === 0) {
      throw new FileError('inputOutput', `${path} ended at byte ${offset} of ${size}`);
    }
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function appendFileBytes(path: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await appendFile(path, toBase64(bytes.subarray(offset, offset + CHUNK_BYTES)), 'base64');
  }
}
