const FILE_SCHEME = 'file://';

export function encodeFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** Returns the decoded last segment of a `file://` or `content://` URI. */
export function getLastSegment(uri: string): string {
  // Another app can build a `content://` URI from a name without escaping its `%`.
  const escapedUri = uri.replace(/%(?![\da-f]{2})/gi, '%25');
  return decodeURIComponent(escapedUri).split('/').filter(Boolean).at(-1) ?? '';
}
