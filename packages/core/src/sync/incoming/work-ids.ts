import type { RecordOf } from '@tuckleaf/api-client';

import type { Transaction } from '../../database/database';
import { indexById } from '../field-index';
import { listInclusionStates } from '../inclusion-repository';
import { changeStoryIds, listWorkOwners } from '../record-repository';

/**
 * A story that was first imported without a work id has an id derived from its title. It takes the
 * id of a received story of the same work, unless both are on the server: then both are kept, and
 * only one has the work id. Returns the story id that owns each work id.
 */
export async function assignWorkIds(
  transaction: Transaction,
  stories: readonly RecordOf<'story'>[],
): Promise<Map<string, string>> {
  const works = stories.flatMap(({ id, metadata: { value } }) =>
    value.sourceWorkId === undefined ? [] : { id, sourceWorkId: value.sourceWorkId },
  );
  if (works.length === 0) return new Map();
  const receivedIds = new Map(works.map((work) => [work.sourceWorkId, work.id]));
  const conflicts = (await listWorkOwners(transaction, [...receivedIds.keys()]))
    .map((owner) => ({
      ...owner,
      oldId: owner.id,
      newId: receivedIds.get(owner.sourceWorkId) ?? owner.id,
    }))
    .filter(({ oldId, newId }) => oldId !== newId);
  if (conflicts.length === 0) return receivedIds;

  const states = indexById(
    await listInclusionStates(
      transaction,
      conflicts.map(({ newId }) => newId),
    ),
  );
  const storiesById = indexById(stories);
  const movable = conflicts.filter(({ oldId, newId, isOnServer }) => {
    const target = states.get(newId);
    return !isOnServer && !storiesById.has(oldId) && !target?.isInLibrary && !target?.removalKind;
  });
  await changeStoryIds(transaction, movable);

  const ownerIds = new Map(receivedIds);
  for (const conflict of conflicts) {
    if (!movable.includes(conflict)) ownerIds.set(conflict.sourceWorkId, conflict.oldId);
  }
  return ownerIds;
}
