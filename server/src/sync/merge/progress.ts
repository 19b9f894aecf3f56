import type { RecordOf } from '../records';
import type { FieldMerger } from './field-merger';
import type { RecordSet } from './record-set';

type Progress = RecordOf<'progress'>;
type Position = Progress['position'];

function selectFurthest(merger: FieldMerger, stored: Position, incoming: Position): Position {
  const accepted = merger.acceptField('position', incoming);
  const difference =
    incoming.value.chapterIndex - stored.value.chapterIndex ||
    incoming.value.offsetRatio - stored.value.offsetRatio;
  if (difference === 0) return merger.mergeField('position', stored, incoming);
  return difference > 0 ? accepted : stored;
}

function isBasedOnCurrentOverride(
  merger: FieldMerger,
  stored: Progress,
  change: Progress,
): boolean {
  // The author of a clamped override sends the unclamped timestamp until a reply reaches it.
  const isOwnOverride =
    merger.isAuthor && change.overriddenAt === merger.getPreviousTimestamp('override');
  return isOwnOverride || change.overriddenAt === stored.overriddenAt;
}

/** A repeated timestamp, or one from the future, does not show when a position was reached. */
function isLatestReading(merger: FieldMerger, stored: Progress, { position }: Progress): boolean {
  const latestKnownAt = Math.max(
    stored.position.updatedAt,
    stored.overriddenAt,
    merger.getPreviousTimestamp('position'),
  );
  return position.updatedAt > latestKnownAt && position.updatedAt <= merger.now;
}

/** An override that was made offline can arrive after another device has read on. */
function isReadAfter({ position }: Progress, change: Progress): boolean {
  return position.updatedAt > Math.max(change.overriddenAt, change.position.updatedAt);
}

/** The latest override discards the positions before it. Of those after it, the furthest wins. */
export function mergeProgress(
  records: RecordSet,
  merger: FieldMerger,
  change: Progress,
): undefined {
  const stored = records.findRecord('progress', change.id);
  const override = merger.acceptNewField('override', {
    value: null,
    updatedAt: change.overriddenAt,
  });
  const overriddenAt = override?.updatedAt ?? 0;

  if (stored?.type !== 'progress' || overriddenAt > stored.overriddenAt) {
    const position =
      stored?.type === 'progress' && isReadAfter(stored, change)
        ? selectFurthest(merger, stored.position, change.position)
        : merger.acceptField('position', change.position);
    records.saveRecord(
      { ...change, position, overriddenAt },
      merger.getState({ authorId: merger.clientId }),
    );
  } else if (
    isBasedOnCurrentOverride(merger, stored, change) ||
    isLatestReading(merger, stored, change)
  ) {
    const position = selectFurthest(merger, stored.position, change.position);
    records.saveRecord({ ...stored, position }, merger.getState());
  }
}
