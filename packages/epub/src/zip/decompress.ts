import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

import { EpubError } from '../errors';
import type { ZipEntry } from './central-directory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const RAW_DEFLATE_WINDOW_BITS = -15;
const CHUNK_BYTES = 32 * 1024;
/** zlib uses its fast loop only while the output has space for the longest match. */
const MAX_MATCH_BYTES = 258;

/** Each step is bounded by its output, so it is short at any compression ratio. */
function* inflateChunks({ name, size }: ZipEntry, data: Uint8Array): Generator<Uint8Array> {
  const stream = Object.assign(new ZStream(), { input: data, avail_in: data.length });
  let status = zlibInflateInit2(stream, RAW_DEFLATE_WINDOW_BITS);
  while (status === Z_OK) {
    const output = new Uint8Array(Math.min(CHUNK_BYTES, size + MAX_MATCH_BYTES));
    Object.assign(stream, { output, next_out: 0, avail_out: output.length });
    status = zlibInflate(stream, Z_NO_FLUSH);
    if (stream.next_out > 0) yield output.subarray(0, stream.next_out);
  }
  if (status !== Z_STREAM_END) {
    throw new EpubError('unreadable', `Inflating ${name} ended with zlib status ${status}`);
  }
}

/** Yields the content of `entry`, whose compressed form is `data`, in chunks. */
export function* decompressEntry(entry: ZipEntry, data: Uint8Array): Generator<Uint8Array> {
  const { name, compressionMethod } = entry;
  if (compressionMethod === STORED_METHOD || data.length === 0) {
    for (let offset = 0; offset < data.length; offset += CHUNK_BYTES) {
      yield data.subarray(offset, offset + CHUNK_BYTES);
    }
  } else if (compressionMethod === DEFLATE_METHOD) {
    yield* inflateChunks(entry, data);
  } else {
    throw new EpubError(
      'unreadable',
      `${name} has the unknown compressionMethod ${compressionMethod}`,
    );
  }
}
