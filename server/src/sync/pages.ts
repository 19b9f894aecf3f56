import {
  getMissingParentKeys,
  sortParentsFirst,
  type RecordType,
  type StoredRecord,
} from './records';
import type { PullPage, PullQuery } from './schemas';

export type ChangedRecord = Pick<StoredRecord, 'record' | 'changedAt'>;

export interface PageSource {
  /** Returns up to `limit` records with `changedAt` after `since`, oldest first. */
  listChanged(since: number, limit: number, types?: RecordType[]): Promise<ChangedRecord[]>;
  listByKeys(keys: string[]): Promise<ChangedRecord[]>;
}

/**
 * Reads one page of changes. A story or tag that changed after its children belongs to a later
 * page, so it is added to this one too: a client can then commit each page by itself.
 */
export async function readPage(
  source: PageSource,
  { since, limit, scope }: PullQuery,
): Promise<PullPage> {
  const rows = await source.listChanged(
    since,
    limit + 1,
    scope === 'stories' ? ['story', 'progress'] : undefined,
  );
  const hasMore = rows.length > limit;
  const pageRows = rows.slice(0, limit);
  const cursor = pageRows.at(-1)?.changedAt ?? since;
  const records = pageRows.map(({ record }) => record);

  const parentKeys = hasMore ? getMissingParentKeys(records) : [];
  if (parentKeys.length > 0) {
    const parents = await source.listByKeys(parentKeys);
    records.push(
      ...parents.filter(({ changedAt }) => changedAt > cursor).map(({ record }) => record),
    );
  }
  return { records: sortParentsFirst(records), cursor, hasMore };
}
