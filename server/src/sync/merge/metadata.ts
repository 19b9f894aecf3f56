import type { RecordOf } from '../records';
import { isLaterEdit } from './field-merger';

type MetadataField = RecordOf<'story'>['metadata'];

/** Compares the archive's update date, then the chapter count, and only then the edit times. */
function isNewerMetadata(incoming: MetadataField, stored: MetadataField): boolean {
  for (const property of ['updatedAt', 'chaptersPublished'] as const) {
    const incomingValue = incoming.value[property];
    const storedValue = stored.value[property];
    if (incomingValue === undefined || storedValue === undefined) continue;
    if (incomingValue !== storedValue) return incomingValue > storedValue;
  }
  return isLaterEdit(incoming, stored);
}

/** The newer side sets every property that it states. The older side fills in the rest. */
export function mergeMetadata(
  stored: MetadataField,
  incoming: MetadataField | undefined,
): MetadataField {
  if (!incoming) return stored;
  const [older, newer] = isNewerMetadata(incoming, stored)
    ? [stored, incoming]
    : [incoming, stored];
  return { value: { ...older.value, ...newer.value }, updatedAt: newer.updatedAt };
}
