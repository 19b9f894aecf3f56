import type { TimeSlicer } from '@tuckleaf/domain';

import type { TagCache } from '../text/tokenize';
import type { ZipReader } from '../zip/zip-reader';

const DEFAULT_MAX_CACHED_LENGTH = 1_000_000;

/** Reads text entries. Metadata and sections can share a document, so recent ones are cached. */
export class DocumentStore {
  /** The parsed tags of these documents. */
  readonly tagCache: TagCache = new Map();

  private readonly sourcesByPath = new Map<string, string>();
  private cachedLength = 0;
  private longDocument: { path: string; source: string } | null = null;

  /** `maxCachedLength` is in UTF-16 code units. Of longer documents, only the latest is kept. */
  constructor(
    readonly zip: ZipReader,
    private readonly maxCachedLength = DEFAULT_MAX_CACHED_LENGTH,
  ) {}

  async readDocument(path: string, slicer: TimeSlicer): Promise<string> {
    if (this.longDocument?.path === path) return this.longDocument.source;
    const cachedSource = this.sourcesByPath.get(path);
    if (cachedSource !== undefined) return cachedSource;

    const source = await this.zip.readText(path, slicer);
    if (source.length > this.maxCachedLength) {
      this.longDocument = { path, source };
      return source;
    }
    if (this.cachedLength + source.length > this.maxCachedLength) {
      this.sourcesByPath.clear();
      this.cachedLength = 0;
    }
    this.sourcesByPath.set(path, source);
    this.cachedLength += source.length;
    return source;
  }

  evictDocument(path: string): void {
    this.cachedLength -= this.sourcesByPath.get(path)?.length ?? 0;
    this.sourcesByPath.delete(path);
  }
}

/** Returns the offset of the `body` start tag, or 0 if `source` has none. */
export function findBodyOffset(source: string): number {
  return Math.max(0, source.search(/<body[\s>]/i));
}
