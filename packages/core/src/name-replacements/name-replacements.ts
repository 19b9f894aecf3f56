import type { NameReplacement } from '@tuckleaf/domain/name-replacement';

import type { RecordContext } from '../context';
import { listNameReplacements, saveNameReplacements } from './name-replacement-repository';

/** Trims each entry, and drops blank ones and repeats of a placeholder in any letter case. */
export function normalizeNameReplacements(
  replacements: readonly NameReplacement[],
): NameReplacement[] {
  const replacementsByKey = new Map<string, NameReplacement>();
  for (const replacement of replacements) {
    const placeholder = replacement.placeholder.trim();
    const name = replacement.name.trim();
    const key = placeholder.toLowerCase();
    if (placeholder === '' || name === '' || replacementsByKey.has(key)) continue;
    replacementsByKey.set(key, { placeholder, name });
  }
  return [...replacementsByKey.values()];
}

export async function getNameReplacements(
  { database }: RecordContext,
  storyId: string,
): Promise<NameReplacement[]> {
  const rows = await listNameReplacements(database, [storyId]);
  return rows.map(({ placeholder, name }) => ({ placeholder, name }));
}

export function setNameReplacements(
  { database }: RecordContext,
  storyId: string,
  replacements: readonly NameReplacement[],
): Promise<void> {
  const lists = new Map([[storyId, normalizeNameReplacements(replacements)]]);
  return database.runTransaction((transaction) => saveNameReplacements(transaction, lists));
}
