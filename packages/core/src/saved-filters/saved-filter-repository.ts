import { foldName } from '@tuckleaf/domain';
import { sortByName, type SavedFilter, type StoryFilter } from '@tuckleaf/domain/filters';

import type { SqlReader, Transaction } from '../database/database';

/** Returns every saved filter, ordered by name. */
export async function listSavedFilters(reader: SqlReader): Promise<SavedFilter[]> {
  const rows = await reader.query<{ name: string; filterJson: string }>(
    'SELECT name, filter_json AS filterJson FROM saved_filter',
  );
  return sortByName(rows).map(({ name, filterJson }) => ({
    name,
    filter: JSON.parse(filterJson) as StoryFilter,
  }));
}

/** Inserts `savedFilters`, replacing those whose name is equal ignoring case. */
export async function saveFilters(
  transaction: Transaction,
  savedFilters: readonly SavedFilter[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO saved_filter (folded_name, name, filter_json)
     SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
    [JSON.stringify(savedFilters.map(({ name, filter }) => [foldName(name), name, filter]))],
  );
  transaction.markChanged('savedFilters');
}

export async function removeFilter(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute('DELETE FROM saved_filter WHERE folded_name = ?', [foldName(name)]);
  transaction.markChanged('savedFilters');
}
