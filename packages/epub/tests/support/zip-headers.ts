import { CENTRAL_HEADER, createView } from '../../src/zip/central-directory';

/** Overwrites a 32-bit `field` in the central directory header of the entry at `path`. */
export function setHeaderField(bytes, path, field, value) {
  const headerOffset = Buffer.from(bytes).lastIndexOf(path) - CENTRAL_HEADER.length;
  createView(bytes).setUint32(headerOffset + CENTRAL_HEADER[field], value, true);
  return bytes;
}
