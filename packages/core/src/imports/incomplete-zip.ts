const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;

/** Whether `bytes` can be the start of a zip file whose end record has not been written yet. */
export function isIncompleteZip(bytes: Uint8Array): boolean {
  // A download can allocate its full size first, which leaves zeros in the unwritten part.
  const hasZipStart = bytes
    .subarray(0, LOCAL_HEADER_SIGNATURE.length)
    .every((byte, index) => byte === 0 || byte === LOCAL_HEADER_SIGNATURE[index]);
  if (!hasZipStart) return false;

  const lastOffset = bytes.length - END_RECORD_BYTES;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_BYTES);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (END_RECORD_SIGNATURE.every((byte, index) => bytes[offset + index] === byte)) return false;
  }
  return true;
}
