import type { TimeSlicer } from '@tuckleaf/domain';
import JSZip from 'jszip';
import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

import { EpubError } from '../errors';
import {
  CENTRAL_HEADER,
  createView,
  END_RECORD,
  LOCAL_HEADER,
  type ZipEntry,
} from './central-directory';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Receives the next part of an entry's content. If it throws, decompression stops. */
export type ChunkConsumer = (chunk: Uint8Array) => void;

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const RAW_DEFLATE_WINDOW_BITS = -15;
const CHUNK_BYTES = 32 * 1024;
/**
 * `JSZip.loadAsync` visits every byte of its input in one synchronous loop, which takes 50 ms or
 * more per megabyte without a JIT compiler. So it receives one entry at a time, up to this size. A
 * larger entry goes directly to pako, the inflater that JSZip uses.
 */
const MAX_JSZIP_ENTRY_BYTES = 128 * 1024;

/** Returns a zip whose only entry has the compressed `data` and a name of one byte. */
function buildSingleEntryZip(data: Uint8Array, size: number): Uint8Array {
  const dataOffset = LOCAL_HEADER.length + 1;
  const directoryOffset = dataOffset + data.length;
  const endOffset = directoryOffset + CENTRAL_HEADER.length + 1;
  const bytes = new Uint8Array(endOffset + END_RECORD.length);
  const view = createView(bytes);

  view.setUint32(0, LOCAL_HEADER.signature, true);
  view.setUint16(LOCAL_HEADER.nameLength, 1, true);
  bytes.set(data, dataOffset);
  view.setUint32(directoryOffset, CENTRAL_HEADER.signature, true);
  view.setUint16(directoryOffset + CENTRAL_HEADER.compressionMethod, DEFLATE_METHOD, true);
  view.setUint32(directoryOffset + CENTRAL_HEADER.compressedSize, data.length, true);
  view.setUint32(directoryOffset + CENTRAL_HEADER.size, size, true);
  view.setUint16(directoryOffset + CENTRAL_HEADER.nameLength, 1, true);
  view.setUint32(endOffset, END_RECORD.signature, true);
  view.setUint16(endOffset + END_RECORD.entryCount, 1, true);
  view.setUint32(endOffset + END_RECORD.directorySize, endOffset - directoryOffset, true);
  view.setUint32(endOffset + END_RECORD.directoryOffset, directoryOffset, true);
  return bytes;
}

async function inflateSmallEntry(
  data: Uint8Array,
  size: number,
  consumeChunk: ChunkConsumer,
  slicer: TimeSlicer,
): Promise<void> {
  const zip = await JSZip.loadAsync(buildSingleEntryZip(data, size));
  for (const file of Object.values(zip.files)) {
    const stream = file.internalStream('uint8array');
    await new Promise<void>((resolve, reject) => {
      // The stream stays paused until the chunks that it has emitted are consumed, in order.
      let consumed = Promise.resolve();
      let pendingChunkCount = 0;
      stream.on('data', (chunk) => {
        stream.pause();
        pendingChunkCount += 1;
        consumed = consumed.then(async () => {
          await slicer.yieldIfExpired();
          consumeChunk(chunk);
          pendingChunkCount -= 1;
          if (pendingChunkCount === 0) stream.resume();
        });
        consumed.catch(reject);
      });
      stream.on('end', () => {
        resolve(consumed);
      });
      stream.on('error', (error) => {
        resolve(consumed.then(() => Promise.reject(error)));
      });
      stream.resume();
    });
  }
}

async function inflateLargeEntry(
  data: Uint8Array,
  consumeChunk: ChunkConsumer,
  slicer: TimeSlicer,
): Promise<void> {
  const stream = Object.assign(new ZStream(), { input: data, avail_in: data.length });
  let status = zlibInflateInit2(stream, RAW_DEFLATE_WINDOW_BITS);
  while (status === Z_OK) {
    const output = new Uint8Array(CHUNK_BYTES);
    Object.assign(stream, { output, next_out: 0, avail_out: output.length });
    status = zlibInflate(stream, Z_NO_FLUSH);
    consumeChunk(output.subarray(0, stream.next_out));
    await slicer.yieldIfExpired();
  }
  if (status !== Z_STREAM_END)
    throw new EpubError('unreadable', `Inflate ended with status ${status}`);
}

/** Passes the content of `entry`, whose compressed form is `data`, to `consumeChunk` in slices. */
export async function decompressEntry(
  entry: ZipEntry,
  data: Uint8Array,
  consumeChunk: ChunkConsumer,
  slicer: TimeSlicer,
): Promise<void> {
  const { name, compressionMethod, size } = entry;
  if (compressionMethod === STORED_METHOD || data.length === 0) {
    for (let offset = 0; offset < data.length; offset += CHUNK_BYTES) {
      consumeChunk(data.subarray(offset, offset + CHUNK_BYTES));
      await slicer.yieldIfExpired();
    }
  } else if (compressionMethod !== DEFLATE_METHOD) {
    throw new EpubError(
      'unreadable',
      `Zip entry ${name} has compressionMethod ${compressionMethod}`,
    );
  } else if (Math.max(size, data.length) <= MAX_JSZIP_ENTRY_BYTES) {
    await inflateSmallEntry(data, size, consumeChunk, slicer);
  } else {
    await inflateLargeEntry(data, consumeChunk, slicer);
  }
}
