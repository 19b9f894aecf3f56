import type { PreparedSection, Section, TimeSlicer } from '@tuckleaf/domain';
import { getSection } from '@tuckleaf/domain/reading';
import { openStoredEpub, type Outline, type StoredEpub } from '@tuckleaf/epub';

import type { CoreContext } from '../context';
import { assertFileExists, findVersionDetails, VersionError } from '../versions';
import { createSectionCache } from './section-cache';

/** The sections and images of one stored version. */
export interface StoryContent {
  storyId: string;
  versionId: string;
  sections: Section[];
  outline: Outline;
  /** Returns a section for display, and keeps it in the cache. */
  loadSection(sectionIndex: number): Promise<PreparedSection>;
  /** Bypasses the cache, so reading every chapter evicts nothing. */
  readChapterText(chapterIndex: number, slicer?: TimeSlicer): Promise<string>;
  readImage: StoredEpub['readImage'];
}

/**
 * The EPUB is read only when a section is not in the cache. Opening, and each method, rejects with
 * the `VersionError` code `fileMissing` if the stored file is missing.
 */
export async function openContent(context: CoreContext, versionId: string): Promise<StoryContent> {
  const version = await findVersionDetails(context.database, versionId);
  if (!version) throw new VersionError('versionMissing', versionId);
  await assertFileExists(context, version);

  const { storyId, sections, outline, filePath } = version;
  const cache = createSectionCache(context.cacheFiles, versionId);
  let pendingEpub: Promise<StoredEpub> | null = null;

  const getEpub = () =>
    (pendingEpub ??= context.libraryFiles
      .readBytes(filePath)
      .then((bytes) => openStoredEpub(bytes, outline))
      .catch(async (error: unknown) => {
        pendingEpub = null;
        await assertFileExists(context, { ...version, isFileMissing: false });
        throw error;
      }));

  return {
    storyId,
    versionId,
    sections,
    outline,

    async loadSection(sectionIndex) {
      const { textLength } = getSection(sections, sectionIndex);
      const cachedSection = await cache.readSection(sectionIndex, textLength);
      if (cachedSection) return cachedSection;
      const section = await (await getEpub()).prepareSection(sectionIndex);
      await cache.writeSection(sectionIndex, section);
      return section;
    },

    async readChapterText(chapterIndex, slicer) {
      const sectionIndex = sections.findIndex((section) => section.chapterIndex === chapterIndex);
      if (sectionIndex < 0) {
        throw new RangeError(`versionId ${versionId} has no chapterIndex ${chapterIndex}`);
      }
      return (await (await getEpub()).prepareSection(sectionIndex, slicer)).text;
    },

    readImage: async (path) => (await getEpub()).readImage(path),
  };
}
