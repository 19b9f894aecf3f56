import type { ChangeOf, RecordOf } from '../records';
import type { FieldMerger } from './field-merger';
import type { RecordSet } from './record-set';
import { isRestoredBy } from './tombstones';

type Highlight = RecordOf<'highlight'>;
type HighlightChange = ChangeOf<'highlight'>;

function createHighlight(merger: FieldMerger, change: HighlightChange): Highlight | undefined {
  if (!change.anchor || !change.color || !change.isDeleted) return undefined;
  return {
    ...change,
    createdAt: change.createdAt ?? merger.now,
    anchor: merger.acceptField('anchor', change.anchor),
    color: merger.acceptField('color', change.color),
    isDeleted: merger.acceptField('isDeleted', change.isDeleted),
  };
}

function updateHighlight(
  merger: FieldMerger,
  stored: Highlight,
  change: HighlightChange,
): Highlight {
  return {
    ...stored,
    storyId: change.storyId,
    anchor: merger.mergeField('anchor', stored.anchor, change.anchor),
    color: merger.mergeField('color', stored.color, change.color),
    isDeleted: merger.mergeField('isDeleted', stored.isDeleted, change.isDeleted),
  };
}

export function mergeHighlight(
  records: RecordSet,
  merger: FieldMerger,
  change: HighlightChange,
): 'incomplete' | undefined {
  const stored = records.findRecord('highlight', change.id);
  if (stored?.type === 'tombstone' && !isRestoredBy(merger, stored, change.isDeleted)) {
    return undefined;
  }
  const highlight =
    stored?.type === 'highlight'
      ? updateHighlight(merger, stored, change)
      : createHighlight(merger, change);
  if (!highlight) return 'incomplete';
  records.saveRecord(highlight, merger.getState());
  return undefined;
}
