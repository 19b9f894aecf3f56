import { fromBase64 } from '@exodus/bytes/base64.js';
import type { TimeSlicer } from '@tuckleaf/domain';

import type { DocumentStore } from '../package/document-store';
import { decodePercents } from '../zip/paths';
import type { EpubImage } from './images';

const HEADER_PATTERN = /^data:(image\/[\w.+-]+);base64,/i;
const LOCATOR_PATTERN = /^(.+)#(\d+)-(\d+)$/;

/**
 * Returns a function that maps each image URI of `source`, in document order, to its range as
 * `PATH#START-END`, or to `null` if it is not a base64 image. The range replaces the URI in a
 * segment, whose length is limited.
 */
export function createDataImageLocator(
  path: string,
  source: string,
): (uri: string) => string | null {
  let searchOffset = 0;

  return (uri) => {
    if (!HEADER_PATTERN.test(uri)) return null;
    const offset = source.indexOf(uri, searchOffset);
    // No range is searched twice, so the total time is linear in the length of `source`.
    searchOffset = offset === -1 ? source.length : offset + uri.length;
    return offset === -1 ? null : `${path}#${offset}-${searchOffset}`;
  };
}

/** Returns the image at `locator` (`PATH#START-END`), or `null` if there is no valid one. */
export async function readDataImage(
  documents: DocumentStore,
  locator: string,
  slicer: TimeSlicer,
): Promise<EpubImage | null> {
  const [, path = '', startOffset, endOffset] = LOCATOR_PATTERN.exec(locator) ?? [];
  if (!documents.zip.hasEntry(path)) return null;
  const source = await documents.readDocument(path, slicer);
  const uri = source.slice(Number(startOffset), Number(endOffset));
  const [header, mediaType] = HEADER_PATTERN.exec(uri) ?? [];
  if (!header || !mediaType) return null;
  const payload = decodePercents(uri.slice(header.length)).replace(/\s/g, '');
  try {
    return { bytes: fromBase64(payload), mediaType };
  } catch {
    return null;
  }
}
