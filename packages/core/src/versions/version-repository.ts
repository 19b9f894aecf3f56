import type { CalendarDate, Timestamp } from '@tuckleaf/domain';
import type { ChangeSummary } from '@tuckleaf/domain/changes';
import type { ParsedEpub } from '@tuckleaf/epub';

import type { SqlReader, Transaction } from '../database/database';

/** Paths are relative to `libraryFiles`. */
export interface VersionFile {
  filePath: string;
  fileHash: string;
  fileSize: number;
  coverPath: string | null;
}

export interface EpubVersion extends VersionFile {
  id: string;
  storyId: string;
  isFileMissing: boolean;
  importedAt: Timestamp;
  chapterCount: number;
  words: number;
  sourceUpdatedAt: CalendarDate | null;
  isCurrent: boolean;
  /** The version that was current at the import; `null` if there was none or it is deleted. */
  previousVersionId: string | null;
  /** The difference from that version; `null` for a story's first file. */
  change: ChangeSummary | null;
}

export type VersionDetails = EpubVersion & ParsedEpub;

type VersionRow = Omit<EpubVersion, 'isFileMissing' | 'isCurrent' | 'change'> & {
  isFileMissing: number;
  isCurrent: number;
  changeJson: string;
};
type DetailsRow = VersionRow & Record<'metadataJson' | 'sectionsJson' | 'outlineJson', string>;

const VERSION_COLUMNS = `version.id, story_id AS storyId, file_path AS filePath,
  file_hash AS fileHash, file_size AS fileSize, is_file_missing AS isFileMissing,
  cover_path AS coverPath, imported_at AS importedAt, chapter_count AS chapterCount, version.words,
  source_updated_at AS sourceUpdatedAt, story.current_version_id IS version.id AS isCurrent,
  previous_version_id AS previousVersionId, change_json AS changeJson`;
const VERSION_SOURCE = 'epub_version AS version JOIN story ON story.id = version.story_id';

function parseVersionRow({ changeJson, ...row }: VersionRow): EpubVersion {
  return {
    ...row,
    isFileMissing: row.isFileMissing === 1,
    isCurrent: row.isCurrent === 1,
    change: JSON.parse(changeJson) as ChangeSummary | null,
  };
}

/** Unlike story queries, this includes a story whose deletion can still be undone. */
async function queryVersions(reader: SqlReader, condition: string, parameter: string) {
  const rows = await reader.query<VersionRow>(
    `SELECT ${VERSION_COLUMNS} FROM ${VERSION_SOURCE} WHERE ${condition}
     ORDER BY imported_at DESC, version.rowid DESC`,
    [parameter],
  );
  return rows.map(parseVersionRow);
}

async function queryVersion(reader: SqlReader, condition: string, parameter: string) {
  const [version] = await queryVersions(reader, condition, parameter);
  return version ?? null;
}

/** Returns the versions of `storyIds`, the latest import first. */
export function listVersions(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<EpubVersion[]> {
  return queryVersions(
    reader,
    'story_id IN (SELECT value FROM json_each(?))',
    JSON.stringify(storyIds),
  );
}

export function findVersion(reader: SqlReader, versionId: string): Promise<EpubVersion | null> {
  return queryVersion(reader, 'version.id = ?', versionId);
}

export function findVersionByHash(
  reader: SqlReader,
  fileHash: string,
): Promise<EpubVersion | null> {
  return queryVersion(reader, 'file_hash = ?', fileHash);
}

export function findCurrentVersion(
  reader: SqlReader,
  storyId: string,
): Promise<EpubVersion | null> {
  return queryVersion(reader, 'story.id = ? AND version.id = story.current_version_id', storyId);
}

export async function findVersionDetails(
  reader: SqlReader,
  versionId: string,
): Promise<VersionDetails | null> {
  const [row] = await reader.query<DetailsRow>(
    `SELECT ${VERSION_COLUMNS}, metadata_json AS metadataJson, sections_json AS sectionsJson,
       outline_json AS outlineJson
     FROM ${VERSION_SOURCE} JOIN version_details ON version_id = version.id WHERE version.id = ?`,
    [versionId],
  );
  if (!row) return null;
  const { metadataJson, sectionsJson, outlineJson, ...versionRow } = row;
  return {
    ...parseVersionRow(versionRow),
    metadata: JSON.parse(metadataJson) as ParsedEpub['metadata'],
    sections: JSON.parse(sectionsJson) as ParsedEpub['sections'],
    outline: JSON.parse(outlineJson) as ParsedEpub['outline'],
  };
}

/** Like the version queries, this includes a story whose deletion can still be undone. */
export async function isStoryStored(reader: SqlReader, storyId: string): Promise<boolean> {
  return (await reader.query('SELECT 1 FROM story WHERE id = ?', [storyId])).length > 0;
}

export async function insertVersion(
  transaction: Transaction,
  version: VersionDetails,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO epub_version (id, story_id, file_path, file_hash, file_size, cover_path,
       imported_at, chapter_count, words, source_updated_at, previous_version_id, change_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      version.id,
      version.storyId,
      version.filePath,
      version.fileHash,
      version.fileSize,
      version.coverPath,
      version.importedAt,
      version.chapterCount,
      version.words,
      version.sourceUpdatedAt,
      version.previousVersionId,
      JSON.stringify(version.change),
    ],
  );
  await transaction.execute(
    `INSERT INTO version_details (version_id, metadata_json, sections_json, outline_json)
     VALUES (?, ?, ?, ?)`,
    [
      version.id,
      JSON.stringify(version.metadata),
      JSON.stringify(version.sections),
      JSON.stringify(version.outline),
    ],
  );
  transaction.markChanged('versions');
}

export async function setFileMissing(
  transaction: Transaction,
  versionId: string,
  isFileMissing: boolean,
): Promise<void> {
  await transaction.execute('UPDATE epub_version SET is_file_missing = ? WHERE id = ?', [
    Number(isFileMissing),
    versionId,
  ]);
  transaction.markChanged('versions', 'stories');
}

/** Points a version whose file was missing at a new copy of the same bytes. */
export async function updateVersionFile(
  transaction: Transaction,
  versionId: string,
  { filePath, coverPath }: Pick<VersionFile, 'filePath' | 'coverPath'>,
): Promise<void> {
  await transaction.execute(
    'UPDATE epub_version SET file_path = ?, cover_path = ?, is_file_missing = 0 WHERE id = ?',
    [filePath, coverPath, versionId],
  );
  transaction.markChanged('versions', 'stories');
}

export async function removeVersion(transaction: Transaction, versionId: string): Promise<void> {
  await transaction.execute('DELETE FROM epub_version WHERE id = ?', [versionId]);
  transaction.markChanged('versions');
}
