import type { StoryMetadata } from '@tuckleaf/domain';

import type { CoreContext } from '../context';
import { findStory } from '../stories/story-repository';
import { VersionError } from './version-error';
import { assertFileExists } from './version-files';
import { findVersion, type EpubVersion } from './version-repository';

const EXPORT_DIRECTORY = 'exported-version';
/** Characters that a file system reserves, or that a file URI would need escaped. */
const RESERVED_CHARACTERS = /[\p{Cc}\s<>:"/\\|?*%#]+/gu;
/** In UTF-16 code units of at most 3 bytes each, which keeps a name below 255 bytes. */
const MAX_LABEL_LENGTH = 64;

/** Returns `Salt Road - wren`, without the characters that a file name cannot have. */
export function getStoryFileLabel({
  title,
  authors,
}: Pick<StoryMetadata, 'title' | 'authors'>): string {
  const label = [title, ...authors.slice(0, 1)]
    .join(' - ')
    .replace(RESERVED_CHARACTERS, ' ')
    .slice(0, MAX_LABEL_LENGTH)
    // A leading dot hides the file, and a trailing high surrogate is half of a character.
    .replace(/^[ .-]+|[ \ud800-\udbff-]+$/g, '');
  return label === '' ? 'Story' : label;
}

/** Returns a name such as `Salt Road - wren (12 ch, 2027-01-03).epub`. */
export function getEpubFileName(
  story: Pick<StoryMetadata, 'title' | 'authors'>,
  { chapterCount, sourceUpdatedAt }: Pick<EpubVersion, 'chapterCount' | 'sourceUpdatedAt'>,
): string {
  const details = [`${chapterCount} ch`, ...(sourceUpdatedAt ? [sourceUpdatedAt] : [])].join(', ');
  return `${getStoryFileLabel(story)} (${details}).epub`;
}

/**
 * Calls `saveFile` with the URI of a temporary copy of the version's EPUB. The copy has a readable
 * name, because the system's save dialog suggests the name of its source.
 */
export async function exportVersion<Result>(
  context: CoreContext,
  versionId: string,
  saveFile: (sourceUri: string) => Promise<Result>,
): Promise<Result> {
  const { database, libraryFiles, cacheFiles } = context;
  const version = await findVersion(database, versionId);
  const story = version && (await findStory(database, version.storyId));
  if (!version || !story) throw new VersionError('versionMissing', versionId);
  await assertFileExists(context, version);

  const name = getEpubFileName(story, version);
  const copyPath = `${EXPORT_DIRECTORY}/${name}`;
  try {
    const uri = await libraryFiles.getUri(version.filePath);
    await cacheFiles.copyExternalFile(
      { uri, name, size: version.fileSize, directoryUri: null },
      copyPath,
    );
    return await saveFile(await cacheFiles.getUri(copyPath));
  } finally {
    await cacheFiles.removePath(EXPORT_DIRECTORY);
  }
}
