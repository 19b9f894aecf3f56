import { createTimeSlicer, type ChapterFingerprint } from '@tuckleaf/domain';
import { openStoredEpub, type StoredEpub } from '@tuckleaf/epub';

import type { SqlReader } from '../database/database';
import type { FileStore } from '../ports/files';
import { listSketchedChapters, type SketchedChapter } from './chapter-repository';
import { VersionError } from './version-error';
import { findVersionDetails, type VersionDetails } from './version-repository';

export interface LoadedVersion extends VersionDetails {
  chapters: SketchedChapter[];
  /** Reads each chapter once. It never queries the database, so a transaction can call it. */
  readChapterText(chapterIndex: number): Promise<string>;
}

export type DescribedChapter = ChapterFingerprint & { textLength: number };

/** Loads the rows of a version. Its file is opened by the first `readChapterText`. */
export async function loadVersion(
  reader: SqlReader,
  libraryFiles: FileStore,
  versionId: string,
  slicer = createTimeSlicer(),
): Promise<LoadedVersion> {
  const details = await findVersionDetails(reader, versionId);
  if (!details) throw new VersionError('versionMissing', versionId);
  await slicer.yieldIfExpired();
  const chapters = await listSketchedChapters(reader, versionId);
  await slicer.yieldIfExpired();

  const { filePath, outline, sections } = details;
  const sectionIndexes = new Map(sections.map(({ chapterIndex }, index) => [chapterIndex, index]));
  const chapterTexts = new Map<number, string>();
  let epub: StoredEpub | undefined;

  return {
    ...details,
    chapters,
    async readChapterText(chapterIndex) {
      const cachedText = chapterTexts.get(chapterIndex);
      if (cachedText !== undefined) return cachedText;
      epub ??= await openStoredEpub(await libraryFiles.readBytes(filePath), outline);
      const { text } = await epub.prepareSection(sectionIndexes.get(chapterIndex) ?? -1);
      chapterTexts.set(chapterIndex, text);
      return text;
    },
  };
}

/** Represents a version whose file is not on this device. Its chapters can still be aligned. */
export function omitText(version: LoadedVersion): LoadedVersion {
  return { ...version, isFileMissing: true, readChapterText: () => Promise.resolve('') };
}

/** Represents a version that only an export describes. A transition reads only its chapters. */
export function describeVersion(
  base: LoadedVersion,
  chapters: readonly DescribedChapter[],
): LoadedVersion {
  const rowFields = { id: '', versionId: '', isNew: false };
  return {
    ...omitText(base),
    chapters: chapters.map((chapter, index) => ({ ...chapter, ...rowFields, index })),
  };
}

/** Returns the text of each chapter, or `''` for one that `isIncluded` rejects. */
export async function readChapterTexts(
  version: LoadedVersion,
  isIncluded: (chapterIndex: number) => boolean = () => true,
): Promise<string[]> {
  const slicer = createTimeSlicer();
  const chapterTexts: string[] = [];
  for (const { index } of version.chapters) {
    chapterTexts.push(isIncluded(index) ? await version.readChapterText(index) : '');
    await slicer.yieldIfExpired();
  }
  return chapterTexts;
}
