import { EpubError } from '../errors';
import { assertWithinLimit, MAX_ENTRY_COUNT } from '../limits';

/** What the central directory declares about an entry. None of it can be trusted. */
export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** The CRC-32 of the content, as a signed integer. */
  checksum: number;
  compressedSize: number;
  size: number;
  localHeaderOffset: number;
}

/** The signature, fixed length and field offsets of each record, from PKWARE's APPNOTE. */
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  compressionMethod: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directoryOffset: 16,
};
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { entryCount: 32, directoryOffset: 48 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const SIGNATURE_LENGTH = 4;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_LENGTH = 0xffff;

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecord(view: DataView): number | null {
  const lastOffset = view.byteLength - END_RECORD.length;
  for (
    let offset = lastOffset;
    offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
    offset -= 1
  ) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  return null;
}

/** Whether `bytes` can be the start of a zip file whose end record has not been written yet. */
export function isIncompleteZip(bytes: Uint8Array): boolean {
  const getSignatureByte = (index: number) => (LOCAL_HEADER.signature >>> (8 * index)) & 0xff;
  // A download can allocate its full size first, which leaves zeros in the unwritten part.
  const hasZipStart = bytes
    .subarray(0, SIGNATURE_LENGTH)
    .every((byte, index) => byte === 0 || byte === getSignatureByte(index));
  return hasZipStart && findEndRecord(createView(bytes)) === null;
}

function locateDirectory(view: DataView): { entryCount: number; directoryOffset: number } {
  const endOffset = findEndRecord(view);
  if (endOffset === null) {
    throw new EpubError('unreadable', 'The file has no zip end of central directory record');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: view.getUint16(endOffset + END_RECORD.entryCount, true),
      directoryOffset: view.getUint32(endOffset + END_RECORD.directoryOffset, true),
    };
  }
  const recordOffset = readUint64(view, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  return {
    entryCount: readUint64(view, recordOffset + ZIP64_END_RECORD.entryCount),
    directoryOffset: readUint64(view, recordOffset + ZIP64_END_RECORD.directoryOffset),
  };
}

/** Replaces the fields of `entry` whose values are in a ZIP64 extra field. */
function applyZip64Fields(
  entry: ZipEntry,
  view: DataView,
  startOffset: number,
  length: number,
): void {
  for (let offset = startOffset; offset + 4 <= startOffset + length;) {
    const fieldId = view.getUint16(offset, true);
    let valueOffset = offset + 4;
    offset = valueOffset + view.getUint16(offset + 2, true);
    if (fieldId !== ZIP64_EXTRA_FIELD_ID) continue;
    for (const field of ['size', 'compressedSize', 'localHeaderOffset'] as const) {
      if (entry[field] !== ZIP64_PLACEHOLDER) continue;
      entry[field] = readUint64(view, valueOffset);
      valueOffset += 8;
    }
  }
}

/**
 * Lists the entries without reading their data. JSZip cannot do this: it hides the declared sizes,
 * and it visits every byte of the file in one synchronous loop.
 */
export function* readCentralDirectory(bytes: Uint8Array): Generator<ZipEntry> {
  const view = createView(bytes);
  const { entryCount, directoryOffset } = locateDirectory(view);
  assertWithinLimit('The declared entry count', entryCount, MAX_ENTRY_COUNT);
  const nameDecoder = new TextDecoder();

  for (let offset = directoryOffset; view.getUint32(offset, true) === CENTRAL_HEADER.signature;) {
    const nameOffset = offset + CENTRAL_HEADER.length;
    const extraOffset = nameOffset + view.getUint16(offset + CENTRAL_HEADER.nameLength, true);
    const extraLength = view.getUint16(offset + CENTRAL_HEADER.extraLength, true);
    const entry: ZipEntry = {
      name: nameDecoder.decode(bytes.subarray(nameOffset, extraOffset)),
      isEncrypted: (view.getUint16(offset + CENTRAL_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + CENTRAL_HEADER.compressionMethod, true),
      checksum: view.getInt32(offset + CENTRAL_HEADER.checksum, true),
      compressedSize: view.getUint32(offset + CENTRAL_HEADER.compressedSize, true),
      size: view.getUint32(offset + CENTRAL_HEADER.size, true),
      localHeaderOffset: view.getUint32(offset + CENTRAL_HEADER.localHeaderOffset, true),
    };
    applyZip64Fields(entry, view, extraOffset, extraLength);
    yield entry;
    offset =
      extraOffset + extraLength + view.getUint16(offset + CENTRAL_HEADER.commentLength, true);
  }
}

/** Returns a view of the compressed data of `entry`. */
export function getEntryData(bytes: Uint8Array, entry: ZipEntry): Uint8Array {
  const view = createView(bytes);
  const { localHeaderOffset } = entry;
  if (view.getUint32(localHeaderOffset, true) !== LOCAL_HEADER.signature) {
    throw new EpubError('unreadable', `Zip entry ${entry.name} has no local header`);
  }
  const dataOffset =
    localHeaderOffset +
    LOCAL_HEADER.length +
    view.getUint16(localHeaderOffset + LOCAL_HEADER.nameLength, true) +
    view.getUint16(localHeaderOffset + LOCAL_HEADER.extraLength, true);
  return bytes.subarray(dataOffset, dataOffset + entry.compressedSize);
}
