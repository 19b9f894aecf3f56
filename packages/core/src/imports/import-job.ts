import type { Timestamp } from '@tuckleaf/domain';
import type { ChangeSummary, HighlightCounts } from '@tuckleaf/domain/changes';

import type { ImportErrorCode } from './import-error';

export type ImportState = 'Queued' | 'Parsing' | 'Done' | 'Failed';
export type ImportOutcome = 'New' | 'Updated' | 'Unchanged';

/** What a job is listed under. `Waiting` includes a scanned file that is not complete yet. */
export type ImportCategory = ImportOutcome | 'Failed' | 'Waiting';

export type ImportDetails =
  | { type: 'created' }
  /** The first file of a story whose records came from sync or a backup. */
  | { type: 'attached' }
  | ({ type: 'activated'; previousVersionId: string; change: ChangeSummary } & HighlightCounts)
  /** An older copy that did not become current. */
  | { type: 'storedOnly' }
  | { type: 'duplicate'; isCurrent: boolean }
  /** A duplicate that replaced a missing or damaged stored file. */
  | { type: 'repaired' }
  /** A duplicate that cancelled the deletion of its story. */
  | { type: 'undeleted' };

export const IMPORT_OUTCOMES: Record<ImportDetails['type'], ImportOutcome> = {
  created: 'New',
  attached: 'Updated',
  activated: 'Updated',
  storedOnly: 'Updated',
  duplicate: 'Unchanged',
  repaired: 'Unchanged',
  undeleted: 'Unchanged',
};

export interface ImportResult {
  storyId: string;
  versionId: string;
  details: ImportDetails;
}

export interface ImportJob {
  id: string;
  batchNumber: number;
  sourceUri: string;
  fileName: string;
  queuedAt: Timestamp;
  state: ImportState;
  category: ImportCategory;
  outcome: ImportOutcome | null;
  details: ImportDetails | null;
  error: ImportErrorCode | null;
  storyId: string | null;
  versionId: string | null;
  /** `words` are those of the imported version, for as long as it is stored. */
  story: { title: string; fandom: string | null; words: number } | null;
  /**
   * The version that the job replaced: `restorable` while the job's own version is current,
   * `restored` once it is current again, and `null` in every other case.
   */
  previousVersionState: 'restorable' | 'restored' | null;
}

/** Returns the version that an older or much shorter copy replaced, while it can be restored. */
export function getVersionIdToRestore({ details, previousVersionState }: ImportJob): string | null {
  if (details?.type !== 'activated' || previousVersionState !== 'restorable') return null;
  const { isOlderCopy, isMostTextRemoved } = details.change;
  return isOlderCopy || isMostTextRemoved ? details.previousVersionId : null;
}
