import type { TimeSlicer } from '@tuckleaf/domain';
import CRC32 from 'crc-32';

import { EpubError } from '../errors';
import {
  assertWithinLimit,
  MAX_ENTRY_COUNT,
  MAX_FILE_BYTES,
  MAX_MARKUP_BYTES,
  MAX_UNPACKED_BYTES,
} from '../limits';
import { getEntryData, readCentralDirectory, type ZipEntry } from './central-directory';
import { decompressEntry } from './decompress';
import {
  decodePercents,
  foldPath,
  getDirectory,
  normalizePath,
  splitFragment,
  type Reference,
} from './paths';
import { getDeclaredEncoding } from './text-encoding';

type ChunkConsumer = (chunk: Uint8Array) => void;

const MARKUP_PATH_PATTERN = /\.(?:x?html?|xml|opf|ncx)$/i;
/** Directories, and the resource forks that macOS adds. */
const IGNORED_NAME_PATTERN = /[/\\]$|(?:^|\/)(?:__MACOSX\/|\._)/;

/** Reads the entries of a zip whose declared sizes are within the limits. */
export class ZipReader {
  private pathsByFoldedPath: Map<string, string> | null = null;

  private constructor(
    private readonly bytes: Uint8Array,
    private readonly entriesByPath: ReadonlyMap<string, ZipEntry>,
  ) {}

  static async open(bytes: Uint8Array, slicer: TimeSlicer): Promise<ZipReader> {
    assertWithinLimit('The file size', bytes.length, MAX_FILE_BYTES);
    const entriesByPath = new Map<string, ZipEntry>();
    let entryCount = 0;
    let unpackedBytes = 0;

    for (const entry of readCentralDirectory(bytes)) {
      entryCount += 1;
      unpackedBytes += entry.size;
      assertWithinLimit('The entry count', entryCount, MAX_ENTRY_COUNT);
      assertWithinLimit('The unpacked size', unpackedBytes, MAX_UNPACKED_BYTES);
      if (IGNORED_NAME_PATTERN.test(entry.name)) continue;
      if (entry.isEncrypted) throw new EpubError('protected', `${entry.name} needs a password`);
      if (MARKUP_PATH_PATTERN.test(entry.name)) {
        assertWithinLimit(`The size of ${entry.name}`, entry.size, MAX_MARKUP_BYTES);
      }
      entriesByPath.set(normalizePath(entry.name), entry);
      if (slicer.isExpired()) await slicer.yieldIfExpired();
    }
    return new ZipReader(bytes, entriesByPath);
  }

  hasEntry(path: string): boolean {
    return this.entriesByPath.has(path);
  }

  listPaths(): string[] {
    return [...this.entriesByPath.keys()];
  }

  /** Returns the declared size of the entry at `path`, in bytes. */
  getSize(path: string): number {
    return this.getEntry(path).size;
  }

  /** Resolves `href`, which occurs in the entry at `basePath`, or returns `null` if it is broken. */
  resolveHref(basePath: string, href: string): Reference | null {
    const { path: relativePath, fragment } = splitFragment(href.trim());
    if (relativePath === '') return { path: basePath, fragment };
    const directory = relativePath.startsWith('/') ? '' : getDirectory(basePath);
    const path = this.findPath(normalizePath(directory + decodePercents(relativePath)));
    return path === null ? null : { path, fragment };
  }

  async readBytes(path: string, slicer: TimeSlicer): Promise<Uint8Array> {
    const { size } = this.getEntry(path);
    assertWithinLimit(`The size of ${path}`, size, MAX_FILE_BYTES);
    const content = new Uint8Array(size);
    let offset = 0;
    const appendChunk: ChunkConsumer = (chunk) => {
      content.set(chunk, offset);
      offset += chunk.length;
    };
    await this.readEntry(path, size, appendChunk, slicer);
    return content;
  }

  async readText(path: string, slicer: TimeSlicer): Promise<string> {
    const parts: string[] = [];
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    const decodeChunk: ChunkConsumer = (chunk) => {
      decoder ??= new TextDecoder(getDeclaredEncoding(chunk));
      parts.push(decoder.decode(chunk, { stream: true }));
    };
    await this.readEntry(path, MAX_MARKUP_BYTES, decodeChunk, slicer);
    return parts.join('');
  }

  private findPath(path: string): string | null {
    if (this.hasEntry(path)) return path;
    this.pathsByFoldedPath ??= new Map(this.listPaths().map((known) => [foldPath(known), known]));
    return this.pathsByFoldedPath.get(foldPath(path)) ?? null;
  }

  private getEntry(path: string): ZipEntry {
    const entry = this.entriesByPath.get(path);
    if (!entry) throw new EpubError('unreadable', `The zip has no entry ${path}`);
    return entry;
  }

  /** Enforces `maxBytes` on the real content, and verifies its declared size and checksum. */
  private async readEntry(
    path: string,
    maxBytes: number,
    consumeChunk: ChunkConsumer,
    slicer: TimeSlicer,
  ): Promise<void> {
    const entry = this.getEntry(path);
    assertWithinLimit(`The size of ${path}`, entry.size, maxBytes);
    let size = 0;
    let checksum = 0;
    for (const chunk of decompressEntry(entry, getEntryData(this.bytes, entry))) {
      size += chunk.length;
      assertWithinLimit(`The real size of ${path}`, size, maxBytes);
      if (slicer.isExpired()) await slicer.yieldIfExpired();
      // Content past the declared size is only measured, to report the right error.
      if (size > entry.size) continue;
      checksum = CRC32.buf(chunk, checksum);
      consumeChunk(chunk);
    }
    if (size !== entry.size || checksum !== entry.checksum) {
      throw new EpubError('unreadable', `${path} differs from its declared size or CRC-32`);
    }
  }
}
