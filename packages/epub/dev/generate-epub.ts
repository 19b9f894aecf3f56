import type { StoryMetadata } from '@tuckleaf/domain';
import { getLanguageTag } from '@tuckleaf/domain/archive';

import { countWords, extractText } from '../src/text';
import { escapeText } from '../src/text/markup-writer';
import { createArchivePages } from './archive-pages';
import { buildZip, type ZipFiles } from './build-zip';
import { generateMetadata } from './generate-metadata';
import { generateChapters, type ChapterSource } from './generate-prose';
import { createPackageFiles } from './package-files';

interface GenerateEpubOptions {
  /** Determines the prose, title, author, tags and work id. */
  seed?: number;
  wordCount?: number;
  chapterCount?: number;
  /** Replaces the generated chapters. */
  chapters?: readonly ChapterSource[];
  metadata?: Partial<StoryMetadata>;
  /** Additional or replaced zip entries. */
  files?: ZipFiles;
  /** Another value gives the same story in different bytes, as a repeated download does. */
  buildNumber?: number;
}

const DEFAULT_CHAPTER_COUNT = 3;
const SHORT_CHAPTER_WORD_COUNT = 300;
const TYPICAL_CHAPTER_WORD_COUNT = 4_000;

const STYLESHEET = `.byline, .message { display: block; text-align: center }
.calibre2, .calibre3 { font-weight: bold }
.calibre6, .heading { font-size: 1.4em; font-weight: bold; text-align: center }
.calibre7 { display: block; margin: 1em 0 }
.calibre8 { font-style: italic }
.toc-heading { display: none }
.userstuff, .userstuff1, .userstuff2 { display: block; font-family: serif }`;

function resolveChapters({ seed = 1, chapters, ...counts }: GenerateEpubOptions) {
  if (chapters) {
    const wordCount = chapters.reduce((sum, { html }) => sum + countWords(extractText(html)), 0);
    return { chapters, wordCount };
  }
  const chapterCount =
    counts.chapterCount ??
    (counts.wordCount
      ? Math.ceil(counts.wordCount / TYPICAL_CHAPTER_WORD_COUNT)
      : DEFAULT_CHAPTER_COUNT);
  const wordCount = counts.wordCount ?? chapterCount * SHORT_CHAPTER_WORD_COUNT;
  return { chapters: generateChapters({ seed, wordCount, chapterCount }), wordCount };
}

/** Returns the zip entries of an invented work in the archive's current layout. */
export function generateEpubFiles(options: GenerateEpubOptions = {}): ZipFiles {
  const { chapters, wordCount } = resolveChapters(options);
  const metadata: StoryMetadata = {
    ...generateMetadata(options.seed ?? 1),
    words: wordCount,
    chaptersPublished: chapters.length,
    chaptersTotal: options.metadata?.isComplete ? chapters.length : null,
    ...options.metadata,
  };
  const metadataXml = `<dc:title>${escapeText(metadata.title)}</dc:title>
<dc:creator opf:role="aut">${escapeText(metadata.authors.join(', '))}</dc:creator>
<dc:language>${getLanguageTag(metadata.language)}</dc:language>
<dc:identifier opf:scheme="uuid">build-${options.buildNumber ?? 1}</dc:identifier>`;

  return {
    ...createPackageFiles(metadataXml, createArchivePages(metadata, chapters)),
    'stylesheet.css': STYLESHEET,
    ...options.files,
  };
}

/** Returns an EPUB of an invented work. Equal `options` give equal bytes. */
export function generateEpub(options: GenerateEpubOptions = {}): Promise<Uint8Array> {
  return Promise.resolve(buildZip(generateEpubFiles(options)));
}
