import type { TimeSlicer } from '@tuckleaf/domain';

import type { ZipReader } from '../zip/zip-reader';

export interface EpubImage {
  bytes: Uint8Array;
  mediaType: string;
}

const MEDIA_TYPES_BY_EXTENSION = new Map([
  ['avif', 'image/avif'],
  ['bmp', 'image/bmp'],
  ['gif', 'image/gif'],
  ['jfif', 'image/jpeg'],
  ['jpe', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['svg', 'image/svg+xml'],
  ['webp', 'image/webp'],
]);

const NON_IMAGE_PATH_PATTERN = /\.(?:x?html?|xml|opf|ncx|css|js)$/i;
/** Calibre names an image after its URL, which may have no extension. Browsers detect the format. */
const DEFAULT_MEDIA_TYPE = 'image/jpeg';

/** Returns the media type to display the zip entry at `path` with, or `null` if it is no image. */
export function getImageMediaType(path: string): string | null {
  if (NON_IMAGE_PATH_PATTERN.test(path)) return null;
  const extension = path.slice(path.lastIndexOf('.') + 1).toLowerCase();
  return MEDIA_TYPES_BY_EXTENSION.get(extension) ?? DEFAULT_MEDIA_TYPE;
}

/** Returns the image in the zip entry at `path`, or `null` if that is no image. */
export async function readImageEntry(
  zip: ZipReader,
  path: string,
  slicer: TimeSlicer,
): Promise<EpubImage | null> {
  const mediaType = getImageMediaType(path);
  return mediaType === null ? null : { bytes: await zip.readBytes(path, slicer), mediaType };
}
