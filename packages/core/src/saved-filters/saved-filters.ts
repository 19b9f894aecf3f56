import { filterNameSchema, renameFilterTag, type SavedFilter } from '@tuckleaf/domain/filters';

import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import type { UndoEdit } from '../stories';
import { listSavedFilters, removeFilter, saveFilters } from './saved-filter-repository';

/** Saves a filter under a name, replacing the one that has that name. */
export function writeSavedFilter(
  { database }: RecordContext,
  { name, filter }: SavedFilter,
): Promise<void> {
  return database.runTransaction((transaction) =>
    saveFilters(transaction, [{ name: filterNameSchema.parse(name), filter }]),
  );
}

export async function deleteSavedFilter(
  context: RecordContext,
  savedFilter: SavedFilter,
): Promise<UndoEdit> {
  const { database } = context;
  await database.runTransaction((transaction) => removeFilter(transaction, savedFilter.name));
  return () => writeSavedFilter(context, savedFilter);
}

/** Updates the saved filters that use a renamed personal tag, and returns them as they were. */
export async function renameTagInSavedFilters(
  transaction: Transaction,
  oldName: string,
  newName: string,
): Promise<SavedFilter[]> {
  const renameTag = (saved: SavedFilter) => renameFilterTag(saved.filter, oldName, newName);
  const savedFilters = await listSavedFilters(transaction);
  const affectedFilters = savedFilters.filter((saved) => renameTag(saved) !== saved.filter);
  await saveFilters(
    transaction,
    affectedFilters.map((saved) => ({ ...saved, filter: renameTag(saved) })),
  );
  return affectedFilters;
}
