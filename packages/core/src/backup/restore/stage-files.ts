import { EpubError } from '@tuckleaf/epub';

import type { CoreContext } from '../../context';
import type { ExportedStory, ExportedVersion, ReportProgress } from '../../export';
import { groupBy } from '../../group-by';
import {
  copyEpub,
  createCoverPath,
  createEpubPath,
  isVersionFileIntact,
  parseCopy,
} from '../../imports';
import type { DirectoryFile } from '../../ports/files';
import type { ReservePath } from '../../stored-files';
import { findVersionByHash, prepareVersion } from '../../versions';
import type { LoadedVersion } from '../../versions/loaded-version';
import { getHashTag, parseHashTag } from '../file-names';
import { skipIfUnreadable } from '../unreadable-file';

/** The rows of a version whose files are in the library's storage, ready to be inserted. */
export type StagedVersion = Omit<LoadedVersion, 'readChapterText'>;

export interface Staging {
  /** Returns `null` if the library already has the file or the source does not. */
  readVersion(fileHash: string): Promise<StagedVersion | null>;
  stagedHashes: ReadonlySet<string>;
  unavailableTitles: string[];
}

interface StagingRequest {
  stories: readonly ExportedStory[];
  files: readonly DirectoryFile[];
  reservePath: ReservePath;
  reportProgress: ReportProgress;
}

interface VersionEntry {
  story: ExportedStory;
  version: ExportedVersion;
}

export const RESTORE_DIRECTORY = 'restore';

/** Staged rows wait in `cacheFiles`, so that memory use does not grow with the number of EPUBs. */
const getStagedPath = (fileHash: string) => `${RESTORE_DIRECTORY}/${fileHash}.json`;

/** Returns a function that lists the files that can hold a version: by hash tag, then by size. */
function indexFiles(files: readonly DirectoryFile[]) {
  const getTaggedFiles = groupBy(files, (file) => parseHashTag(file.name));
  const renamedFiles = getTaggedFiles(null).filter((file) => /\.epub/i.test(file.name));
  const getFilesOfSize = groupBy(renamedFiles, (file) => file.size);
  return ({ fileHash, fileSize }: ExportedVersion) => [
    ...getTaggedFiles(getHashTag(fileHash)),
    ...getFilesOfSize(fileSize),
  ];
}

/** Returns whether `file` has the content of the version. */
async function stageFile(
  context: CoreContext,
  { story, version }: VersionEntry,
  file: DirectoryFile,
  reservePath: ReservePath,
): Promise<boolean> {
  const filePath = createEpubPath();
  await reservePath(filePath);
  const attemptCopy = () => skipIfUnreadable(copyEpub(context, file, filePath));
  // A transient error must not leave a story without its file.
  const copy = (await attemptCopy()) ?? (await attemptCopy());
  if (copy?.fileHash !== version.fileHash) return false;

  const { content, cover, fileSize } = await parseCopy(context, copy);
  content.metadata.title ||= story.title;
  const coverPath = cover && createCoverPath(cover.mediaType);
  if (cover && coverPath) {
    await reservePath(coverPath);
    await context.libraryFiles.writeBytes(coverPath, cover.bytes);
  }
  const { transition } = await prepareVersion(context, {
    storyId: story.id,
    content,
    file: { ...copy, fileSize, coverPath },
    shouldActivate: false,
    importedAt: version.importedAt,
  });
  await context.cacheFiles.writeText(getStagedPath(copy.fileHash), JSON.stringify(transition.next));
  return true;
}

/** Copies and parses the EPUBs that the library lacks. It writes no story and no version. */
export async function stageFiles(
  context: CoreContext,
  { stories, files, reservePath, reportProgress }: StagingRequest,
): Promise<Staging> {
  const listCandidates = indexFiles(files);
  const stagedHashes = new Set<string>();
  const unavailableTitles: string[] = [];

  async function stageVersion(entry: VersionEntry) {
    const storedVersion = await findVersionByHash(context.database, entry.version.fileHash);
    if (storedVersion && (await skipIfUnreadable(isVersionFileIntact(context, storedVersion)))) {
      return;
    }
    for (const file of listCandidates(entry.version)) {
      try {
        if (!(await stageFile(context, entry, file, reservePath))) continue;
        stagedHashes.add(entry.version.fileHash);
        return;
      } catch (error) {
        if (!(error instanceof EpubError)) throw error;
      }
    }
    unavailableTitles.push(entry.story.title);
  }

  const entries = stories.flatMap((story) => story.versions.map((version) => ({ story, version })));
  for (const [index, entry] of entries.entries()) {
    await reportProgress('copyingFiles', index, entries.length);
    await stageVersion(entry);
  }

  return {
    stagedHashes,
    unavailableTitles,
    async readVersion(fileHash) {
      if (!stagedHashes.has(fileHash)) return null;
      const json = await context.cacheFiles.readText(getStagedPath(fileHash));
      return JSON.parse(json) as StagedVersion;
    },
  };
}
