import {
  createTimeSlicer,
  type PreparedSection,
  type Section,
  type StoryMetadata,
  type TextDirection,
  type TimeSlicer,
} from '@tuckleaf/domain';
import { getLanguageTag } from '@tuckleaf/domain/archive';

import { translateErrors } from './errors';
import { readLayout } from './layouts';
import type { Book, BookContent } from './layouts/book';
import type { Outline, SectionSource } from './outline';
import { openContainer } from './package/container';
import { DocumentStore } from './package/document-store';
import { readNavigation } from './package/navigation';
import { readPackageDocument } from './package/package-document';
import { getLanguageCode } from './package/package-metadata';
import { detectDirection, DIRECTION_SAMPLE_LENGTH } from './sections/direction';
import { readImageEntry, type EpubImage } from './sections/images';
import { LinkIndex } from './sections/links';
import { SectionReader, type SanitizedSection } from './sections/section-reader';
import { countWords } from './text';
import { TextHasher } from './text/hash';

export interface HashedSection extends Section {
  textHash: string;
}

export interface ParsedSection extends HashedSection, PreparedSection {}

export interface ParsedEpub {
  /** As the file states it, with `words` and `chaptersPublished` counted if it states none. */
  metadata: Partial<StoryMetadata>;
  sections: HashedSection[];
  outline: Outline;
}

export type SectionListener = (
  section: ParsedSection,
  sectionIndex: number,
) => void | Promise<void>;

export interface Epub {
  /** A key is absent if the format cannot state it, and empty if it can and the file does not. */
  metadata: Partial<StoryMetadata>;
  /** Parses every section in reading order. Only `onSection` receives text and markup. */
  readSections(onSection?: SectionListener): Promise<ParsedEpub>;
  readCover(): Promise<EpubImage | null>;
}

const MAX_TITLE_LENGTH = 300;
/** A layout can read every document to find the sections, which should not inflate them again. */
const MAX_CACHED_LENGTH = 10_000_000;

function chooseTitle(
  { kind, label, template }: SectionSource,
  heading: string,
  chapterCount: number,
): string {
  // Converters truncate labels, but the heading of an arbitrary book may be only a number.
  const title = template === 'generic' ? label || heading : heading || label;
  const codePoints = Array.from(title.slice(0, 2 * MAX_TITLE_LENGTH));
  if (title !== '') return codePoints.slice(0, MAX_TITLE_LENGTH).join('');
  if (kind === 'chapter') return `Chapter ${chapterCount + 1}`;
  return kind === 'front' ? 'Front Matter' : 'Back Matter';
}

async function measureText({ text, textNodeGroups }: SanitizedSection, slicer: TimeSlicer) {
  let words = 0;
  for (const textNodes of textNodeGroups) {
    // As on the archive, a word ends where its text node ends.
    words += countWords(textNodes.join(' '));
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  const hasher = new TextHasher(text);
  while (hasher.consumeSlice()) await slicer.yieldIfExpired();
  return { textLength: text.length, words, textHash: hasher.getDigest() };
}

async function readSections(
  book: Book,
  { metadata, sections: sources }: BookContent,
  onSection?: SectionListener,
): Promise<ParsedEpub> {
  const { slicer } = book;
  const reader = new SectionReader(book.documents);
  const linkIndex = new LinkIndex(metadata.sourceWorkId ?? null);
  const sections: HashedSection[] = [];
  let chapterCount = 0;
  let words = 0;
  let declaredDirection: TextDirection | null = null;
  let textSample = '';

  for (const [sectionIndex, source] of sources.entries()) {
    const content = await translateErrors(() => reader.readSection(source, slicer));
    for (const { path, endOffset } of source.parts) {
      if (endOffset === undefined) book.documents.evictDocument(path);
    }
    const section: HashedSection = {
      kind: source.kind,
      title: chooseTitle(source, content.heading, chapterCount),
      chapterIndex: source.kind === 'chapter' ? chapterCount : null,
      ...(await measureText(content, slicer)),
    };
    if (source.kind === 'chapter') {
      chapterCount += 1;
      words += section.words;
      declaredDirection ??= content.declaredDirection;
      textSample += content.text.slice(0, DIRECTION_SAMPLE_LENGTH - textSample.length);
    }
    sections.push(section);
    linkIndex.addSection(sectionIndex, content.anchors, content.hrefs);
    await onSection?.({ ...section, text: content.text, segments: content.segments }, sectionIndex);
  }

  const languageTag =
    getLanguageTag(metadata.language ?? '') ||
    getLanguageTag(getLanguageCode(book.metadataElements));
  return {
    metadata: { words, chaptersPublished: chapterCount, ...metadata },
    sections,
    outline: {
      direction: declaredDirection ?? detectDirection(textSample, languageTag),
      languageTag,
      coverPath: book.coverPath,
      sections: sources,
      linkTargets: await linkIndex.resolveTargets(slicer),
    },
  };
}

/** Checks the limits and reads the metadata. Rejects with an `EpubError` for a bad file. */
export function openEpub(bytes: Uint8Array): Promise<Epub> {
  return translateErrors(async () => {
    const slicer = createTimeSlicer();
    const zip = await openContainer(bytes, slicer);
    const packageDocument = await readPackageDocument(zip, slicer);
    const navigation = await readNavigation(zip, packageDocument, slicer);
    const documents = new DocumentStore(zip, MAX_CACHED_LENGTH);
    const book = { ...packageDocument, ...navigation, documents, slicer };
    const content = await readLayout(book);
    const { coverPath } = book;
    return {
      metadata: content.metadata,
      readSections: (onSection) => readSections(book, content, onSection),
      readCover: async () =>
        coverPath === null ? null : translateErrors(() => readImageEntry(zip, coverPath, slicer)),
    };
  });
}
