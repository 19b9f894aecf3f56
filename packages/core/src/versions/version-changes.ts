import { alignChapters, createTimeSlicer } from '@tuckleaf/domain';
import {
  compareVersions,
  diffChapterTexts,
  type DiffBlock,
  type VersionComparison,
} from '@tuckleaf/domain/changes';

import type { CoreContext } from '../context';
import { loadVersion } from './loaded-version';
import { assertFileExists } from './version-files';
import { listVersions, type EpubVersion } from './version-repository';

export interface VersionPair {
  fromVersionId: string;
  toVersionId: string;
}

export interface ChapterPair extends VersionPair {
  fromIndex: number;
  toIndex: number;
}

export interface VersionChanges extends VersionComparison {
  storyId: string;
  /** Every version of the story, the latest import first. */
  versions: EpubVersion[];
}

/** Compares any two versions of a story by their rows. It reads neither file. */
export async function loadVersionChanges(
  { database, libraryFiles }: CoreContext,
  { fromVersionId, toVersionId }: VersionPair,
): Promise<VersionChanges> {
  const slicer = createTimeSlicer();
  const from = await loadVersion(database, libraryFiles, fromVersionId, slicer);
  const to = await loadVersion(database, libraryFiles, toVersionId, slicer);
  const matches = await alignChapters(from.chapters, to.chapters, slicer);
  await slicer.yieldIfExpired();
  const versions = await listVersions(database, [to.storyId]);
  return { ...compareVersions(from, to, matches), storyId: to.storyId, versions };
}

export async function loadChapterDiff(
  context: CoreContext,
  pair: ChapterPair,
): Promise<{ title: string; blocks: DiffBlock[] }> {
  const slicer = createTimeSlicer();
  async function readChapter(versionId: string, chapterIndex: number) {
    const version = await loadVersion(context.database, context.libraryFiles, versionId, slicer);
    await assertFileExists(context, version);
    const text = await version.readChapterText(chapterIndex);
    await slicer.yieldIfExpired();
    return { title: version.chapters[chapterIndex]?.title ?? '', text };
  }

  const from = await readChapter(pair.fromVersionId, pair.fromIndex);
  const to = await readChapter(pair.toVersionId, pair.toIndex);
  return { title: to.title, blocks: await diffChapterTexts(from.text, to.text, slicer) };
}
