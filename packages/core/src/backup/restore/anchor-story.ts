import type { SqlReader } from '../../database/database';
import type { ExportedStory } from '../../export';
import type { FileStore } from '../../ports/files';
import type { EpubVersion } from '../../versions';
import { describeVersion, loadVersion, omitText } from '../../versions/loaded-version';
import { mapRecords, type AnchoredRecords } from '../../versions/reanchoring';
import { createTransition } from '../../versions/version-transition';

interface AnchoringRequest {
  record: ExportedStory;
  records: AnchoredRecords;
  /** The story's versions in this library. */
  versions: readonly EpubVersion[];
}

/** A missing file must not fail the restore: its chapters are still aligned by their hashes. */
async function loadAvailableVersion(reader: SqlReader, libraryFiles: FileStore, versionId: string) {
  const version = await loadVersion(reader, libraryFiles, versionId);
  const hasFile = (await libraryFiles.getSize(version.filePath)) === version.fileSize;
  return hasFile ? version : omitText(version);
}

/** Maps `records` from the version that was current at the export to the one that is current now. */
export async function anchorStory(
  reader: SqlReader,
  libraryFiles: FileStore,
  { record, records, versions }: AnchoringRequest,
): Promise<AnchoredRecords> {
  const { highlights, notes, progress } = records;
  const current = versions.find((version) => version.isCurrent);
  const source = record.versions.find((version) => version.isCurrent);
  const hasLocations = progress !== null || highlights.length > 0 || notes.length > 0;
  if (!hasLocations || !current || current.fileHash === source?.fileHash) return records;

  const next = await loadAvailableVersion(reader, libraryFiles, current.id);
  const storedSource = versions.find((version) => version.fileHash === source?.fileHash);
  const previous = storedSource
    ? await loadAvailableVersion(reader, libraryFiles, storedSource.id)
    : source && describeVersion(next, source.chapters);
  return mapRecords(await createTransition(previous ?? null, next), records, false);
}
