import { createTimeSlicer } from '@tuckleaf/domain';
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

/** Loads the rows of a version. Its file is opened by the first `readChapterText`. */
export async function loadVersion(
  reader: SqlReader,
  libraryFiles: FileStore,
  versionId: string,
): Promise<LoadedVersion> {
  const details = await findVersionDetails(reader, versionId);
  if (!details) throw new VersionError('versionMissing', versionId);
  const { filePath, outline, sections } = details;
  const chapterTexts = new Map<number, string>();
  let epub: StoredEpub | undefined;

  return {
    ...details,
    chapters: await listSketchedChapters(reader, versionId),
    async readChapterText(chapterIndex) {
      const cachedText = chapterTexts.get(chapterIndex);
      if (cachedText !== undefined) return cachedText;
      epub ??= await openStoredEpub(await libraryFiles.readBytes(filePath), outline);
      const { text } = await epub.prepareSection(
        sections.findIndex((section) => section.chapterIndex === chapterIndex),
      );
      chapterTexts.set(chapterIndex, text);
      return text;
    },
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
