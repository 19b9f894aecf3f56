import type { StoryMetadata, TimeSlicer } from '@tuckleaf/domain';
import type { Document } from 'domhandler';

import type { DocumentPart, SectionSource } from '../outline';
import { findBodyOffset, type DocumentStore } from '../package/document-store';
import type { Navigation } from '../package/navigation';
import type { PackageDocument } from '../package/package-document';
import { parseTree } from '../package/parse-tree';

/** An opened file, as the layouts receive it. */
export interface Book extends PackageDocument, Navigation {
  documents: DocumentStore;
  slicer: TimeSlicer;
}

export interface BookContent {
  /** A key is absent if the layout cannot state it, and empty if it can and the file does not. */
  metadata: Partial<StoryMetadata>;
  sections: SectionSource[];
}

export interface FrontPage {
  path: string;
  source: string;
  tree: Document;
}

/** A cover, a jacket and a table of contents that other tools add can precede a front page. */
const MAX_FRONT_PAGE_COUNT = 5;
const MAX_FRONT_PAGE_BYTES = 512 * 1024;

/** Returns the first page near the start of the book whose source satisfies `predicate`. */
export async function findFrontPage(
  { spinePaths, documents, slicer }: Book,
  predicate: (source: string) => boolean,
): Promise<FrontPage | null> {
  for (const path of spinePaths.slice(0, MAX_FRONT_PAGE_COUNT)) {
    if (documents.zip.getSize(path) > MAX_FRONT_PAGE_BYTES) continue;
    const source = await documents.readDocument(path, slicer);
    if (!predicate(source)) continue;
    const body = source.slice(findBodyOffset(source));
    return { path, source, tree: await parseTree(body, slicer, documents.tagCache) };
  }
  return null;
}

export async function readPart(
  book: Book,
  { path, startOffset, endOffset }: DocumentPart,
): Promise<string> {
  return (await book.documents.readDocument(path, book.slicer)).slice(startOffset, endOffset);
}
