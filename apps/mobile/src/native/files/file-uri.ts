const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

export function encodeFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** Returns the decoded last segment of a `file://` or `content://` URI. */
export function getLastSegment(uri: string): string {
  return decodeURIComponent(uri).split('/').filter(Boolean).at(-1) ?? '';
}
