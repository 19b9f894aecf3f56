import { createTimeSlicer } from '@tuckleaf/domain';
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
  const from = await loadVersion(database, libraryFiles, fromVersionId);
  const to = await loadVersion(database, libraryFiles, toVersionId);
  const versions = await listVersions(database, [to.storyId]);
  return { ...compareVersions(from, to), storyId: to.storyId, versions };
}

async function readChapter(context: CoreContext, versionId: string, chapterIndex: number) {
  const version = await loadVersion(context.database, context.libraryFiles, versionId);
  await assertFileExists(context, version);
  const title = version.chapters[chapterIndex]?.title ?? '';
  return { title, text: await version.readChapterText(chapterIndex) };
}

export async function loadChapterDiff(
  context: CoreContext,
  pair: ChapterPair,
): Promise<{ title: string; blocks: DiffBlock[] }> {
  const slicer = createTimeSlicer();
  const from = await readChapter(context, pair.fromVersionId, pair.fromIndex);
  await slicer.yieldIfExpired();
  const to = await readChapter(context, pair.toVersionId, pair.toIndex);
  await slicer.yieldIfExpired();
  return { title: to.title, blocks: await diffChapterTexts(from.text, to.text, slicer) };
}
