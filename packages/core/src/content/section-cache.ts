import type { PreparedSection } from '@tuckleaf/domain';
import { z } from 'zod';

import type { FileStore } from '../ports/files';
import { getVersionCacheDirectory } from '../versions';

/** Increment it whenever the EPUB package changes the text or markup that it prepares. */
const CACHE_FORMAT_VERSION = 1;
export const MAX_CACHED_SECTIONS_PER_VERSION = 8;
export const MAX_CACHED_VERSIONS = 20;

const preparedSectionSchema = z.object({
  text: z.string(),
  segments: z
    .array(z.object({ markup: z.string(), startOffset: z.number(), endOffset: z.number() }))
    .min(1),
});

/** The most recently prepared sections of one version. No method rejects. */
interface SectionCache {
  /** Returns `null` for an entry that is absent, damaged or not of `textLength`. */
  readSection(sectionIndex: number, textLength: number): Promise<PreparedSection | null>;
  writeSection(sectionIndex: number, section: PreparedSection): Promise<void>;
}

/** Removes the oldest siblings of `retainedPath` until its directory has `maxCount` entries. */
async function evictSiblings(files: FileStore, retainedPath: string, maxCount: number) {
  const directory = retainedPath.slice(0, retainedPath.lastIndexOf('/'));
  const entries = await files.listEntries(directory);
  const evictedPaths = entries
    .sort((first, second) => second.modifiedAt - first.modifiedAt)
    .map((entry) => `${directory}/${entry.name}`)
    .filter((path) => path !== retainedPath)
    .slice(maxCount - 1);
  for (const path of evictedPaths) await files.removePath(path);
}

export function createSectionCache(files: FileStore, versionId: string): SectionCache {
  const directory = getVersionCacheDirectory(versionId);
  const getPath = (sectionIndex: number) =>
    `${directory}/section-${sectionIndex}.v${CACHE_FORMAT_VERSION}.json`;

  return {
    async readSection(sectionIndex, textLength) {
      try {
        const json = await files.readText(getPath(sectionIndex));
        const section = preparedSectionSchema.parse(JSON.parse(json));
        return section.text.length === textLength ? section : null;
      } catch {
        return null;
      }
    },

    async writeSection(sectionIndex, { text, segments }) {
      try {
        await files.writeText(getPath(sectionIndex), JSON.stringify({ text, segments }));
        await evictSiblings(files, getPath(sectionIndex), MAX_CACHED_SECTIONS_PER_VERSION);
        await evictSiblings(files, directory, MAX_CACHED_VERSIONS);
      } catch {
        // A full disk must not stop reading: the section is prepared from the EPUB again.
      }
    },
  };
}
