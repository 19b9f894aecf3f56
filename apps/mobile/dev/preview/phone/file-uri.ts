import type { FileDatabase } from './file-database';

const objectUrls = new Map<string, string>();

/** Returns an object URL that an image can load, with `path` as its fragment. */
export async function getFileUri(files: FileDatabase, path: string): Promise<string> {
  const { content = new Blob(), modifiedAt = 0 } = (await files.findFile(path)) ?? {};
  const cacheKey = `${modifiedAt} ${path}`;
  const objectUrl = objectUrls.get(cacheKey) ?? URL.createObjectURL(content);
  objectUrls.set(cacheKey, objectUrl);
  return `${objectUrl}#${encodeURIComponent(path)}`;
}

/** Reverses `getFileUri`. The URI of a file outside the app's storage is already its path. */
export function getFilePath(uri: string): string {
  return uri.startsWith('blob:') ? decodeURIComponent(new URL(uri).hash.slice(1)) : uri;
}
